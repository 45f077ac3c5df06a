import { fillField, pressControl, type Scene } from '../scene';

const SIGN_IN = { path: '/sign-in', username: null };

export const ACCOUNT_SCENES: Scene[] = [
  { name: 'sign-in', ...SIGN_IN },
  { name: 'sign-in-invalid', ...SIGN_IN, steps: [pressControl('Sign in')] },
  {
    name: 'code',
    ...SIGN_IN,
    steps: [fillField('Email', 'tom@example.com'), pressControl('Email me a code')],
  },
  { name: 'inbox', path: '/inbox' },
  { name: 'inbox-empty', path: '/inbox', username: 'noah' },
  { name: 'profile', path: '/profile', isTall: true },
  { name: 'profile-new-agent', path: '/profile', username: 'noah' },
  { name: 'appearance-sheet', path: '/profile', steps: [pressControl('Appearance')] },
  { name: 'credits-sheet', path: '/profile', steps: [pressControl('Data credits')] },
  { name: 'sign-out-sheet', path: '/profile', steps: [pressControl('Sign out')] },
  { name: 'edit-profile', path: '/profile/edit' },
  { name: 'password', path: '/profile/password' },
  { name: 'calendar', path: '/profile/calendar' },
  { name: 'call-center', path: '/profile/call-center' },
];
