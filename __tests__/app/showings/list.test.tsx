import { screen, userEvent, within } from '@testing-library/react-native';

import { DEFAULT_PAGE_SIZE } from '@/__tests__/support/api/records';
import { failRoute, getRequests, hangRoute } from '@/__tests__/support/api/router';
import { waitForSubscriber } from '@/__tests__/support/api/server';
import { buildAgent, buildListingReference } from '@/__tests__/support/builders';
import { pressButton, renderApp, waitForPathname } from '@/__tests__/support/renderApp';
import {
  addShowing,
  AS_LISTING_AGENT,
  INCOMING_PROPOSAL,
  INCOMING_REQUEST,
  LATER_TODAY,
} from '@/__tests__/support/showings';

const YESTERDAY = '2027-06-14T19:00:00Z';
const EMPTY_TEXT = 'No showings yet — search a listing to request one.';

function addFeedbackDue(address: string) {
  return addShowing({
    address,
    start: YESTERDAY,
    status: 'completed',
    allowedActions: ['giveFeedback'],
  });
}

async function selectFilter(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('sections', () => {
  it('lists answers, then today, then feedback due, then each later day', async () => {
    addShowing({ start: '2027-06-19T14:00:00Z' });
    addShowing({ start: LATER_TODAY });
    addShowing();
    addFeedbackDue('9 Larch Rd');
    addShowing({ ...INCOMING_REQUEST, start: '2027-06-25T14:00:00Z' });
    await renderApp();

    const list = await screen.findByLabelText('Upcoming showings');

    expect(
      within(list)
        .getAllByRole('heading')
        .map((heading) => heading.props.children),
    ).toEqual(['Needs your answer', 'Today', 'Feedback due', 'Tomorrow', 'Saturday, June 19']);
  });

  it('gives the time, status, length and buyer of a showing', async () => {
    addShowing({ buyerName: 'Dana Ortiz' });
    await renderApp();

    const name = '64 Standish St · Tomorrow, 10:00 AM · Confirmed · 30 min · Dana Ortiz';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it("lists a showing under its day in the listing's zone", async () => {
    addShowing({
      listing: buildListingReference({ timeZone: 'America/Los_Angeles' }),
      start: '2027-07-01T04:30:00Z',
    });
    await renderApp();

    expect(await screen.findByRole('heading', { name: 'Wednesday, June 30' })).toBeOnTheScreen();
    expect(screen.getByText('PM PDT')).toBeOnTheScreen();
  });

  it('opens Showing detail', async () => {
    const { id } = addShowing();
    await renderApp();

    await pressButton(/64 Standish St/);

    await waitForPathname(`/showing/${id}`);
  });
});

describe('needs your answer', () => {
  it('approves the displayed start in one tap', async () => {
    const { start } = addShowing(INCOMING_REQUEST);
    await renderApp();

    await pressButton('Approve');

    await screen.findByText('Confirmed');
    expect(getRequests('post', '/showings/{id}/decision')).toMatchObject([
      { body: { decision: 'yes', expectedStart: start } },
    ]);
  });

  it('moves an approved request to its day before the list is refetched', async () => {
    addShowing(INCOMING_REQUEST);
    await renderApp();
    await screen.findByText('Needs your answer');
    hangRoute('get', '/showings');

    await pressButton('Approve');

    expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
    expect(screen.queryByText('Needs your answer')).toBeNull();
  });

  it('declines a request', async () => {
    addShowing(INCOMING_REQUEST);
    await renderApp();

    await pressButton('Decline');
    await pressButton('Decline request');

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });

  it('shows a proposed time whose showing is beyond the first page', async () => {
    for (let index = 0; index < DEFAULT_PAGE_SIZE; index++) addShowing({ start: LATER_TODAY });
    addShowing(INCOMING_PROPOSAL);

    await renderApp();

    expect(await screen.findByRole('button', { name: 'Accept new time' })).toBeOnTheScreen();
  });

  it('accepts a proposed time', async () => {
    addShowing(INCOMING_PROPOSAL);
    await renderApp();
    await screen.findByText('Tomorrow, 3:00 – 3:30 PM');

    await pressButton('Accept new time');

    expect(await screen.findByRole('button', { name: /3:00 PM · Confirmed/ })).toBeOnTheScreen();
  });
});

describe('feedback due', () => {
  it('opens the form in one tap', async () => {
    const { id } = addFeedbackDue('9 Larch Rd');
    await renderApp();

    await pressButton('Give feedback on 9 Larch Rd');

    await waitForPathname(`/showing/${id}/feedback`);
  });

  it('expands beyond two rows on request', async () => {
    ['1 Elm St', '2 Elm St', '3 Elm St', '4 Elm St'].forEach(addFeedbackDue);
    await renderApp();

    await pressButton('Show 2 more');

    expect(screen.getAllByRole('button', { name: /^Give feedback/ })).toHaveLength(4);
  });
});

describe('filters', () => {
  it.each([
    { filter: "I'm showing", expectedAddress: '1 Elm St' },
    { filter: 'My listings', expectedAddress: '2 Elm St' },
    { filter: 'Past', expectedAddress: '3 Elm St' },
  ])('$filter lists only $expectedAddress', async ({ filter, expectedAddress }) => {
    addShowing({ address: '1 Elm St' });
    addShowing({ address: '2 Elm St', ...AS_LISTING_AGENT });
    addShowing({ address: '3 Elm St', start: YESTERDAY, status: 'completed' });
    await renderApp();

    await selectFilter(filter);

    expect(await screen.findByText(/Elm St/)).toHaveTextContent(expectedAddress);
  });
});

describe('states', () => {
  it('shows a placeholder while loading', async () => {
    hangRoute('get', '/showings');
    await renderApp();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('tells a new agent how to start', async () => {
    await renderApp();

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it('says that nothing is coming up to an agent with past showings', async () => {
    addShowing({ start: YESTERDAY, status: 'completed' });
    await renderApp();

    expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
  });

  it.each(['Request showing', 'Search listings'])('%s opens Listings', async (name) => {
    await renderApp();

    await pressButton(name);

    await waitForPathname('/listings');
  });

  it('loads again after a failure', async () => {
    addShowing();
    const restoreRoute = failRoute('get', '/showings');
    await renderApp();
    await waitForSubscriber();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    restoreRoute();
    await userEvent.press(retryButton);

    expect(await screen.findByText('64 Standish St')).toBeOnTheScreen();
  });
});

describe("one listing's showings", () => {
  beforeEach(async () => {
    addShowing({ ...AS_LISTING_AGENT, showingAgent: buildAgent({ name: 'Tom Becker' }) });
    addShowing({ ...AS_LISTING_AGENT, start: YESTERDAY, status: 'completed' });
    addShowing({ listing: buildListingReference({ mlsNumber: '1', address: '9 Larch Rd' }) });
    await renderApp({ url: '/listing/73210458/showings' });
  });

  it('omits other listings', async () => {
    expect(await screen.findByText(/Tom Becker/)).toBeOnTheScreen();
    expect(screen.queryByText('9 Larch Rd')).toBeNull();
  });

  it('lists past showings', async () => {
    await selectFilter('Past');

    expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });
});
