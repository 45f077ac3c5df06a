import { fillField, pressControl, type Scene, selectOption } from '../scene';

import { ACTING_STEPS } from './operator';

/** Scenes that change the seeded data. Opening a thread marks it read. */
export const WRITE_SCENES: Scene[] = [
  { name: 'messages', path: '/showing/{confirmed 9 Larch Rd}/messages' },
  { name: 'approved', path: '/showing/{requested 27 Goden St}', steps: [pressControl('Approve')] },
  { name: 'calendar-link', path: '/profile/calendar', steps: [pressControl('Create my link')] },
  {
    name: 'calendar-replace-sheet',
    path: '/profile/calendar',
    steps: [pressControl('Replace link')],
  },
  {
    name: 'calendar-revoke-sheet',
    path: '/profile/calendar',
    steps: [pressControl('Turn off link')],
  },
  {
    name: 'declined',
    path: '/showing/{requested 207 Huron Ave}',
    username: 'priya',
    steps: [
      pressControl(/^Decline/),
      (page) => page.getByRole('dialog').waitFor(),
      pressControl(/^Decline/),
    ],
  },
  { name: 'declined-tour-stop', path: '/showing/{requested 207 Huron Ave}' },
  { name: 'tour-dropped-stop', path: '/tour/{upcoming tour for Jordan}' },
  {
    name: 'tour-slot-sheet',
    path: '/tour/{upcoming tour for Jordan}',
    steps: [pressControl('Find another time')],
  },
  {
    name: 'tour-requested',
    path: '/tour/{upcoming tour for Maya}',
    steps: [pressControl('Request all')],
  },
  {
    name: 'listing-update-sent',
    path: '/listing/73210311/manage',
    steps: [
      pressControl('Send an update'),
      fillField(
        'Your update',
        'Offers are due Monday at noon. The sellers will review them that evening.',
      ),
      pressControl('Send update'),
    ],
  },
  {
    name: 'listing-update-sheet',
    path: '/inbox',
    username: 'priya',
    steps: [pressControl('Update from Dana')],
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
