import type { NoticeKind } from '@/lib/api/schema';

/** The screen that an inbox entry or a local notification about a showing opens. */
export function getNoticeHref(showingId: string, kind: NoticeKind | undefined): string {
  if (kind === 'message') return `/showing/${showingId}/messages`;
  if (kind === 'feedbackRequested') return `/showing/${showingId}/feedback`;
  return `/showing/${showingId}`;
}
