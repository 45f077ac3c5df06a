import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import type { AccessNotes, Showing } from '@/lib/api/schema';
import {
  pruneAccessNotes,
  readAccessNotes,
  shouldStoreAccessNotes,
  storeAccessNotes,
} from '@/lib/showing/accessNotes';

import { useAccountSecrets } from './useAccountSecrets';
import { useNow } from './useNow';

type AccessNotesQuery = Pick<UseQueryResult<AccessNotes>, 'data' | 'error' | 'refetch'>;

// Neither query is `PERSISTED`, which would write the notes to AsyncStorage.
const accessNotesKeys = {
  remote: (showingId: string) => ['showings', 'accessNotes', showingId] as const,
  stored: (showingId: string) => ['showings', 'storedAccessNotes', showingId] as const,
};

function getRemoteQueryOptions(id: string): UseQueryOptions<AccessNotes> {
  return {
    queryKey: accessNotesKeys.remote(id),
    queryFn: ({ signal }) => apiClient.get('/showings/{id}/access-notes', { path: { id }, signal }),
  };
}

function isAccessRevoked(error: unknown): boolean {
  return hasErrorCode(error, 'forbidden', 'not_found');
}

/** Returns the stored copy until the server answers, so that a weak signal delays nobody. */
export function useAccessNotesQuery(showingId: string): AccessNotesQuery {
  const secrets = useAccountSecrets();
  const { data, error, refetch } = useQuery(getRemoteQueryOptions(showingId));
  const { data: storedNotes } = useQuery({
    queryKey: accessNotesKeys.stored(showingId),
    queryFn: () => readAccessNotes(secrets, showingId),
    networkMode: 'always',
    gcTime: 0,
  });
  const notes = data ?? storedNotes ?? undefined;
  return { data: isAccessRevoked(error) ? undefined : notes, error, refetch };
}

/**
 * Keeps the notes of the `showings` in the next 24 hours in secure storage, and no others. Notes
 * are downloaded for the showings that the user attends; the rest are stored once opened.
 */
export function useAccessNotesStorage(showings: Showing[]): void {
  const secrets = useAccountSecrets();
  const nowMs = useNow();
  const candidates = showings.filter((showing) => shouldStoreAccessNotes(showing, nowMs));
  // Structural sharing keeps the result of `combine` referentially stable between renders.
  const entries = useQueries({
    queries: candidates.map(({ id, isShowingAgent }) => ({
      ...getRemoteQueryOptions(id),
      enabled: isShowingAgent,
    })),
    combine: (results) =>
      candidates.flatMap(({ id }, index) =>
        isAccessRevoked(results[index]?.error) ? [] : [{ id, notes: results[index]?.data }],
      ),
  });

  useEffect(() => {
    for (const { id, notes } of entries) {
      if (notes) void storeAccessNotes(secrets, id, notes);
    }
  }, [secrets, entries]);

  useEffect(() => {
    const showingIds = entries.map(({ id }) => id);
    void pruneAccessNotes(secrets, showingIds, nowMs);
  }, [secrets, entries, nowMs]);
}
