import { abortRequests, failRequests, type Scene, suspendRequests } from '../scene';

const SHOWING = '/showing/{confirmed 118 Pembroke St}';
const LISTING = '/listing/73210311';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Each is captured while it loads, after a server error, and offline with an empty cache. */
const QUERY_SCENES: Scene[] = [
  { name: 'showings', path: '/showings' },
  { name: 'showing', path: SHOWING },
  { name: 'messages', path: `${SHOWING}/messages` },
  { name: 'feedback', path: `${SHOWING}/feedback` },
  { name: 'listings', path: '/listings' },
  { name: 'listing', path: LISTING },
  { name: 'request', path: `${LISTING}/request` },
  { name: 'activity', path: `${LISTING}/activity` },
  { name: 'manage', path: `${LISTING}/manage` },
  { name: 'tours', path: '/tours' },
  { name: 'tour', path: '/tour/{upcoming tour for Maya}' },
  { name: 'inbox', path: '/inbox' },
  { name: 'clients', path: '/clients' },
  { name: 'portal', path: '/portal', username: 'jordan' },
  { name: 'operator', path: '/operator', username: 'sam' },
  { name: 'confirm', path: '/confirm/{open confirmation}', username: null },
  { name: 'invite', path: '/invite/{open invite}', username: null },
];

export const STATE_SCENES: Scene[] = [
  ...QUERY_SCENES.flatMap((scene) => [
    { ...scene, name: `loading-${scene.name}`, setUp: suspendRequests, isLoading: true },
    { ...scene, name: `error-${scene.name}`, setUp: failRequests },
    { ...scene, name: `offline-${scene.name}`, setUp: abortRequests },
  ]),
  { name: 'not-found-route', path: '/unknown' },
  { name: 'not-found-showing', path: `/showing/${UNKNOWN_ID}` },
  { name: 'not-found-listing', path: '/listing/1' },
  { name: 'not-found-tour', path: `/tour/${UNKNOWN_ID}` },
  { name: 'not-found-portal-tour', path: `/portal/tour/${UNKNOWN_ID}`, username: 'jordan' },
];
