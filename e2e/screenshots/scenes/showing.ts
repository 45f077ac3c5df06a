import {
  abortImages,
  fillField,
  goOffline,
  pressControl,
  type Scene,
  selectOption,
} from '../scene';

const CONFIRMED = '/showing/{confirmed 18 Fayerweather St}';
const UNANSWERED = '/showing/{requested 42 Lakeview Ave}';
const TOMORROW = '/showing/{confirmed 118 Pembroke St}';
const FEEDBACK_DUE = '/showing/{completed 88 Marshall St}';
const selectFirstSlot = selectOption(/^\d+:\d\d/);

export const SHOWING_SCENES: Scene[] = [
  { name: 'list', path: '/showings' },
  { name: 'list-full', path: '/showings', isTall: true },
  { name: 'list-own', path: '/showings', steps: [selectOption("I'm showing")] },
  { name: 'list-past', path: '/showings', steps: [selectOption('Past')] },
  { name: 'list-empty', path: '/showings', username: 'noah' },
  { name: 'list-offline', path: '/showings', steps: [goOffline] },
  { name: 'confirmed', path: CONFIRMED },
  { name: 'confirmed-offline', path: CONFIRMED, steps: [goOffline] },
  { name: 'broken-photo', path: CONFIRMED, setUp: abortImages },
  { name: 'unanswered', path: UNANSWERED, isTall: true },
  { name: 'proposal', path: '/showing/{requested 140 Lincoln St}' },
  { name: 'waiting', path: '/showing/{requested 31 Appleton St #2}' },
  { name: 'unreachable', path: '/showing/{confirmed 52 Governors Ave}' },
  { name: 'declined', path: '/showing/{declined 8 Sumner Rd}' },
  { name: 'cancelled', path: '/showing/{cancelled 49 Dana St #2}' },
  { name: 'completed', path: FEEDBACK_DUE, isTall: true },
  { name: 'decline-sheet', path: UNANSWERED, steps: [pressControl('Decline')] },
  { name: 'cancel-sheet', path: TOMORROW, steps: [pressControl('Cancel showing')] },
  {
    name: 'late-sheet',
    path: '/showing/{requested 140 Lincoln St}',
    steps: [pressControl('Running late')],
  },
  { name: 'tour-late-sheet', path: CONFIRMED, steps: [pressControl('Running late')] },
  { name: 'no-show-sheet', path: FEEDBACK_DUE, steps: [pressControl("Didn't happen")] },
  { name: 'propose', path: `${UNANSWERED}/propose` },
  { name: 'reschedule', path: `${TOMORROW}/reschedule`, steps: [selectFirstSlot] },
  {
    name: 'reschedule-sheet',
    path: `${TOMORROW}/reschedule`,
    steps: [selectFirstSlot, pressControl('Move to')],
  },
  { name: 'messages-empty', path: `${TOMORROW}/messages` },
  { name: 'feedback', path: `${FEEDBACK_DUE}/feedback` },
  {
    name: 'feedback-invalid',
    path: `${FEEDBACK_DUE}/feedback`,
    steps: [pressControl('Send feedback')],
  },
  {
    name: 'feedback-offline',
    path: `${FEEDBACK_DUE}/feedback`,
    steps: [selectOption('4'), fillField('Comments', 'Loved the kitchen.'), goOffline],
  },
  { name: 'feedback-sent', path: '/showing/{completed 19 Wildwood St}/feedback' },
  { name: 'feedback-too-early', path: `${TOMORROW}/feedback` },
];
