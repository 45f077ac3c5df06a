import { pressControl, type Scene, selectOption } from '../scene';

import { ACTING_STEPS } from './operator';

/** Scenes that change the seeded data. Opening a thread marks it read. */
export const WRITE_SCENES: Scene[] = [
  { name: 'messages', path: '/showing/{confirmed 9 Larch Rd}/messages' },
  { name: 'approved', path: '/showing/{requested 27 Goden St}', steps: [pressControl('Approve')] },
  { name: 'calendar-link', path: '/profile/calendar', steps: [pressControl('Create my link')] },
  {
    name: 'tour-requested',
    path: '/tour/{upcoming tour for Maya}',
    steps: [pressControl('Request all')],
  },
  {
    name: 'operator-actions',
    path: '/operator',
    username: 'sam',
    steps: [
      ...ACTING_STEPS,
      pressControl('Decline new time'),
      pressControl(/^End$/),
      selectOption('Recent actions'),
    ],
  },
];
