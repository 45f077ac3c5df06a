import type { Showing, TourConflict, TourPlan, TourStop } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { formatDayAndTime, formatDuration, formatTime } from '@/lib/format/time';
import { MINUTE_MS } from '@/lib/format/zone';
import { i18n } from '@/lib/i18n';

/** A shorter gap is mostly parking and rounding, and is not displayed. */
const MIN_DISPLAYED_GAP_MIN = 20;

/** Stops in order with their times, from a saved tour or a preview. */
export type TourSchedule = Pick<TourPlan, 'stops' | 'totalDriveMin'>;

/** True if "Request all" would reschedule the stop's showing to another start. */
export function isTimeMoved(stop: TourStop): stop is TourStop & { showingStart: string } {
  return (
    stop.showingStart !== undefined && Date.parse(stop.showingStart) !== Date.parse(stop.start)
  );
}

export function isDeclinedOrCancelled({ showingStatus }: TourStop): boolean {
  return showingStatus === 'declined' || showingStatus === 'cancelled';
}

export function hasFixedTime({ showingStatus }: TourStop): boolean {
  return showingStatus === 'confirmed' || showingStatus === 'completed';
}

export function hasConflict({ conflict }: TourStop): boolean {
  return conflict !== undefined;
}

export function describeConflict(
  { reason, lateMin = 0 }: TourConflict,
  part: 'label' | 'reason',
): string {
  return i18n.t(`tour:conflict.${reason}.${part}`, { duration: formatDuration(lateMin) });
}

export function getStopTone(stop: TourStop | undefined): 'brand' | 'error' {
  return stop?.conflict ? 'error' : 'brand';
}

/** "about 7 min", or "about 7 min · 45 min to spare". `lateMin` delays `departure`. */
export function describeLeg(departure: string, { start, driveMin }: TourStop, lateMin = 0): string {
  const availableMin = Math.round((Date.parse(start) - Date.parse(departure)) / MINUTE_MS);
  const gapMin = availableMin - lateMin - driveMin;
  return joinDetails(
    i18n.t('tour:stop.drive', { duration: formatDuration(driveMin) }),
    gapMin >= MIN_DISPLAYED_GAP_MIN &&
      i18n.t('tour:stop.gap', { duration: formatDuration(gapMin) }),
  );
}

export function describeDroppedStop({ showingStatus, start, listing }: TourStop): string {
  if (showingStatus === 'declined' || showingStatus === 'cancelled') {
    return i18n.t(`tour:dropped.${showingStatus}`, { time: formatTime(start, listing.timeZone) });
  }
  return i18n.t('tour:dropped.moved', { time: formatDayAndTime(start, listing.timeZone) });
}

/** Returns the booked stop that the agent is at, or drives to next. */
export function findNextStop(
  stops: TourStop[],
  showings: Showing[],
  nowMs: number,
): TourStop | undefined {
  const finishedIds = showings.filter(({ finishedAt }) => finishedAt).map(({ id }) => id);
  return stops.find(
    ({ showingId, end }) =>
      showingId && !finishedIds.includes(showingId) && Date.parse(end) > nowMs,
  );
}

export function isSameSchedule(first: TourSchedule, second: TourSchedule): boolean {
  return first.stops.every(({ mlsNumber, start }, index) => {
    const other = second.stops[index];
    return other?.mlsNumber === mlsNumber && Date.parse(other.start) === Date.parse(start);
  });
}
