import { fillField, pressControl, type Scene } from '../scene';

const MANAGE = '/listing/73210311/manage';
const CONTACTS = '/listing/73210649/manage/contacts';

export const MANAGE_SCENES: Scene[] = [
  { name: 'settings', path: MANAGE, isTall: true },
  { name: 'forbidden', path: MANAGE, username: 'noah' },
  { name: 'unreachable', path: '/listing/73211048/manage' },
  { name: 'hours-sheet', path: MANAGE, steps: [pressControl('Showing hours')] },
  { name: 'notice-sheet', path: MANAGE, steps: [pressControl('Minimum notice')] },
  { name: 'concurrency-sheet', path: MANAGE, steps: [pressControl('Showings at once')] },
  { name: 'feedback-sheet', path: MANAGE, steps: [pressControl('Feedback questions')] },
  { name: 'time-zone-sheet', path: MANAGE, steps: [pressControl('Time zone')] },
  { name: 'occupant-approval', path: `${MANAGE}/occupant-approval` },
  { name: 'access-notes', path: `${MANAGE}/access-notes` },
  { name: 'instructions', path: `${MANAGE}/instructions` },
  { name: 'blocks', path: `${MANAGE}/blocks` },
  { name: 'blocks-empty', path: '/listing/73211048/manage/blocks' },
  { name: 'delete-block-sheet', path: `${MANAGE}/blocks`, steps: [pressControl('Delete block')] },
  { name: 'add-block', path: `${MANAGE}/add-block` },
  {
    name: 'overlap-sheet',
    path: `${MANAGE}/add-block`,
    steps: [
      pressControl('June 16', 'radio'),
      pressControl('All day', 'switch'),
      pressControl('Block this time'),
    ],
  },
  { name: 'contacts', path: CONTACTS },
  { name: 'edit-contact', path: CONTACTS, steps: [pressControl('Edit Olivia')] },
  { name: 'add-contact-invalid', path: `${MANAGE}/contact`, steps: [pressControl('Save')] },
  {
    name: 'remove-contact-sheet',
    path: CONTACTS,
    steps: [pressControl('Edit Olivia'), pressControl('Remove from this listing')],
  },
  { name: 'managers', path: `${MANAGE}/managers` },
  { name: 'remove-manager-sheet', path: `${MANAGE}/managers`, steps: [pressControl('Remove')] },
  {
    name: 'add-manager-sheet',
    path: `${MANAGE}/managers`,
    steps: [pressControl('Add a co-manager')],
  },
  { name: 'sellers', path: `${MANAGE}/sellers` },
  { name: 'add-seller-sheet', path: `${MANAGE}/sellers`, steps: [pressControl('Add a seller')] },
  { name: 'copy', path: `${MANAGE}/copy` },
  { name: 'copy-sheet', path: `${MANAGE}/copy`, steps: [pressControl('Appleton')] },
  { name: 'update', path: `${MANAGE}/update` },
  {
    name: 'discard-sheet',
    path: MANAGE,
    steps: [
      pressControl('Send an update'),
      fillField('Your update', 'Offers are due Monday.'),
      pressControl(/^Back$/),
    ],
  },
];
