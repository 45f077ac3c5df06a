import type { BuyerPortal, BuyerShowing, BuyerTour } from '@/lib/api/schema';

interface Schedule<Item> {
  /** Soonest first. */
  upcoming: Item[];
  /** Latest first. */
  past: Item[];
}

/** A declined or cancelled showing stays upcoming until its end, so the buyer sees the change. */
export function splitBuyerSchedule(
  { showings, tours }: BuyerPortal,
  nowMs: number,
): { showings: Schedule<BuyerShowing>; tours: Schedule<BuyerTour> } {
  function hasEnded({ end }: { end: string }): boolean {
    return Date.parse(end) <= nowMs;
  }

  return {
    showings: splitItems(showings, hasEnded),
    tours: splitItems(tours, (tour) => tour.stops.every(hasEnded)),
  };
}

export function isShowingOnTour({ listing, start }: BuyerShowing, { stops }: BuyerTour): boolean {
  return stops.some((stop) => stop.listing.mlsNumber === listing.mlsNumber && stop.start === start);
}

function splitItems<Item>(items: Item[], isPast: (item: Item) => boolean): Schedule<Item> {
  return { upcoming: items.filter((item) => !isPast(item)), past: items.filter(isPast).reverse() };
}
