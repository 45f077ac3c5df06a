import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failRoute, getRequests, hangRoute, overrideRoute } from '@/__tests__/support/api/router';
import { listings } from '@/__tests__/support/api/routes/listings';
import { buildListing } from '@/__tests__/support/builders';
import {
  fillField,
  goOffline,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  waitForPathname,
  waitUntilStored,
} from '@/__tests__/support/renderApp';
import type { Listing } from '@/lib/api/schema';

const ownListing = buildListing({
  mlsNumber: '73210311',
  address: '42 Lakeview Ave',
  isListingAgent: true,
});

async function renderListings(...records: Listing[]) {
  listings.push(...records);
  await renderApp({
    url: '/listings',
    routes: { '(agent)/listing/[mls]/manage/index': () => null },
  });
}

async function expectLastQuery(expectedQuery: object) {
  await waitFor(() => expect(getRequests('get', '/listings').at(-1)?.query).toEqual(expectedQuery));
}

describe('a card', () => {
  it('shows the price, status, facts, address and MLS number', async () => {
    await renderListings(buildListing());

    expect(await screen.findByRole('button', { name: /64 Standish St/ })).toHaveTextContent(
      /\$1,249,000.*Active.*4 beds.*2\.5 baths.*2,340 sq ft.*64 Standish St, Cambridge.*#73210458/,
    );
  });

  it('omits unknown values', async () => {
    await renderListings(
      buildListing({
        price: undefined,
        beds: undefined,
        baths: undefined,
        livingAreaSqFt: undefined,
      }),
    );

    expect(await screen.findByRole('button', { name: /#73210458/ })).not.toHaveTextContent(
      /\$|bed|bath|sq ft|Studio/,
    );
  });

  it.each<[Partial<Listing>, string]>([
    [{ approvalMode: 'auto' }, 'Instant confirm'],
    [{ approvalMode: 'agent', minNoticeMin: 120 }, '2 hours notice'],
    [{ approvalMode: 'agent', minNoticeMin: 0 }, 'Agent approves'],
    [{ unbookableReason: 'paused' }, 'Showings paused'],
    [{ label: 'underContract' }, 'Under contract'],
    [{ beds: 0 }, 'Studio'],
  ])('with %j says %j', async (overrides, expectedText) => {
    await renderListings(buildListing(overrides));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens its listing', async () => {
    await renderListings(buildListing());

    await pressButton(/64 Standish St/);

    await waitForPathname('/listing/73210458');
  });

  it("links to Manage for the agent's own listing", async () => {
    await renderListings(ownListing);

    await pressButton('Manage, 42 Lakeview Ave');

    await waitForPathname('/listing/73210311/manage');
  });
});

describe('search', () => {
  it('sends the typed text', async () => {
    await renderListings(buildListing());

    await fillField('Search listings', ' #73210458 ');

    await expectLastQuery({ query: '#73210458' });
  });

  it("My listings hides other agents' listings", async () => {
    await renderListings(buildListing(), ownListing);

    await selectOption('My listings');

    await screen.findByText('42 Lakeview Ave, Cambridge');
    expect(screen.queryByText('64 Standish St, Cambridge')).toBeNull();
  });

  it('without a match offers all listings', async () => {
    await renderListings(buildListing());
    await fillField('Search listings', 'nowhere');

    await pressButton('Show all listings');

    expect(await screen.findByText('64 Standish St, Cambridge')).toBeOnTheScreen();
  });

  it('without a match in My listings offers the same search in all listings', async () => {
    await renderListings(buildListing(), ownListing);
    await selectOption('My listings');
    await fillField('Search listings', 'standish');

    await pressButton('Search all listings');

    await expectLastQuery({ query: 'standish' });
  });

  it('loads the next page at the end of the list', async () => {
    await renderListings(
      ...Array.from({ length: 26 }, (_, index) => buildListing({ mlsNumber: String(index) })),
    );
    await screen.findByText('#0');

    fireEvent(screen.getByText('#0'), 'endReached');

    await expectLastQuery({ cursor: '25' });
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await renderListings(buildListing());
    await pressButton('Filters');
  });

  it('are sent when applied', async () => {
    await fillField('Minimum', '750k');
    await fillField('Maximum', '$1.2M');
    await selectOption('3+ beds');
    await selectOption('Active');
    await selectOption('Lowest price');

    await pressButton('Show listings');

    await expectLastQuery({
      minPrice: '750000',
      maxPrice: '1200000',
      minBeds: '3',
      status: 'active',
      sort: 'priceAscending',
    });
  });

  it('are summarized above the list', async () => {
    await fillField('Maximum', '900k');
    await selectOption('3+ beds');

    await pressButton('Show listings');

    expect(await screen.findByText('Up to $900,000 · 3+ beds')).toBeOnTheScreen();
  });

  it('are still set when the sheet opens again', async () => {
    await fillField('Minimum', '750k');
    await pressButton('Show listings');

    await pressButton('Filters');

    expect(await screen.findByLabelText('Minimum')).toHaveDisplayValue('$750,000');
  });

  it('refuse an ambiguous price beside its field', async () => {
    await fillField('Minimum', '750');

    await pressButton('Show listings');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Add k for thousands or M for millions.',
    );
  });

  it('are removed by Clear', async () => {
    await selectOption('Sold');
    await pressButton('Show listings');
    await screen.findByText('No listings match');

    await pressButton('Clear');

    expect(await screen.findByText('64 Standish St, Cambridge')).toBeOnTheScreen();
  });

  it('are removed by Reset', async () => {
    await selectOption('Sold');
    await pressButton('Show listings');
    await pressButton('Filters');

    await pressButton('Reset');

    expect(await screen.findByText('64 Standish St, Cambridge')).toBeOnTheScreen();
  });
});

it.each([
  ['2027-06-15T12:55:00Z', false, 'Updated 8:55 AM'],
  ['2027-06-15T12:55:00Z', true, 'MLS data as of 8:55 AM'],
  ['2027-06-14T12:55:00Z', true, 'MLS data as of 8:55 AM, Jun 14'],
])('syncedAt %s with syncFailed %s reads %j', async (syncedAt, syncFailed, expectedText) => {
  overrideRoute('get', '/listings', () => ({ items: [], nextCursor: null, syncedAt, syncFailed }));

  await renderListings();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('the screen', () => {
  it('shows a placeholder while loading', async () => {
    hangRoute('get', '/listings');

    await renderListings();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says when the MLS has sent no listings', async () => {
    await renderListings();

    expect(await screen.findByText('No listings yet')).toBeOnTheScreen();
  });

  it('says when the agent has no listings', async () => {
    await renderListings(buildListing());

    await selectOption('My listings');

    expect(await screen.findByText('You have no listings')).toBeOnTheScreen();
  });

  it('retries a failed request', async () => {
    const restoreRoute = failRoute('get', '/listings');
    await renderListings(buildListing());
    await screen.findByText("That didn't load");
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('64 Standish St, Cambridge')).toBeOnTheScreen();
  });

  it('lists cached listings after a restart while offline', async () => {
    await renderListings(buildListing());
    await waitUntilStored('64 Standish St');
    await goOffline();

    await restartApp({ url: '/listings' });

    expect(await screen.findByText('64 Standish St, Cambridge')).toBeOnTheScreen();
  });
});
