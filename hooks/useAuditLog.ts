import { apiClient } from '@/lib/api/client';
import type { AuditPage } from '@/lib/api/schema';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';

/** An operator's own actions, or what operators did for an agent. */
export function useAuditLogQuery(): PagedQuery<AuditPage> {
  return usePagedQuery({
    queryKey: ['operator', 'auditLog'],
    fetchPage: (cursor, signal) => apiClient.get('/audit-log', { query: { cursor }, signal }),
    // No live event announces a new entry.
    staleTime: 0,
  });
}
