import { type Account, getLinkToken, signIn } from '../support/accounts';
import { callApi } from '../support/api';
import { getServerPort } from '../support/environment';
import { DevServer } from '../support/server';

import { saveSeed, type Seed, SEED_TIME, USERNAMES } from './seed';

type PathParameters = Seed['pathParameters'];

/** Names a showing like "requested 27 Goden St", and a tour like "upcoming tour for Maya". */
async function getRecordIds(agent: Account): Promise<PathParameters> {
  const ids: PathParameters = {};
  for (const view of ['past', 'upcoming'] as const) {
    const query = { view, limit: 100 };
    const showings = await callApi(agent, 'get', '/showings', { query });
    for (const { id, status, listing } of showings.items) ids[`${status} ${listing.address}`] = id;
    const tours = await callApi(agent, 'get', '/tours', { query });
    for (const { id, buyerName } of tours.items) {
      ids[`${view} tour for ${buyerName.split(' ')[0]}`] = id;
    }
  }
  return ids;
}

/** Returns the tokens of the confirmation and invite links emailed to `username`, newest first. */
async function listLinkTokens(server: DevServer, username: string): Promise<string[]> {
  const emails = await server.listMessages(`${username}@example.com`, 'email');
  return emails
    .flatMap((email) => email.links)
    .filter((link) => /\/(confirm|invite)\//.test(link))
    .map(getLinkToken);
}

async function getLinkTokens(server: DevServer): Promise<PathParameters> {
  const tenantTokens = await listLinkTokens(server, 'olivia');
  const [answeredToken = ''] = await listLinkTokens(server, 'ruth');
  const [openInviteToken = ''] = await listLinkTokens(server, 'chloe');
  const [expiredInviteToken = ''] = await listLinkTokens(server, 'victor');
  return {
    'open confirmation': tenantTokens.at(0) ?? '',
    'passed confirmation': tenantTokens.at(-1) ?? '',
    'answered confirmation': answeredToken,
    'open invite': openInviteToken,
    'expired invite': expiredInviteToken,
  };
}

/** Starts the seeded server that all scenes share. Returns the teardown. */
export default async function startSeededServer(): Promise<() => Promise<void>> {
  const photoDirectory = process.env.SCREENSHOT_PHOTO_DIRECTORY;
  const server = await DevServer.start({
    port: getServerPort(0),
    flags: photoDirectory ? ['--reset', '--photos', photoDirectory] : ['--reset'],
    startTime: SEED_TIME,
  });
  // Playwright skips the teardown after an error in this function or a global timeout.
  process.once('exit', () => void server.stop());

  const pathParameters = { server: server.url, ...(await getLinkTokens(server)) };
  const sessions: Seed['sessions'] = {};
  for (const username of USERNAMES) {
    const account = await signIn(server, `${username}@example.com`);
    sessions[username] = account.session;
    if (username === 'dana') Object.assign(pathParameters, await getRecordIds(account));
  }
  saveSeed({ serverUrl: server.url, sessions, pathParameters });
  return () => server.stop();
}
