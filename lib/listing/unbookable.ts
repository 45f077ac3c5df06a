import type { Listing } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

/** Returns undefined for a listing that can be booked. */
export function describeUnbookableReason({
  unbookableReason: reason,
  isListingAgent,
}: Pick<Listing, 'unbookableReason' | 'isListingAgent'>):
  { title: string; message: string } | undefined {
  if (!reason) return undefined;

  const canResume = reason === 'paused' && isListingAgent;
  return {
    title: i18n.t(`listing:unbookable.${reason}.title`),
    message: canResume
      ? i18n.t('listing:unbookable.paused.ownMessage')
      : i18n.t(`listing:unbookable.${reason}.message`),
  };
}
