import type { Scene } from '../scene';

/** Each link opens a page of the server, and the app has a screen for the same path. */
const PATHS_BY_NAME = {
  confirm: '/confirm/{open confirmation}',
  'confirm-answered': '/confirm/{answered confirmation}',
  'confirm-passed': '/confirm/{passed confirmation}',
  'confirm-unknown': '/confirm/unknown',
  invite: '/invite/{open invite}',
  'invite-expired': '/invite/{expired invite}',
  'invite-unknown': '/invite/unknown',
};

export const LINK_SCENES: Scene[] = [
  ...Object.entries(PATHS_BY_NAME).flatMap(([name, path]) => [
    { name: `${name}-app`, path, username: null },
    { name: `${name}-page`, path: `{server}${path}`, username: null },
  ]),
  {
    name: 'showing-page',
    path: '{server}/open/showing/{confirmed 118 Pembroke St}',
    username: null,
  },
];
