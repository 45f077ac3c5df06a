import type { ListingManager } from '@/lib/api/schema';

import { createRecords, findRecord, removeRecord } from '../records';
import { defineRoute } from '../router';
import { agents } from './agents';

export const managers = createRecords<ListingManager>();

defineRoute('get', '/listings/{mls}/managers', () => ({ items: managers }));

defineRoute('post', '/listings/{mls}/managers', ({ body }) => {
  const agent = findRecord(agents, ({ id }) => id === body.agentId);
  const manager: ListingManager = { agent, role: 'coManager', canRemove: true };
  managers.push(manager);
  return manager;
});

defineRoute('delete', '/listings/{mls}/managers/{id}', ({ path }) => {
  removeRecord(managers, ({ agent }) => agent.id === path.id);
});
