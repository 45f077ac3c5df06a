import { randomUUID } from 'node:crypto';

import type { AuditEntry, CallQueueItem } from '@/lib/api/schema';

import { buildShowing } from '../../builders';
import { createRecords, findRecord, getPage } from '../records';
import { defineRoute } from '../router';

export const callQueue = createRecords<CallQueueItem>();
export const auditEntries = createRecords<AuditEntry>();

/** By default an occupant who has not answered a request for tomorrow at 10:00 AM. */
export function buildCall(overrides: Partial<CallQueueItem> = {}): CallQueueItem {
  const { id: showingId, listing, start, end, showingAgent, listingAgent } = buildShowing();
  return {
    id: randomUUID(),
    reason: 'unanswered',
    party: 'contact',
    contactKind: 'occupant',
    name: 'Olivia Park',
    phone: '+16175550123',
    confirmationId: randomUUID(),
    showingId,
    listing,
    start,
    end,
    showingAgent,
    listingAgent,
    waitingSince: '2027-06-15T12:00:00Z',
    ...overrides,
  };
}

export function buildAuditEntry(overrides: Partial<AuditEntry> = {}): AuditEntry {
  return {
    id: randomUUID(),
    actorId: randomUUID(),
    actorName: 'Sam Rivera',
    onBehalfOf: randomUUID(),
    onBehalfOfName: 'Dana Ortiz',
    action: 'showing.request',
    entityId: randomUUID(),
    address: '64 Standish St',
    at: '2027-06-15T12:30:00Z',
    ...overrides,
  };
}

function removeCall(isMatch: (call: CallQueueItem) => boolean) {
  callQueue.splice(callQueue.indexOf(findRecord(callQueue, isMatch)), 1);
}

defineRoute('get', '/operator/queue', ({ query }) => getPage(callQueue, query));

defineRoute('post', '/operator/queue/{id}/call', ({ path }) =>
  removeCall(({ id }) => id === path.id),
);

defineRoute('post', '/operator/confirmations/{id}/decision', ({ path }) =>
  removeCall(({ confirmationId }) => confirmationId === path.id),
);

defineRoute('get', '/audit-log', ({ query }) => getPage(auditEntries, query));
