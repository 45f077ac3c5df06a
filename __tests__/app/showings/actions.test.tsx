import { screen, waitFor } from '@testing-library/react-native';

import { failRoute, getRequests } from '@/__tests__/support/api/router';
import { openSlots } from '@/__tests__/support/api/routes/slots';
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import {
  addShowing,
  AS_LISTING_AGENT,
  LATER_TODAY,
  renderShowing,
} from '@/__tests__/support/showings';
import type { Showing } from '@/lib/api/schema';

describe('cancel', () => {
  const REASON = 'My buyer is ill.';

  beforeEach(async () => {
    await renderShowing({ allowedActions: ['cancel'] });
    await pressButton('Cancel showing');
    await fillField('Reason (optional)', REASON);
  });

  it('shows the reason on the cancelled showing', async () => {
    await pressButton('Yes, cancel it');

    expect(await screen.findByText(`“${REASON}”`)).toBeOnTheScreen();
  });

  it('sends nothing when the agent keeps the showing', async () => {
    await pressButton('Keep showing');

    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
    expect(getRequests('post', '/showings/{id}/cancel')).toHaveLength(0);
  });

  it('keeps a refused reason beside its error', async () => {
    failRoute('post', '/showings/{id}/cancel', 'invalid_input', {
      fields: { reason: 'Use 500 characters or fewer.' },
    });

    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(REASON)).toBeOnTheScreen();
  });

  it('can be retried after a server error', async () => {
    const restoreRoute = failRoute('post', '/showings/{id}/cancel');
    await pressButton('Yes, cancel it');
    await screen.findByRole('alert');

    restoreRoute();
    await pressButton('Try again');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('returns to Sign in, without the sheet, on a 401 in the middle of the form', async () => {
    failRoute('post', '/showings/{id}/cancel', 'unauthenticated');

    await pressButton('Yes, cancel it');

    await waitForPathname('/sign-in');
    expect(screen.queryByDisplayValue(REASON)).toBeNull();
  });
});

describe('on the day', () => {
  it('reports the selected delay', async () => {
    await renderShowing({ start: LATER_TODAY, allowedActions: ['reportLate'] });

    await pressButton('Running late');
    await selectOption('15 min');
    await pressButton('Tell them');

    expect(await screen.findByText("You're running 15 min late.")).toBeOnTheScreen();
  });

  it('previews the effect of a delay on a tour', async () => {
    await renderShowing({ start: LATER_TODAY, tourId: '2', allowedActions: ['reportLate'] });

    await pressButton('Running late');

    expect(await screen.findByText('What will happen')).toBeOnTheScreen();
  });

  it('does not offer "Running late" a day ahead', async () => {
    await renderShowing({ allowedActions: ['reportLate'] });

    expect(screen.queryByRole('button', { name: 'Running late' })).toBeNull();
  });

  it('finishes in one tap', async () => {
    await renderShowing({ start: '2027-06-15T12:45:00Z', allowedActions: ['finish'] });

    await pressButton('Finished');

    expect(await screen.findByText(/^Today · finished at/)).toBeOnTheScreen();
  });

  it("marks a showing that didn't happen, which ends the feedback request", async () => {
    await renderShowing({ status: 'completed', allowedActions: ['giveFeedback', 'markNoShow'] });

    await pressButton("Didn't happen");
    await pressButton("It didn't happen");

    await screen.findByText("Marked as didn't happen");
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Give feedback', hidden: true })).toBeNull(),
    );
  });
});

describe('changing the time', () => {
  beforeEach(() => {
    openSlots.push({ start: '2027-06-16T14:00:00Z' }, { start: '2027-06-16T19:00:00Z' });
  });

  async function selectSlot(buttonName: string, slotName = '3:00 PM') {
    await pressButton(buttonName);
    await selectOption(slotName);
  }

  it('reschedules a request without a warning', async () => {
    await renderShowing({ status: 'requested', allowedActions: ['reschedule'] });

    await selectSlot('Reschedule');
    await pressButton('Move to Wed, 3:00 – 3:30 PM');

    expect(await screen.findByText('3:00 – 3:30 PM')).toBeOnTheScreen();
  });

  it('warns before a confirmed time is given up', async () => {
    await renderShowing({ allowedActions: ['reschedule'] });

    await selectSlot('Reschedule');
    await pressButton(/^Move to/);

    expect(screen.getByText('Give up your confirmed time?')).toBeOnTheScreen();
    expect(getRequests('post', '/showings/{id}/reschedule')).toHaveLength(0);
  });

  it('reschedules once the warning is accepted', async () => {
    await renderShowing({ allowedActions: ['reschedule'] });

    await selectSlot('Reschedule');
    await pressButton(/^Move to/);
    await pressButton('Give it up and reschedule');

    expect(await screen.findByText('3:00 – 3:30 PM')).toBeOnTheScreen();
  });

  it('does not give up a time for the same time', async () => {
    const { id } = await renderShowing({ allowedActions: ['reschedule'] });

    await selectSlot('Reschedule', '10:00 AM');
    await pressButton('Keep current time');

    await waitForPathname(`/showing/${id}`);
    expect(getRequests('post', '/showings/{id}/reschedule')).toHaveLength(0);
  });

  it('explains a refused time', async () => {
    failRoute('post', '/showings/{id}/reschedule', 'minimum_notice');
    await renderShowing({ status: 'requested', allowedActions: ['reschedule'] });

    await selectSlot('Reschedule');
    await pressButton(/^Move to/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/minimum notice/);
  });

  it.each<[string, Partial<Showing>]>([
    ['Propose another time', { allowedActions: ['reschedule', 'propose'] }],
    ['Propose a time', { ...AS_LISTING_AGENT, allowedActions: ['propose'] }],
  ])('%s sends a proposal', async (buttonName, overrides) => {
    await renderShowing(overrides);

    await selectSlot(buttonName);
    await pressButton('Propose Wed, 3:00 – 3:30 PM');

    expect(await screen.findByText('You proposed another time')).toBeOnTheScreen();
  });

  it('says so when the showing can no longer be moved', async () => {
    const { id } = addShowing({ status: 'cancelled' });
    await renderApp({ url: `/showing/${id}/reschedule` });

    expect(await screen.findByText("This showing can't be moved")).toBeOnTheScreen();
  });
});
