import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createRecords, getPage } from '@/__tests__/support/api/records';
import { failRoute, hangRoute, overrideRoute } from '@/__tests__/support/api/router';
import { buildListingSummary } from '@/__tests__/support/builders';
import { pressButton, shortenRequestTimeout } from '@/__tests__/support/renderApp';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { apiClient } from '@/lib/api/client';
import { http } from '@/lib/api/http';
import type { ListingSummary } from '@/lib/api/schema';

const listings = createRecords<ListingSummary>();

function ListingList() {
  const query = usePagedQuery({
    queryKey: ['listings', 'example'],
    fetchPage: (cursor, signal) =>
      apiClient.get('/listings', { query: { cursor, limit: 2 }, signal }),
  });
  return (
    <PagedList
      label="Homes"
      query={query}
      getKey={(listing) => listing.address}
      getSectionTitle={(listing) => listing.status}
      renderItem={(listing) => <Text>{listing.address}</Text>}
      empty={<Text>No homes</Text>}
    />
  );
}

function addListings(...addresses: string[]) {
  listings.push(...addresses.map((address) => buildListingSummary({ address })));
}

async function pullToRefresh() {
  const list = await screen.findByLabelText('Homes');
  await act(async () => list.props.refreshControl.props.onRefresh());
}

beforeEach(() => {
  overrideRoute('get', '/listings', ({ query }) => ({
    ...getPage(listings, query),
    syncedAt: null,
    syncFailed: false,
  }));
});

it('shows a placeholder while loading', async () => {
  hangRoute('get', '/listings');

  await renderScreen(ListingList);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state without items', async () => {
  await renderScreen(ListingList);

  expect(await screen.findByText('No homes')).toBeOnTheScreen();
});

it('shows a failure as an error, not as an empty list', async () => {
  failRoute('get', '/listings');

  await renderScreen(ListingList);

  expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
  expect(screen.queryByText('No homes')).not.toBeOnTheScreen();
});

it('allows a request 15 seconds', () => {
  expect(http.defaults.timeout).toBe(15_000);
});

it('loads on a retry after a timeout', async () => {
  addListings('1 Elm St');
  const restoreTimeout = shortenRequestTimeout();
  const releaseRoute = hangRoute('get', '/listings');
  await renderScreen(ListingList);
  await screen.findByText(/taking too long/);
  restoreTimeout();
  releaseRoute();

  await pressButton('Try again');

  expect(await screen.findByText('1 Elm St')).toBeOnTheScreen();
});

it('appends the next page under the same heading', async () => {
  addListings('1 Elm St', '2 Elm St', '3 Elm St');
  await renderScreen(ListingList);

  fireEvent(await screen.findByLabelText('Homes'), 'endReached');

  await waitFor(() => expect(screen.getAllByText(/Elm St/)).toHaveLength(3));
  expect(screen.getAllByRole('heading')).toHaveLength(1);
});

it('mounts only a window of 1,000 rows', async () => {
  const rowHeight = 100;
  const viewport = { x: 0, y: 0, width: 390, height: 800 };
  addListings(...Array.from({ length: 1000 }, (_, index) => `${index} Elm St`));
  overrideRoute('get', '/listings', () => ({
    items: listings,
    nextCursor: null,
    syncedAt: null,
    syncFailed: false,
  }));
  await renderScreen(ListingList);
  const list = await screen.findByLabelText('Homes');
  const initialRows = screen.getAllByText(/Elm St/);

  initialRows.forEach((row, index) => {
    const layout = { ...viewport, y: index * rowHeight, height: rowHeight };
    fireEvent(row, 'layout', { nativeEvent: { layout } });
  });
  fireEvent(list, 'layout', { nativeEvent: { layout: viewport } });
  fireEvent(list, 'contentSizeChange', viewport.width, 1000 * rowHeight);
  fireEvent.scroll(list, {
    timeStamp: 0,
    nativeEvent: {
      contentOffset: { x: 0, y: 500 * rowHeight },
      contentSize: { width: viewport.width, height: 1000 * rowHeight },
      layoutMeasurement: viewport,
    },
  });

  await screen.findByText('500 Elm St');
  expect(screen.getAllByText(/Elm St/).length).toBeLessThan(100);
});

it('refetches on a pull', async () => {
  await renderScreen(ListingList);
  await screen.findByText('No homes');
  addListings('1 Elm St');

  await pullToRefresh();

  expect(await screen.findByText('1 Elm St')).toBeOnTheScreen();
});

describe('with loaded items', () => {
  beforeEach(async () => {
    addListings('1 Elm St');
    await renderScreen(ListingList);
    await screen.findByText('1 Elm St');
  });

  it('keeps them and reports a failed refresh', async () => {
    failRoute('get', '/listings');

    await pullToRefresh();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByText('1 Elm St')).toBeOnTheScreen();
  });

  it('hides them after a 404', async () => {
    failRoute('get', '/listings', 'not_found');

    await pullToRefresh();

    expect(await screen.findByText("We couldn't find that")).toBeOnTheScreen();
    expect(screen.queryByText('1 Elm St')).not.toBeOnTheScreen();
  });
});
