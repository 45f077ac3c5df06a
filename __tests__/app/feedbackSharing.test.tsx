import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { failRoute, hangRoute } from '@/__tests__/support/api/router';
import { buildFeedback, feedbackItems } from '@/__tests__/support/api/routes/feedback';
import { listings } from '@/__tests__/support/api/routes/listings';
import { showings } from '@/__tests__/support/api/routes/showings';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { buildListing, buildShowing, buildUser } from '@/__tests__/support/builders';
import { goOffline, pressButton, renderApp, waitForPathname } from '@/__tests__/support/renderApp';
import type { Feedback } from '@/lib/api/schema';

const url = '/listing/73210458/feedback';

beforeEach(() => {
  listings.push(buildListing({ isListingAgent: true }));
});

function addFeedback(overrides?: Partial<Feedback>) {
  const feedback = buildFeedback(overrides);
  feedbackItems.push(feedback);
  return feedback;
}

function findSharingSwitch() {
  return screen.findByRole('switch', { name: 'Share with seller' });
}

it('lists the author, time, ratings and comments of each item', async () => {
  addFeedback();
  await renderApp({ url });

  expect(await screen.findByText('Yesterday, 4:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Tom Becker')).toBeOnTheScreen();
  expect(screen.getByLabelText('Condition: 5 of 5')).toBeOnTheScreen();
  expect(screen.getByText('“Loved the kitchen.”')).toBeOnTheScreen();
});

it.each([true, false])('sets shared to %s', async (shared) => {
  const feedback = addFeedback({ shared: !shared });
  await renderApp({ url });

  await userEvent.press(await findSharingSwitch());

  await waitFor(() => expect(feedback.shared).toBe(shared));
});

it('moves the switch before the server answers', async () => {
  addFeedback();
  hangRoute('patch', '/feedback/{id}');
  await renderApp({ url });

  await userEvent.press(await findSharingSwitch());

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

it('moves the switch back when sharing fails', async () => {
  addFeedback();
  failRoute('patch', '/feedback/{id}');
  await renderApp({ url });

  await userEvent.press(await findSharingSwitch());

  await screen.findByText('Something went wrong on our side. Try again.');
  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

it("shares from a showing's feedback screen", async () => {
  const showing = buildShowing({
    status: 'completed',
    isShowingAgent: false,
    isListingAgent: true,
    allowedActions: ['viewFeedback'],
  });
  showings.push(showing);
  const feedback = addFeedback({ showingId: showing.id });
  await renderApp({ url: `/showing/${showing.id}/feedback` });

  await userEvent.press(await findSharingSwitch());

  await waitFor(() => expect(feedback.shared).toBe(true));
});

it('disables the switch offline', async () => {
  addFeedback();
  await renderApp({ url });
  await findSharingSwitch();

  await goOffline();

  expect(await findSharingSwitch()).toBeDisabled();
});

it('disables the switch for an operator', async () => {
  addFeedback();
  await renderApp({ url, actingAgent: buildUser() });

  expect(await findSharingSwitch()).toBeDisabled();
});

it("opens an item's showing", async () => {
  const { showingId } = addFeedback();
  await renderApp({ url });

  await pressButton(/Tom Becker/);

  await waitForPathname(`/showing/${showingId}`);
});

it('shows new feedback as it arrives', async () => {
  await renderApp({ url });
  await screen.findByText('No feedback yet');

  await emitLiveEvent({ topic: 'feedback', id: addFeedback().showingId });

  expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
});

it("leads from the empty list to the listing's showings", async () => {
  await renderApp({ url });

  await pressButton('See showings');

  await waitForPathname('/listing/73210458/showings');
});
