import { pressControl, type Scene, searchFor, selectOption, type Step } from '../scene';

const HOME = { path: '/operator', username: 'sam' } as const;
const findAgent = searchFor('Find an agent', '9531204');
const selectAgent = pressControl(/^Dana Ortiz/);
export const ACTING_STEPS = [findAgent, selectAgent, pressControl('Act for')];
const openProfileTab: Step = (page) => page.getByRole('tab', { name: 'Profile' }).click();

export const OPERATOR_SCENES: Scene[] = [
  { name: 'queue', ...HOME },
  { name: 'answer-sheet', ...HOME, steps: [pressControl('Record answer')] },
  { name: 'call-sheet', ...HOME, steps: [pressControl('Record call')] },
  { name: 'actions', ...HOME, steps: [selectOption('Recent actions')] },
  { name: 'search', ...HOME, steps: [findAgent] },
  { name: 'search-no-match', ...HOME, steps: [searchFor('Find an agent', 'zzzz')] },
  { name: 'caller-sheet', ...HOME, steps: [findAgent, selectAgent] },
  { name: 'acting', ...HOME, steps: ACTING_STEPS },
  { name: 'acting-profile', ...HOME, steps: [...ACTING_STEPS, openProfileTab] },
  { name: 'callback-sheet', ...HOME, steps: [...ACTING_STEPS, pressControl('Approve')] },
  { name: 'account', ...HOME, path: '/operator/account' },
];
