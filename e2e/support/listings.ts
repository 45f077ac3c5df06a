import type { ListingContact, ListingSettingsInput } from '@/lib/api/schema';

import type { Account } from './accounts';
import { callApi } from './api';

export interface TestListing {
  mlsNumber: string;
  address: string;
  agent: Account;
}

interface ListingOptions {
  mlsNumber?: string;
  address?: string;
  /** RESO fields that replace those of an active home in Cambridge, MA. */
  fields?: object;
}

export const OCCUPANT = {
  name: 'Olivia Grant',
  email: 'olivia@example.com',
  phone: '+16175550123',
};

/** Adds a listing to the MLS feed and syncs it. It has the default settings: `agent` approves. */
export async function createListing(
  agent: Account,
  { mlsNumber = '73000001', address = '15 Garden St', fields }: ListingOptions = {},
): Promise<TestListing> {
  const listing = { mlsNumber, address, agent };
  await updateFeedRecord(listing, {
    UnparsedAddress: address,
    ListAgentMlsId: agent.session.user.mlsAgentId,
    ...fields,
  });
  await agent.server.syncFeed();
  return listing;
}

/** Changes RESO `fields` in the feed. The server reads them at its next sync. */
export async function updateFeedRecord(
  { agent, mlsNumber }: TestListing,
  fields: object,
): Promise<void> {
  await agent.server.sendRequest('put', `/dev/feed/properties/${mlsNumber}`, fields);
}

export async function updateSettings(
  { agent, mlsNumber }: TestListing,
  body: ListingSettingsInput,
): Promise<void> {
  await callApi(agent, 'patch', '/listings/{mls}/settings', { path: { mls: mlsNumber }, body });
}

/** Adds `OCCUPANT` as a contact who gets email and text messages. */
export function addOccupant(
  { agent, mlsNumber }: TestListing,
  { mustConfirm = false } = {},
): Promise<ListingContact> {
  return callApi(agent, 'post', '/listings/{mls}/contacts', {
    path: { mls: mlsNumber },
    body: { ...OCCUPANT, kind: 'occupant', notifyEmail: true, notifySms: true, mustConfirm },
  });
}

/** Makes each request need the yes of the listing agent and of `OCCUPANT`. */
export async function requireOccupantApproval(listing: TestListing): Promise<ListingContact> {
  const occupant = await addOccupant(listing, { mustConfirm: true });
  await updateSettings(listing, { approvalMode: 'agentOccupant' });
  return occupant;
}
