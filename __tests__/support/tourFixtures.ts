import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Listing, Tour, TourStop } from '@/lib/api/schema';

import { getRequests } from './api/router';
import { listings } from './api/routes/listings';
import { buildTour, buildTourStop, tours } from './api/routes/tours';
import { buildListing } from './builders';
import { pressButton, renderApp, toggleCheckbox } from './renderApp';

export const LARCH = buildListing({
  mlsNumber: '101',
  address: '9 Larch Rd',
  lat: 42.1,
  lng: -71.1,
});
export const HURON = buildListing({
  mlsNumber: '102',
  address: '207 Huron Ave',
  lat: 42.2,
  lng: -71.2,
});
export const CLARK = buildListing({
  mlsNumber: '103',
  address: '24 Clark St',
  lat: 42.3,
  lng: -71.3,
});

/** Tomorrow at 10:00 AM and 10:40 AM. */
export const FIRST_START = '2027-06-16T14:00:00.000Z';
export const SECOND_START = '2027-06-16T14:40:00.000Z';

beforeEach(() => {
  listings.push(LARCH, HURON, CLARK);
});

/** Larch Rd, then Huron Ave. */
export function buildStops(first: Partial<TourStop> = {}, second: Partial<TourStop> = {}) {
  return [
    buildTourStop({ listing: LARCH, start: FIRST_START, ...first }),
    buildTourStop({ listing: HURON, start: SECOND_START, ...second }),
  ];
}

/** Adds a listing for each stop. */
export function addNumberedStops(stopCount: number) {
  return Array.from({ length: stopCount }, (_, index) => {
    const listing = buildListing({ mlsNumber: `elm-${index}`, address: `${index + 1} Elm St` });
    listings.push(listing);
    return buildTourStop({ listing });
  });
}

export function addTour(overrides: Partial<Tour> = {}) {
  const tour = buildTour({ stops: buildStops(), ...overrides });
  tours.push(tour);
  return tour;
}

export async function openTour(overrides: Partial<Tour> = {}) {
  const tour = addTour(overrides);
  await renderApp({ url: `/tour/${tour.id}` });
  await screen.findByRole('heading', { name: `Tour for ${tour.buyerName}` });
  return tour;
}

/** Starts a tour from the Tours tab, with Larch Rd and Huron Ave. */
export async function openDraft() {
  await renderApp({ url: '/tours' });
  await pressButton('New tour');
  await pressButton('Choose homes');
  await toggleCheckbox(/9 Larch Rd/);
  await toggleCheckbox(/207 Huron Ave/);
  await pressButton('Done');
}

export async function chooseCurrentLocation() {
  await pressButton('Start point');
  await pressButton('Use my current location');
}

/** Waits for the button, which is disabled while times are being planned. */
export async function pressEnabledButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function expectStopOrder(...expectedListings: Listing[]) {
  await waitFor(() => {
    const addresses = screen
      .getAllByText(/^\d+ \w+ (Rd|Ave|St)$/)
      .map(({ props }) => props.children);
    expect(addresses).toEqual(expectedListings.map(({ address }) => address));
  });
}

/** Waits for a tour to be updated, and returns the request body. */
export async function waitForTourUpdate() {
  await waitFor(() => expect(getRequests('put', '/tours/{id}')).toHaveLength(1));
  return getRequests('put', '/tours/{id}')[0]?.body;
}
