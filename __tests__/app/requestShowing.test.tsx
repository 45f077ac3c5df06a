import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { failRoute, getRequests, hangRoute, overrideRoute } from '@/__tests__/support/api/router';
import { agents } from '@/__tests__/support/api/routes/agents';
import { buildClientLink, clientLinks } from '@/__tests__/support/api/routes/clients';
import { listings } from '@/__tests__/support/api/routes/listings';
import { openSlots, unavailableRanges } from '@/__tests__/support/api/routes/slots';
import { buildAgent, buildListing, buildShowing } from '@/__tests__/support/builders';
import { setCurrentTime } from '@/__tests__/support/clock';
import {
  fillField,
  goOffline,
  pressButton,
  renderApp,
  selectOption,
  shortenRequestTimeout,
  toggleSwitch,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import { setPhoneTimeZone } from '@/__tests__/support/timeZone';
import type { Listing, SlotReason } from '@/lib/api/schema';

const LISTING_URL = '/listing/73210458';
const TOMORROW_10_AM = '2027-06-16T14:00:00Z';
const TOMORROW_NOON = '2027-06-16T16:00:00Z';
const SUBMIT_LABEL = 'Request Wed, 10:00 – 10:30 AM';
const createdShowing = buildShowing();

beforeEach(() => {
  openSlots.push({ start: TOMORROW_10_AM });
  overrideRoute('post', '/showings', () => createdShowing);
});

async function renderForm(overrides: Partial<Listing> = {}, url = `${LISTING_URL}/request`) {
  listings.push(buildListing({ nextOpening: TOMORROW_10_AM, ...overrides }));
  await renderApp({ url, routes: { '(agent)/showing/[id]/index': () => null } });
}

function findOption(name: string | RegExp) {
  return screen.findByRole('radio', { name });
}

async function selectBuyer() {
  const buyer = buildClientLink({ name: 'Dana Ortiz' });
  clientLinks.push(buyer);
  await pressButton(/^Buyer/);
  await pressButton(buyer.name);
  return buyer;
}

async function openCalendar() {
  await pressButton('Calendar');
  return within(await screen.findByLabelText('Choose a day'));
}

async function waitForRequestBody() {
  await waitForPathname(`/showing/${createdShowing.id}`);
  return getRequests('post', '/showings').at(-1)?.body;
}

function getLastSlotsQuery() {
  return getRequests('get', '/listings/{mls}/slots').at(-1)?.query;
}

describe('submitting', () => {
  it('books the next opening in 3 taps from Listing detail', async () => {
    await renderForm({}, LISTING_URL);

    await pressButton('Request showing');
    await selectOption('10:00 AM');
    await pressButton(SUBMIT_LABEL);

    expect(await waitForRequestBody()).toEqual({
      mlsNumber: '73210458',
      start: TOMORROW_10_AM,
      durationMin: 30,
    });
  });

  it('includes the selected buyer', async () => {
    await renderForm();
    const buyer = await selectBuyer();
    await selectOption('10:00 AM');

    await pressButton(SUBMIT_LABEL);

    expect(await waitForRequestBody()).toMatchObject({ buyerClientId: buyer.clientId });
  });

  it('keeps the selected start when the length changes', async () => {
    await renderForm();
    await selectOption('10:00 AM');

    await selectOption('45 min');
    await pressButton('Request Wed, 10:00 – 10:45 AM');

    expect(await waitForRequestBody()).toMatchObject({ start: TOMORROW_10_AM, durationMin: 45 });
  });

  it('is disabled after moving to another day', async () => {
    await renderForm();
    await selectOption('10:00 AM');

    await selectOption('Thursday, June 17');

    expect(await screen.findByRole('button', { name: 'Choose a time' })).toBeDisabled();
  });

  it('is disabled offline', async () => {
    await renderForm();
    await selectOption('10:00 AM');

    await goOffline();

    expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
  });

  it('explains a minimum-notice refusal', async () => {
    failRoute('post', '/showings', 'minimum_notice');
    await renderForm();
    await selectOption('10:00 AM');

    await pressButton(SUBMIT_LABEL);

    expect(await screen.findByText(/inside this listing's minimum notice/)).toBeOnTheScreen();
  });

  it('refreshes the slots after a refusal', async () => {
    failRoute('post', '/showings', 'slot_full');
    await renderForm();
    await selectOption('10:00 AM');
    openSlots.splice(0, 1, { start: TOMORROW_NOON });

    await pressButton(SUBMIT_LABEL);

    expect(await findOption('12:00 PM')).not.toBeChecked();
  });

  it('can be retried after a timeout', async () => {
    const resumeRoute = hangRoute('post', '/showings');
    await renderForm();
    await selectOption('10:00 AM');
    const restoreTimeout = shortenRequestTimeout();
    await pressButton(SUBMIT_LABEL);
    await screen.findByText(/taking too long/);
    restoreTimeout();
    resumeRoute();

    await pressButton('Try again');

    expect(await waitForRequestBody()).toMatchObject({ start: TOMORROW_10_AM });
  });

  it('retries with the same key when a failed request has taken its own slot', async () => {
    const restoreRoute = failRoute('post', '/showings', 'unavailable');
    await renderForm();
    await selectOption('10:00 AM');
    openSlots.length = 0;
    await pressButton(SUBMIT_LABEL);
    await screen.findByText('No open times on this day');
    restoreRoute();

    await pressButton('Try again');

    await waitForRequestBody();
    const keys = getRequests('post', '/showings').map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});

describe('the day', () => {
  it('is today when the next opening has passed', async () => {
    await renderForm({ nextOpening: '2027-06-10T14:00:00Z' });

    expect(await findOption('Tuesday, June 15')).toBeChecked();
  });

  it('pressed in the calendar is requested unshifted on a phone west of UTC', async () => {
    await renderForm();
    const calendar = await openCalendar();

    await userEvent.press(calendar.getByRole('radio', { name: 'Tuesday, June 15' }));

    await waitFor(() => expect(getLastSlotsQuery()?.date).toBe('2027-06-15'));
  });

  it('can be at most 60 days ahead', async () => {
    await renderForm({ nextOpening: '2027-08-02T14:00:00Z' });

    const calendar = await openCalendar();

    expect(calendar.getByRole('radio', { name: 'Saturday, August 14' })).toBeEnabled();
    expect(calendar.getByRole('radio', { name: 'Sunday, August 15' })).toBeDisabled();
  });

  it("is the listing's when the phone is already on the next date", async () => {
    setPhoneTimeZone('Australia/Sydney');
    setCurrentTime('2027-06-30T23:00:00Z');
    const lastStart = '2027-07-01T00:30:00Z';
    openSlots.push({ start: lastStart });

    await renderForm({ timeZone: 'America/Los_Angeles', nextOpening: lastStart });

    expect(await findOption('5:30 PM PDT')).toBeOnTheScreen();
    expect(await findOption('Wednesday, June 30')).toBeChecked();
  });

  it('without slots leads to the next opening', async () => {
    await renderForm();
    await selectOption('Tuesday, June 15');

    await pressButton('Go to next opening');

    expect(await screen.findByRole('button', { name: SUBMIT_LABEL })).toBeEnabled();
  });

  it('without slots says when no later day has any', async () => {
    await renderForm();

    await selectOption('Thursday, June 17');

    expect(await screen.findByText('No later day has an opening either.')).toBeOnTheScreen();
  });

  it('is named by its date on the button when it is a week or more ahead', async () => {
    const start = '2027-06-22T14:00:00Z';
    openSlots.push({ start });
    await renderForm({ nextOpening: start });

    await selectOption('10:00 AM');

    expect(
      screen.getByRole('button', { name: 'Request Jun 22, 10:00 – 10:30 AM' }),
    ).toBeOnTheScreen();
  });
});

describe('slots', () => {
  it.each<[SlotReason, string]>([
    ['slot_blocked', '12:00 – 2:00 PM is blocked by the listing agent'],
    ['slot_full', '12:00 – 2:00 PM is fully booked'],
    ['minimum_notice', '12:00 – 2:00 PM is inside the minimum notice'],
    ['outside_hours', '12:00 – 2:00 PM is outside showing hours'],
  ])('explain a range with the reason %s', async (reason, expectedText) => {
    unavailableRanges.push({ start: TOMORROW_NOON, end: '2027-06-16T18:00:00Z', reason });

    await renderForm();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('describe past starts as passed', async () => {
    setCurrentTime('2027-06-16T13:50:00Z');
    unavailableRanges.push({
      start: '2027-06-16T13:00:00Z',
      end: TOMORROW_10_AM,
      reason: 'minimum_notice',
    });

    await renderForm();

    expect(await screen.findByText('9:00 – 10:00 AM has passed')).toBeOnTheScreen();
  });

  it("that overlap the agent's own showing are marked and selectable", async () => {
    openSlots.push({ start: TOMORROW_NOON, overlapsOwnShowing: true });

    await renderForm();

    expect(await findOption('12:00 PM, Overlaps another of your showings')).toBeEnabled();
  });

  it('offer a retry after failing to load', async () => {
    failRoute('get', '/listings/{mls}/slots');

    await renderForm();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('the listing agent', () => {
  const otherAgent = buildAgent({ name: 'Tom Becker' });

  async function enableBlockOverride() {
    await toggleSwitch('Book over blocked time');
  }

  async function searchAgents(query: string) {
    await pressButton('Showing agent, Me');
    await fillField('Search agents', query);
  }

  beforeEach(async () => {
    agents.push(otherAgent);
    openSlots.push({ start: TOMORROW_NOON, overridesBlock: true });
    await renderForm({ isListingAgent: true });
  });

  it('is offered no blocked slot by default', async () => {
    await findOption('10:00 AM');

    expect(screen.queryByText('12:00')).toBeNull();
  });

  it('books over a block after enabling the override', async () => {
    await enableBlockOverride();
    await selectOption('12:00 PM, Books over blocked time');

    await pressButton('Book Wed, 12:00 – 12:30 PM');

    expect(await waitForRequestBody()).toMatchObject({ overrideBlock: true });
  });

  it('sends no override for a slot that is not blocked', async () => {
    await enableBlockOverride();
    await findOption(/^12:00 PM/);
    await selectOption('10:00 AM');

    await pressButton(/^Book Wed/);

    expect(await waitForRequestBody()).not.toHaveProperty('overrideBlock');
  });

  it('books for another agent', async () => {
    await searchAgents('tom');
    await pressButton('Tom Becker');
    await selectOption('10:00 AM');

    await pressButton(/^Book Wed/);

    expect(await waitForRequestBody()).toMatchObject({ showingAgentId: otherAgent.id });
  });

  it("sends no buyer with another agent's showing", async () => {
    await selectBuyer();
    await searchAgents('tom');
    await pressButton('Tom Becker');
    await selectOption('10:00 AM');

    await pressButton(/^Book Wed/);

    expect(await waitForRequestBody()).not.toHaveProperty('buyerClientId');
  });

  it('can return to booking for themselves', async () => {
    await searchAgents('tom');
    await pressButton('Tom Becker');

    await pressButton('Showing agent, Tom Becker');
    await pressButton('Book for myself instead');

    expect(await screen.findByRole('button', { name: 'Showing agent, Me' })).toBeOnTheScreen();
  });

  it('is told when no agent matches', async () => {
    await searchAgents('nobody');

    expect(await screen.findByText(/No agent matches/)).toBeOnTheScreen();
  });
});

describe('the screen', () => {
  it("offers another agent none of the listing agent's options", async () => {
    await renderForm();
    await findOption('10:00 AM');

    expect(screen.queryByText(/Book over blocked time|Showing agent/)).toBeNull();
  });

  it('says why a listing cannot be booked', async () => {
    await renderForm({ unbookableReason: 'paused' });

    expect(await screen.findByText('Showings paused')).toBeOnTheScreen();
  });

  it('says when the listing does not exist', async () => {
    await renderForm({}, '/listing/1/request');

    expect(await screen.findByText('Listing not found')).toBeOnTheScreen();
  });

  it('shows a placeholder while loading', async () => {
    hangRoute('get', '/listings/{mls}');

    await renderForm();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});
