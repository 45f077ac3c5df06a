import type { TourConflict, TourPlan, TourStop } from '@/lib/api/schema';
import { formatDuration } from '@/lib/format/time';
import { i18n } from '@/lib/i18n';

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
