import type { ListingSort, ListingStatus } from '@/lib/api/schema';
import { formatDollars } from '@/lib/format/number';
import { i18n } from '@/lib/i18n';

/** An undefined field does not restrict the results. */
export interface ListingFilters {
  minPrice?: number;
  maxPrice?: number;
  minBeds?: number;
  status?: ListingStatus;
  sort?: ListingSort;
}

/** Returns one label per active filter: ["Up to $900,000", "3+ beds"]. */
export function describeFilters(filters: ListingFilters): string[] {
  const { minBeds, status, sort } = filters;
  return [
    describePriceRange(filters),
    minBeds === undefined ? undefined : i18n.t('listing:filters.minBeds', { minBeds }),
    status && i18n.t(`listing:status.${status}`),
    sort && i18n.t(`listing:sort.${sort}`),
  ].filter((label) => label !== undefined);
}

function describePriceRange({ minPrice, maxPrice }: ListingFilters): string | undefined {
  if (minPrice !== undefined && maxPrice !== undefined) {
    return `${formatDollars(minPrice)} – ${formatDollars(maxPrice)}`;
  }
  if (minPrice !== undefined) {
    return i18n.t('listing:filters.fromPrice', { price: formatDollars(minPrice) });
  }
  if (maxPrice !== undefined) {
    return i18n.t('listing:filters.upToPrice', { price: formatDollars(maxPrice) });
  }
  return undefined;
}
