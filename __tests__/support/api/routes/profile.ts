import type { User } from '@/lib/api/schema';

import { createRecords, findRecord } from '../records';
import { defineRoute } from '../router';

/** The agents that an operator can act for. */
export const agentUsers = createRecords<User>();

defineRoute('get', '/me', ({ user, headers }) => {
  const agentId = headers['x-on-behalf-of'];
  return agentId ? findRecord(agentUsers, ({ id }) => id === agentId) : user;
});
