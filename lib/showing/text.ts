import type { Confirmation, ContactKind, HistoryEntry, Showing } from '@/lib/api/schema';
import { countDaysBetween, formatDate } from '@/lib/format/date';
import { joinDetails } from '@/lib/format/text';
import { formatDay, formatDayAndTimeRange, formatDuration, formatTime } from '@/lib/format/time';
import { getToday, MINUTE_MS, toLocalTime } from '@/lib/format/zone';
import { i18n } from '@/lib/i18n';

import { isShowingActive } from './state';

const COUNTDOWN_LIMIT_MIN = 180;

/** "64 Standish St · Tomorrow, 10:00 – 10:30 AM" */
export function summarizeShowing(showing: Pick<Showing, 'listing' | 'start' | 'end'>): string {
  const { address, timeZone } = showing.listing;
  return joinDetails(address, formatDayAndTimeRange(showing, timeZone));
}

/** "Today" or "Saturday, June 19" */
export function formatShowingDay({ start, listing }: Showing): string {
  return formatDay(start, listing.timeZone, 'long');
}

/** "starts in 19 min", "in progress" or "finished at 10:25 AM", close to the showing's time. */
export function describeTiming(showing: Showing, nowMs: number): string | undefined {
  const { start, end, finishedAt, status, listing } = showing;
  if (finishedAt) {
    return i18n.t('showing:detail.finishedAt', { time: formatTime(finishedAt, listing.timeZone) });
  }
  const remainingMin = Math.ceil((Date.parse(start) - nowMs) / MINUTE_MS);
  if (!isShowingActive(showing) || remainingMin > COUNTDOWN_LIMIT_MIN) return undefined;
  if (remainingMin > 0) {
    return i18n.t('showing:detail.startsIn', { duration: formatDuration(remainingMin) });
  }
  const isInProgress = status === 'confirmed' && nowMs < Date.parse(end);
  return isInProgress ? i18n.t('showing:detail.inProgress') : undefined;
}

/** Why a showing was declined or cancelled. */
export function describeOutcome({ declineReason, cancelReason, cancelNote }: Showing): string {
  if (cancelReason && cancelReason !== 'agent') return i18n.t(`showing:outcome.${cancelReason}`);
  const text = declineReason || cancelNote;
  return text ? i18n.t('showing:outcome.quote', { text }) : i18n.t('showing:outcome.noReason');
}

/** "4:12 PM" today, "Fri 4:12 PM" within a week, and "Jun 2, 4:12 PM" before that. */
export function formatHistoryTime(instant: string, timeZone: string): string {
  const { date } = toLocalTime(instant, timeZone);
  const ageInDays = countDaysBetween(date, getToday(timeZone));
  const time = formatTime(instant, timeZone);
  if (ageInDays === 0) return time;
  return ageInDays < 7
    ? `${formatDate(date, 'weekdayShort')} ${time}`
    : `${formatDate(date, 'monthDay')}, ${time}`;
}

export function describeHistoryEntry(entry: HistoryEntry): string {
  const { kind, isOwn, actorName, contactKind, delayMin } = entry;
  if (kind === 'confirmed' || kind === 'expired') return i18n.t(`showing:history.${kind}`);
  if (isOwn && !contactKind) return i18n.t(`showing:history.own.${kind}`, { delayMin });
  const name = contactKind
    ? formatContactName(contactKind, actorName)
    : (actorName ?? i18n.t('appName'));
  return i18n.t(`showing:history.other.${kind}`, { name, delayMin });
}

export function describeOutstandingAnswer(
  { party, contactKind = 'occupant', name }: Confirmation,
  { isListingAgent, listingAgent }: Showing,
): string {
  if (party === 'contact') {
    return name
      ? i18n.t('showing:waiting.named', { name: formatContactName(contactKind, name) })
      : i18n.t(`showing:waiting.${contactKind}`);
  }
  if (isListingAgent) return i18n.t('showing:waiting.you');
  return listingAgent
    ? i18n.t('showing:waiting.named', { name: listingAgent.name })
    : i18n.t('showing:waiting.listingAgent');
}

function formatContactName(kind: ContactKind, name: string | undefined): string {
  return name
    ? i18n.t(`showing:namedContact.${kind}`, { name })
    : i18n.t(`showing:contact.${kind}`);
}
