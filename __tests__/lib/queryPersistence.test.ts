import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';

import { buildUser } from '@/__tests__/support/builders';
import { getAccountStorage, getCurrentScope } from '@/lib/account/storage';
import { ApiError } from '@/lib/api/errors';
import {
  MAX_CACHE_LENGTH,
  PERSISTED,
  persistQueries,
  restoreQueries,
  serializeCache,
} from '@/lib/query/persistence';
import { endSession, startSession } from '@/lib/stores/session';

let queryClient: QueryClient;

beforeEach(async () => {
  await AsyncStorage.clear();
  startSession({ token: 'token', user: buildUser() });
  queryClient = new QueryClient();
  queryClient.setQueryDefaults(['showings'], PERSISTED);
});

function serializeQueries(buster = '') {
  return serializeCache({ buster, timestamp: Date.now(), clientState: dehydrate(queryClient) });
}

async function restoreData() {
  const restoredClient = new QueryClient();
  await restoreQueries(restoredClient, getCurrentScope());
  return restoredClient.getQueriesData({}).map(([, data]) => data);
}

async function saveAndRestoreData() {
  const stopPersisting = persistQueries(queryClient, getCurrentScope());
  queryClient.setQueryData(['inbox'], 'a query that has not opted in');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(1));
  stopPersisting();
  return restoreData();
}

it('saves only the queries that opt in', async () => {
  queryClient.setQueryData(['showings'], 'schedule');

  expect(await saveAndRestoreData()).toEqual(['schedule']);
});

it.each([
  ['offline', ['schedule']],
  ['not_found', []],
] as const)('after a refetch fails with %s, saves %j', async (code, expectedData) => {
  queryClient.setQueryData(['showings'], 'schedule');

  await queryClient.prefetchQuery({
    queryKey: ['showings'],
    queryFn: () => Promise.reject(new ApiError(code, code)),
  });

  expect(await saveAndRestoreData()).toEqual(expectedData);
});

it('discards a cache of another version', async () => {
  queryClient.setQueryData(['showings'], 'schedule');
  await getAccountStorage(getCurrentScope()).setItem('queries', serializeQueries('0'));

  expect(await restoreData()).toEqual([]);
});

it('stays within the size limit by dropping listings before showings', () => {
  const padding = 'x'.repeat(MAX_CACHE_LENGTH / 4);
  queryClient.setQueryData(['showings'], `schedule${padding}`, { updatedAt: Date.now() - 60_000 });
  for (let index = 0; index < 8; index++) queryClient.setQueryData(['listings', index], padding);

  const text = serializeQueries();

  expect(text.length).toBeLessThanOrEqual(MAX_CACHE_LENGTH);
  expect(text.includes('schedule')).toBe(true);
});

describe('a paginated list over the size limit', () => {
  const pageParams = ['a', 'b', 'c', 'd', 'e'];
  const pages = pageParams.map((cursor) => cursor.repeat(MAX_CACHE_LENGTH * 0.3));

  beforeEach(() => {
    queryClient.setQueryData(['showings', 'past'], { pages, pageParams });
  });

  it('keeps its first pages', async () => {
    expect(await saveAndRestoreData()).toEqual([
      { pages: pages.slice(0, 3), pageParams: ['a', 'b', 'c'] },
    ]);
  });

  it('does not evict an older query', () => {
    const schedule = 'schedule'.padEnd(MAX_CACHE_LENGTH * 0.3);
    queryClient.setQueryData(['showings'], schedule, { updatedAt: Date.now() - 60_000 });

    expect(serializeQueries().includes('schedule')).toBe(true);
  });
});

it('drops a write that arrives after sign-out', async () => {
  const storage = getAccountStorage(getCurrentScope());
  endSession();

  await storage.setItem('queries', 'late');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('drops a write that was pending when saving stopped', async () => {
  const stopPersisting = persistQueries(queryClient, getCurrentScope());
  queryClient.setQueryData(['showings'], 'data of a closed cache');

  stopPersisting();
  await setImmediate();

  expect(await restoreData()).toEqual([]);
});
