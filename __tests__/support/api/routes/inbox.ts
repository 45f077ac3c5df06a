import type { InboxEntry } from '@/lib/api/schema';

import { createRecords } from '../records';
import { defineRoute } from '../router';

export const inboxEntries = createRecords<InboxEntry>();

defineRoute('get', '/inbox/unread-count', () => ({
  count: inboxEntries.filter((entry) => entry.isUnread).length,
}));
