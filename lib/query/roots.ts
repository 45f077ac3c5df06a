import type { QueryClient } from '@tanstack/react-query';

/** The first element of every query key. Mutations and live events invalidate by root. */
export type QueryRoot =
  | 'listings'
  | 'showings'
  | 'tours'
  | 'inbox'
  | 'messages'
  | 'clients'
  | 'feedback'
  | 'portal'
  | 'operator'
  | 'profile'
  | 'agents'
  | 'addresses';

export type RootedQueryKey = readonly [QueryRoot, ...unknown[]];

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: RootedQueryKey;
    queryMeta: { isPersisted?: boolean };
  }
}

export function invalidateRoots(queryClient: QueryClient, roots: readonly QueryRoot[]): void {
  for (const root of roots) void queryClient.invalidateQueries({ queryKey: [root] });
}
