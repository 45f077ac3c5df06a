import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { failRoute, hangRoute } from '@/__tests__/support/api/router';
import { listings } from '@/__tests__/support/api/routes/listings';
import { buildAgent, buildListing } from '@/__tests__/support/builders';
import {
  goOffline,
  pressButton,
  renderApp,
  restartApp,
  waitForPathname,
  waitUntilStored,
} from '@/__tests__/support/renderApp';
import type { Listing, UnbookableReason } from '@/lib/api/schema';

const LISTING_URL = '/listing/73210458';

async function renderListing(overrides: Partial<Listing> = {}, url = LISTING_URL) {
  listings.push(buildListing(overrides));
  await renderApp({ url, routes: { '(agent)/listing/[mls]/manage/index': () => null } });
}

async function renderLoadedListing(overrides: Partial<Listing> = {}) {
  await renderListing(overrides);
  await screen.findByText('64 Standish St, Cambridge, MA 02138');
}

describe('content', () => {
  it.each<[Partial<Listing>, string]>([
    [{ approvalMode: 'agentOccupant' }, 'Approval: Agent and occupant approve'],
    [{ openHour: 9, closeHour: 18 }, 'Hours: 9 AM – 6 PM'],
    [{ openHour: 0, closeHour: 24 }, 'Hours: Any time'],
    [{ timeZone: 'America/Los_Angeles' }, 'Hours: 9 AM – 6 PM PDT'],
    [{ minNoticeMin: 120 }, 'Notice: 2 hours'],
    [{ minNoticeMin: 0 }, 'Notice: None needed'],
    [{ nextOpening: '2027-06-15T15:45:00Z' }, 'Next opening: Today, 11:45 AM'],
    [{ nextOpening: undefined }, 'Next opening: No open times'],
    [{ yearBuilt: 1925 }, 'Built: 1925'],
    [{ price: 1_000_000, livingAreaSqFt: 2000 }, 'Price per sq ft: $500'],
  ])('with %j has the tile %j', async (overrides, expectedName) => {
    await renderLoadedListing(overrides);

    expect(screen.getByLabelText(expectedName)).toBeOnTheScreen();
  });

  it('omits a next opening that has passed', async () => {
    await renderLoadedListing({ nextOpening: '2027-06-14T15:45:00Z' });

    expect(screen.queryByText('Next opening')).toBeNull();
  });

  it('omits unknown values', async () => {
    await renderLoadedListing({
      price: undefined,
      beds: undefined,
      baths: undefined,
      livingAreaSqFt: undefined,
    });

    expect(screen.queryByText(/\$|bed|bath|sq ft|Built/)).toBeNull();
  });

  it("shows the listing agent's instructions", async () => {
    await renderLoadedListing({ showingInstructions: 'Please remove shoes.' });

    expect(screen.getByText('Please remove shoes.')).toBeOnTheScreen();
  });

  it('expands a long description', async () => {
    await renderLoadedListing({ description: 'Sunny rooms. '.repeat(40) });
    expect(screen.getByText(/Sunny rooms/)).toHaveProp('numberOfLines', 4);

    await pressButton('Read more');

    expect(screen.getByText(/Sunny rooms/).props.numberOfLines).toBeUndefined();
  });

  it('calls the listing agent', async () => {
    await renderLoadedListing();

    await pressButton('Call Marcus Chen');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+16175550177');
  });

  it('has no call button for an agent without a phone number', async () => {
    await renderLoadedListing({ listingAgent: buildAgent({ phone: undefined }) });

    expect(screen.queryByRole('button', { name: /Call/ })).toBeNull();
  });

  it('shows the address as a title after scrolling past the photo', async () => {
    await renderLoadedListing();

    fireEvent.scroll(screen.getByText('Location'), { nativeEvent: { contentOffset: { y: 400 } } });

    expect(await screen.findByRole('heading', { name: '64 Standish St' })).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('opens directions to the street address', async () => {
    await renderLoadedListing();

    await pressButton('Directions');

    const expectedPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
    expect(Linking.openURL).toHaveBeenCalledWith(
      `${expectedPrefix}64%20Standish%20St%2C%20Cambridge%2C%20MA%2002138`,
    );
  });

  it('has a map', async () => {
    await renderLoadedListing();

    expect(screen.getByLabelText('Map of 64 Standish St')).toBeOnTheScreen();
  });

  it('has no map without coordinates', async () => {
    await renderLoadedListing({ lat: undefined, lng: undefined });

    expect(screen.queryByLabelText('Map of 64 Standish St')).toBeNull();
  });

  it('says when it is approximate', async () => {
    await renderLoadedListing({ isLocationApproximate: true });

    expect(screen.getByText(/The pin is approximate/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('the counter follows a swipe', async () => {
    await renderLoadedListing();

    fireEvent(screen.getByTestId('pager'), 'indexChange', 1);

    expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
  });

  it('only those near the current one are loaded', async () => {
    await renderLoadedListing({
      photos: Array.from({ length: 50 }, (_, index) => `https://photos.example.com/${index}.jpg`),
    });

    expect(screen.getAllByRole('button', { name: /^Photo/ })).toHaveLength(3);
  });

  it('the gallery opens on the pressed photo', async () => {
    await renderLoadedListing();

    await pressButton('Photo 2 of 2');

    await waitForPathname(`${LISTING_URL}/photos`);
    expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
  });

  it('the gallery opens on the first photo for an index out of range', async () => {
    await renderListing({}, `${LISTING_URL}/photos?index=7`);

    expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
  });

  it('closing the gallery returns to the listing', async () => {
    await renderLoadedListing();
    await pressButton('Photo 1 of 2');

    await pressButton('Close');

    await waitForPathname(LISTING_URL);
  });

  it('a listing without photos has a fallback image', async () => {
    await renderLoadedListing({ photos: [] });

    expect(screen.getByRole('img', { name: 'No photo' })).toBeOnTheScreen();
  });

  it('the gallery says when there are none', async () => {
    await renderListing({ photos: [] }, `${LISTING_URL}/photos`);

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it.each([
    ['Manage', 'manage'],
    ['Book a showing', 'request'],
  ])('the listing agent has %j', async (label, expectedSubroute) => {
    await renderLoadedListing({ isListingAgent: true });

    await pressButton(label);

    await waitForPathname(`${LISTING_URL}/${expectedSubroute}`);
  });

  it('another agent has no Manage button', async () => {
    await renderLoadedListing();

    expect(screen.queryByRole('button', { name: 'Manage' })).toBeNull();
  });

  it.each<[UnbookableReason, string]>([
    ['notActive', 'No longer showing'],
    ['comingSoon', 'Not showing yet'],
    ['noAgentAccount', 'Not on Keyhour'],
    ['paused', 'Showings paused'],
  ])('the reason %s replaces Request showing', async (unbookableReason, expectedTitle) => {
    await renderLoadedListing({ unbookableReason });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request showing' })).toBeNull();
  });

  it.each(['Request showing', 'Add to tour'])('%j is disabled offline', async (name) => {
    await renderLoadedListing();

    await goOffline();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('the screen', () => {
  it('shows a placeholder while loading', async () => {
    hangRoute('get', '/listings/{mls}');

    await renderListing();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says when the listing does not exist', async () => {
    await renderListing({}, '/listing/1');

    expect(await screen.findByText('Listing not found')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    failRoute('get', '/listings/{mls}');

    await renderListing();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('shows a cached listing after a restart while offline', async () => {
    await renderLoadedListing({ showingInstructions: 'Please remove shoes.' });
    await waitUntilStored('Please remove shoes.');
    await goOffline();

    await restartApp({ url: LISTING_URL });

    expect(await screen.findByText('Please remove shoes.')).toBeOnTheScreen();
  });
});
