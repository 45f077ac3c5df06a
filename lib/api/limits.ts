import type { DelayMin, DurationMin } from './schema';

/** The largest `limit` that a paginated list accepts. */
export const MAX_PAGE_SIZE = 100;

/** How far ahead a showing or a tour can be. */
export const HORIZON_DAYS = 60;

export const DURATIONS_MIN: DurationMin[] = [15, 30, 45, 60];
export const DEFAULT_DURATION_MIN: DurationMin = 30;
export const DELAYS_MIN: DelayMin[] = [5, 10, 15, 30];
export const DEFAULT_DELAY_MIN: DelayMin = 10;

/** Of a thread message or a listing update, in Unicode code points. */
export const MAX_MESSAGE_LENGTH = 2000;
