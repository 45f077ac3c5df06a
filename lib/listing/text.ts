import type { ListingReference } from '@/lib/api/schema';
import { formatDollars } from '@/lib/format/number';
import { joinDetails } from '@/lib/format/text';

/** "Cambridge · $1,249,000" */
export function describeListing({ city, price }: ListingReference): string {
  return joinDetails(city, price !== undefined && formatDollars(price));
}
