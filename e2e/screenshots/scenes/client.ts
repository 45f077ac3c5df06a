import { abortImages, pressControl, type Scene, selectOption } from '../scene';

const PORTAL = { path: '/portal', username: 'jordan' } as const;
const openHomeSearch = selectOption('Home search');
const openTour = pressControl('4 homes');

export const CLIENT_SCENES: Scene[] = [
  { name: 'list', path: '/clients' },
  { name: 'list-empty', path: '/clients', username: 'noah' },
  { name: 'actions-sheet', path: '/clients', steps: [pressControl('Chloe')] },
  {
    name: 'revoke-sheet',
    path: '/clients',
    steps: [pressControl('Chloe'), pressControl('Revoke invite')],
  },
  {
    name: 'remove-sheet',
    path: '/clients',
    steps: [pressControl('Chloe'), pressControl('Remove client')],
  },
  { name: 'add', path: '/clients/new' },
  {
    name: 'home-sheet',
    path: '/clients/new',
    steps: [selectOption(/^Seller/), pressControl(/Their home|Choose a listing/)],
  },
  { name: 'portal-seller', ...PORTAL },
  { name: 'portal-seller-full', ...PORTAL, isTall: true },
  { name: 'portal-broken-photo', ...PORTAL, setUp: abortImages },
  { name: 'portal-buyer', ...PORTAL, steps: [openHomeSearch] },
  { name: 'portal-tour', ...PORTAL, steps: [openHomeSearch, openTour] },
  { name: 'portal-visit-sheet', ...PORTAL, steps: [openHomeSearch, pressControl('Westwood')] },
  { name: 'portal-account', ...PORTAL, path: '/portal/account' },
];
