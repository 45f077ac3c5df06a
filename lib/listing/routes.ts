type ListingSubroute = 'request' | 'photos' | 'manage' | 'showings' | 'activity' | 'feedback';

/** An MLS number is feed text, so it is escaped to remain one path segment. */
export function getListingHref(mlsNumber: string, subroute?: ListingSubroute): string {
  const href = `/listing/${encodeURIComponent(mlsNumber)}`;
  return subroute ? `${href}/${subroute}` : href;
}
