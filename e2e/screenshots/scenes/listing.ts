import {
  abortImages,
  goOffline,
  pressControl,
  type Scene,
  searchFor,
  selectOption,
} from '../scene';

const LISTING = '/listing/73210458';
const OWN_LISTING = '/listing/73210745';
const LONG_ADDRESS = '/listing/73212284';
const REQUEST = `${LISTING}/request`;

export const LISTING_SCENES: Scene[] = [
  { name: 'list', path: '/listings' },
  { name: 'list-offline', path: '/listings', steps: [goOffline] },
  { name: 'list-long-address', path: '/listings', steps: [searchFor('Search listings', '1188')] },
  { name: 'list-no-photo', path: '/listings', steps: [searchFor('Search listings', 'Linden')] },
  { name: 'list-no-match', path: '/listings', steps: [searchFor('Search listings', 'zzzz')] },
  { name: 'filter-sheet', path: '/listings', steps: [pressControl('Filters')] },
  { name: 'detail', path: LISTING },
  { name: 'detail-own', path: OWN_LISTING, isTall: true },
  { name: 'detail-long-address', path: LONG_ADDRESS },
  { name: 'detail-no-photo', path: '/listing/73212320' },
  { name: 'detail-broken-photo', path: LISTING, setUp: abortImages },
  { name: 'detail-no-price', path: '/listing/73212366' },
  { name: 'detail-sold', path: '/listing/73212680' },
  { name: 'add-to-tour-sheet', path: LISTING, steps: [pressControl('Add to tour')] },
  { name: 'photos', path: `${LISTING}/photos` },
  { name: 'request', path: REQUEST, steps: [selectOption('June 13'), selectOption('10:00')] },
  { name: 'request-long-address', path: `${LONG_ADDRESS}/request` },
  { name: 'request-own', path: `${OWN_LISTING}/request`, isTall: true },
  { name: 'calendar-sheet', path: REQUEST, steps: [pressControl('Calendar')] },
  { name: 'buyer-sheet', path: REQUEST, steps: [pressControl('Buyer')] },
  {
    name: 'add-buyer-sheet',
    path: REQUEST,
    steps: [pressControl('Buyer'), pressControl('Add a buyer')],
  },
  {
    name: 'agent-sheet',
    path: `${OWN_LISTING}/request`,
    steps: [pressControl('Showing agent'), searchFor('Search agents', 'Priya')],
  },
  { name: 'showings', path: `${OWN_LISTING}/showings` },
  { name: 'activity', path: `${OWN_LISTING}/activity`, isTall: true },
  { name: 'feedback', path: `${OWN_LISTING}/feedback` },
];
