import { formatDuration } from '@/lib/format/time';
import { i18n } from '@/lib/i18n';

export const LIMIT_NAMES = ['minNoticeMin', 'maxConcurrent', 'bufferMin', 'maxPerDay'] as const;

export type LimitName = (typeof LIMIT_NAMES)[number];

const PRESETS: Record<LimitName, number[]> = {
  minNoticeMin: [0, 0.5, 1, 2, 3, 4, 6, 12, 24, 48, 72, 168].map((hours) => hours * 60),
  maxConcurrent: [1, 2, 3, 4, 5, 6, 8, 10, 20],
  bufferMin: [0, 5, 10, 15, 20, 30, 45, 60, 120],
  maxPerDay: [0, 1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20],
};

/** Returns the presets and `currentValue` in ascending order: the API accepts other values too. */
export function listLimitValues(name: LimitName, currentValue: number): number[] {
  return [...new Set([...PRESETS[name], currentValue])].sort((first, second) => first - second);
}

export function formatLimit(name: LimitName, value: number): string {
  switch (name) {
    case 'minNoticeMin':
    case 'bufferMin':
      return value === 0 ? i18n.t('manage:none') : formatDuration(value);
    case 'maxPerDay':
      return value === 0 ? i18n.t('manage:maxPerDay.unlimited') : String(value);
    case 'maxConcurrent':
      return String(value);
  }
}
