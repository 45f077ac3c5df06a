import type { Tone } from '@/constants/theme';
import type { ShowingStatus, Tour } from '@/lib/api/schema';
import { formatRelativeDate } from '@/lib/format/date';
import { joinDetails } from '@/lib/format/text';
import { formatDuration } from '@/lib/format/time';
import { i18n } from '@/lib/i18n';

import { getTourTimeZone, type TourDraft } from './draft';
import { hasConflict } from './stop';

interface TourStatus {
  label: string;
  tone: Tone;
}

export function getDraftTitle({ buyer }: TourDraft): string {
  return buyer ? i18n.t('tour:tourFor', { name: buyer.name }) : i18n.t('tour:draftTour');
}

/** "Tomorrow · 4 stops" */
export function describeDraft(draft: TourDraft): string {
  const day = formatRelativeDate(draft.date, getTourTimeZone(draft));
  return joinDetails(day, describeRoute(draft.stops.length));
}

/** "4 stops · 31 min driving" */
export function describeRoute(stopCount: number, totalDriveMin?: number): string {
  return joinDetails(
    i18n.t('tour:stopCount', { count: stopCount }),
    totalDriveMin !== undefined &&
      i18n.t('tour:driving', { duration: formatDuration(totalDriveMin) }),
  );
}

/** Returns how many stops are in each state, most urgent first. */
export function listTourStatuses({ stops, droppedStops, allowedActions }: Tour): TourStatus[] {
  function countStops(status: ShowingStatus | undefined): number {
    return stops.filter((stop) => stop.showingStatus === status && !stop.conflict).length;
  }

  const conflictCount = stops.filter(hasConflict).length;
  const problemCount = allowedActions.includes('edit') ? conflictCount + droppedStops.length : 0;
  if (problemCount === 0 && stops.length > 0 && countStops('confirmed') === stops.length) {
    return [{ label: i18n.t('tour:list.allConfirmed'), tone: 'success' }];
  }
  const groups = [
    { name: 'needsAttention', tone: 'error', count: problemCount },
    { name: 'notRequested', tone: 'neutral', count: countStops(undefined) },
    { name: 'requested', tone: 'warning', count: countStops('requested') },
    { name: 'confirmed', tone: 'success', count: countStops('confirmed') },
    { name: 'completed', tone: 'info', count: countStops('completed') },
  ] as const;
  return groups
    .filter(({ count }) => count > 0)
    .map(({ name, tone, count }) => ({ label: i18n.t(`tour:list.${name}`, { count }), tone }));
}
