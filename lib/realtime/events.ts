import type { QueryClient } from '@tanstack/react-query';

import type { EventTopic, LiveEvent } from '@/lib/api/schema';
import { invalidateRoots, type QueryRoot } from '@/lib/query/roots';

const ROOTS_BY_TOPIC: Record<Exclude<EventTopic, 'ready'>, QueryRoot[]> = {
  // A showing takes a listing's slot, and appears in tours, portals and the call queue.
  showing: ['showings', 'listings', 'tours', 'portal', 'operator'],
  listing: ['listings'],
  tour: ['tours', 'portal'],
  inbox: ['inbox'],
  message: ['messages', 'inbox'],
  feedback: ['feedback', 'showings', 'listings', 'portal'],
  client: ['clients'],
  portal: ['portal'],
  profile: ['profile'],
  push: ['inbox'],
};

type LiveEventListener = (event: LiveEvent) => void;

const listeners = new Set<LiveEventListener>();

/** For effects other than refetching. Returns a function that removes `listener`. */
export function addLiveEventListener(listener: LiveEventListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function dispatchLiveEvent(queryClient: QueryClient, event: LiveEvent): void {
  // Events are not replayed, so anything can have changed before a connection is ready.
  if (event.topic === 'ready') void queryClient.invalidateQueries();
  // A newer server can send a topic that this version of the app does not know.
  else invalidateRoots(queryClient, ROOTS_BY_TOPIC[event.topic] ?? []);
  listeners.forEach((listener) => listener(event));
}
