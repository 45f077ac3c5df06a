import type { AccountSecrets } from '@/lib/account/secrets';
import type { AccessNotes, Showing } from '@/lib/api/schema';
import { DAY_MS } from '@/lib/format/zone';
import { parseJson } from '@/lib/json';

import { isActionAllowed } from './state';

const KEY_PREFIX = 'accessNotes.';

/** The listing agent can always read the notes, but they only matter to a booked showing. */
export function hasAccessNotes(showing: Showing): boolean {
  const { status, isListingAgent } = showing;
  return isActionAllowed(showing, 'viewAccessNotes') && (status === 'confirmed' || !isListingAgent);
}

export function shouldStoreAccessNotes(showing: Showing, nowMs: number): boolean {
  return hasAccessNotes(showing) && Date.parse(showing.start) <= nowMs + DAY_MS;
}

export function areAccessNotesExpired({ expiresAt }: AccessNotes, nowMs: number): boolean {
  return Date.parse(expiresAt) <= nowMs;
}

export async function readAccessNotes(
  secrets: AccountSecrets,
  showingId: string,
): Promise<AccessNotes | null> {
  return parseJson<AccessNotes>(await secrets.getItem(KEY_PREFIX + showingId)) ?? null;
}

export function storeAccessNotes(
  secrets: AccountSecrets,
  showingId: string,
  notes: AccessNotes,
): Promise<void> {
  return secrets.setItem(KEY_PREFIX + showingId, JSON.stringify(notes));
}

/** Removes the stored notes that have expired or whose showing is not in `retainedShowingIds`. */
export async function pruneAccessNotes(
  secrets: AccountSecrets,
  retainedShowingIds: string[],
  nowMs: number,
): Promise<void> {
  const keys = (await secrets.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const key of keys) {
    const showingId = key.slice(KEY_PREFIX.length);
    const notes = retainedShowingIds.includes(showingId)
      ? await readAccessNotes(secrets, showingId)
      : null;
    if (!notes || areAccessNotesExpired(notes, nowMs)) await secrets.removeItem(key);
  }
}
