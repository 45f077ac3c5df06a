import type { ClientInput, ClientLink, Session } from '@/lib/api/schema';

import { callApi, type Caller } from './api';
import type { DevServer } from './server';

export interface Account extends Caller {
  session: Session;
  id: string;
  name: string;
  email: string;
}

export const CLIENT = { name: 'Jordan Lee', email: 'jordan@example.com' };

/** "Dana Ortiz" → "dana" */
function getUsername(name: string): string {
  return name.replace(/ .*/, '').toLowerCase();
}

/** Returns the last path segment of an invite or confirmation link. */
export function getLinkToken(link: string): string {
  return link.slice(link.lastIndexOf('/') + 1);
}

function buildAccount(server: DevServer, session: Session): Account {
  const { id, name, email } = session.user;
  return { server, session, id, name, email };
}

/** Signs in by emailed code, through the API. */
export async function signIn(server: DevServer, email: string): Promise<Account> {
  await callApi({ server }, 'post', '/auth/code/request', { body: { email } });
  const { code = '' } = await server.getLatestEmail(email);
  const session = await callApi({ server }, 'post', '/auth/code/verify', { body: { email, code } });
  return buildAccount(server, session);
}

/** Adds a member with the RESO `fields` to the MLS roster, and signs them in. */
export async function createAgent(
  server: DevServer,
  name: string,
  fields: object = {},
): Promise<Account> {
  const username = getUsername(name);
  const email = `${username}@example.com`;
  const member = { MemberFullName: name, MemberEmail: email, ...fields };
  await server.sendRequest('put', `/dev/feed/members/${username}`, member);
  await server.syncFeed();
  return signIn(server, email);
}

export async function createOperator(server: DevServer, name: string): Promise<Account> {
  const email = `${getUsername(name)}@example.com`;
  await server.sendRequest('post', '/dev/operators', { name, email });
  return signIn(server, email);
}

/** Adds `CLIENT` as a client of `agent`, which emails an invite. */
export function inviteClient(
  agent: Account,
  link: Pick<ClientInput, 'kind' | 'mlsNumber'>,
): Promise<ClientLink> {
  return callApi(agent, 'post', '/clients', { body: { ...CLIENT, ...link } });
}

/** Accepts the invite in the latest email to `CLIENT`. */
export async function acceptInvite(server: DevServer): Promise<Account> {
  const token = getLinkToken(await server.getEmailedLink(CLIENT.email));
  const session = await callApi({ server }, 'post', '/auth/invite/accept', { body: { token } });
  return buildAccount(server, session);
}
