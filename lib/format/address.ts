import type { ListingReference } from '@/lib/api/schema';

export type PostalAddress = Pick<ListingReference, 'address' | 'city' | 'state' | 'postalCode'>;

function joinKnownParts(parts: (string | undefined)[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}

/** "64 Standish St, Cambridge" */
export function formatShortAddress({ address, city }: PostalAddress): string {
  return joinKnownParts([address, city]);
}

/** "Cambridge, MA 02138" */
export function formatLocality({ city, state, postalCode }: PostalAddress): string {
  return joinKnownParts([city, joinKnownParts([state, postalCode], ' ')]);
}

/** "64 Standish St, Cambridge, MA 02138" */
export function formatFullAddress(location: PostalAddress): string {
  return joinKnownParts([location.address, formatLocality(location)]);
}
