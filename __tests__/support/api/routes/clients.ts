import { randomUUID } from 'node:crypto';

import type { ClientLink } from '@/lib/api/schema';

import { createRecords, findRecord, getPage } from '../records';
import { defineRoute } from '../router';

export const clientLinks = createRecords<ClientLink>();

/** By default a buyer who has accepted the invite. */
export function buildClientLink(overrides: Partial<ClientLink> = {}): ClientLink {
  return {
    id: randomUUID(),
    agentId: randomUUID(),
    clientId: randomUUID(),
    kind: 'buyer',
    name: 'Maya Patel',
    email: 'maya@example.com',
    inviteStatus: 'accepted',
    invitedAt: '2027-06-10T15:00:00Z',
    ...overrides,
  };
}

function findLink(id: string) {
  return findRecord(clientLinks, (link) => link.id === id);
}

defineRoute('get', '/clients', ({ query }) => {
  const matches = clientLinks.filter(
    ({ kind, mlsNumber, name }) =>
      (!query.kind || kind === query.kind) &&
      (!query.mlsNumber || mlsNumber === query.mlsNumber) &&
      name.toLowerCase().includes(query.query?.toLowerCase() ?? ''),
  );
  return getPage(matches, query);
});

defineRoute('post', '/clients', ({ body }) => {
  const link = buildClientLink({ ...body, inviteStatus: 'sent' });
  clientLinks.push(link);
  return link;
});

defineRoute('delete', '/clients/{id}', ({ path }) => {
  clientLinks.splice(clientLinks.indexOf(findLink(path.id)), 1);
});

defineRoute('post', '/clients/{id}/invite', ({ path }) =>
  Object.assign(findLink(path.id), { inviteStatus: 'sent' }),
);

defineRoute('delete', '/clients/{id}/invite', ({ path }) =>
  Object.assign(findLink(path.id), { inviteStatus: 'revoked' }),
);
