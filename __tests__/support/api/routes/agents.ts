import type { Agent } from '@/lib/api/schema';

import { createRecords } from '../records';
import { defineRoute } from '../router';

export const agents = createRecords<Agent>();

defineRoute('get', '/agents', ({ query: { query = '' } }) => ({
  items: agents.filter(({ name, licenseNo, phone }) =>
    [name, licenseNo, phone].join(' ').toLowerCase().includes(query.toLowerCase()),
  ),
}));
