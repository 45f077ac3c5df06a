import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ErrorResponse } from '@/__tests__/support/api/errors';
import { failRoute, getRequests, hangRoute, overrideRoute } from '@/__tests__/support/api/router';
import { accounts } from '@/__tests__/support/api/routes/auth';
import { buildFeedback, feedbackItems } from '@/__tests__/support/api/routes/feedback';
import { revokeSessions } from '@/__tests__/support/api/sessions';
import { buildShowing, buildUser } from '@/__tests__/support/builders';
import {
  dumpAsyncStorage,
  fillField,
  goOffline,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  shortenRequestTimeout,
  waitForPathname,
  waitUntilStored,
} from '@/__tests__/support/renderApp';
import { addShowing } from '@/__tests__/support/showings';
import type { Showing, User } from '@/lib/api/schema';

const COMMENTS = 'The third bedroom felt small.';

const agent = buildUser();

function addCompletedShowing(overrides: Partial<Showing> = {}) {
  return addShowing({
    start: '2027-06-14T20:00:00Z',
    status: 'completed',
    allowedActions: ['giveFeedback'],
    ...overrides,
  });
}

function getFormUrl({ id }: Showing) {
  return `/showing/${id}/feedback`;
}

async function openForm(showing = addCompletedShowing()) {
  await renderApp({ user: agent, url: getFormUrl(showing) });
  await screen.findByText('Yesterday, 4:00 PM');
  return showing;
}

async function selectAllRatings() {
  await selectOption('Interest: 4 of 5');
  await selectOption('Price: 3 of 5');
  await selectOption('Condition: 5 of 5');
}

async function fillForm(comments = COMMENTS) {
  await selectAllRatings();
  await fillField('Comments', comments);
}

async function expectDraftShown() {
  expect(await screen.findByDisplayValue(COMMENTS)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Interest: 4 of 5' })).toBeChecked();
}

describe('sending', () => {
  it('takes 5 taps from the Showings tab', async () => {
    const showing = addCompletedShowing();
    await renderApp({ url: '/showings' });

    await pressButton(/Give feedback on 64 Standish St/);
    await selectAllRatings();
    await pressButton('Send feedback');

    await waitForPathname(`/showing/${showing.id}`);
  });

  it('returns to the Showing detail that opened the form', async () => {
    const showing = addCompletedShowing();
    await renderApp({ url: `/showing/${showing.id}` });
    await pressButton('Give feedback');
    await selectAllRatings();
    await pressButton('Send feedback');
    await screen.findByRole('button', { name: 'View feedback' });

    await pressButton('Back');

    await waitForPathname('/showings');
  });

  it('sends the ratings and comments', async () => {
    const showing = await openForm();
    await fillForm();
    await pressButton('Send feedback');

    await screen.findByText('Feedback sent. Thank you.');
    expect(getRequests('post', '/feedback').map(({ body }) => body)).toEqual([
      { showingId: showing.id, interest: 4, price: 3, condition: 5, comments: COMMENTS },
    ]);
  });

  it('flags each missing rating and sends nothing', async () => {
    await openForm();
    await selectOption('Price: 3 of 5');
    await pressButton('Send feedback');

    expect(await screen.findAllByText('Choose a rating from 1 to 5.')).toHaveLength(2);
    expect(getRequests('post', '/feedback')).toEqual([]);
  });

  it('counts 1,000 emoji as 1,000 characters', async () => {
    await openForm();
    await fillField('Comments', '🏡'.repeat(1000));

    expect(await screen.findByText('1,000 / 1,000')).toBeOnTheScreen();
  });

  it('offers a retry after a timeout', async () => {
    const showing = await openForm();
    await fillForm();
    hangRoute('post', '/feedback');
    const restoreTimeout = shortenRequestTimeout();
    await pressButton('Send feedback');
    await screen.findByText('Keyhour is taking too long to answer. Try again.');
    restoreTimeout();
    overrideRoute('post', '/feedback', ({ body }) => buildFeedback(body));

    await pressButton('Try again');

    await waitForPathname(`/showing/${showing.id}`);
  });

  it('is disabled offline, where the banner says that the draft is saved', async () => {
    await openForm();
    await goOffline();

    expect(await screen.findByText(/Your draft is saved on this phone\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send feedback' })).toBeDisabled();
  });
});

describe('the draft', () => {
  async function expireSessionAndSignIn(user: User) {
    accounts.push({ user, password: 'correct horse battery' });
    revokeSessions();
    await pressButton('Send feedback');
    await fillField('Email', user.email);
    await fillField('Password', 'correct horse battery');
    await pressButton('Sign in');
    await waitForPathname('/showings');
  }

  it('is saved offline and survives a restart', async () => {
    const showing = await openForm();
    await waitUntilStored(showing.id);
    await goOffline();
    await fillForm();

    await restartApp({ url: getFormUrl(showing) });

    await expectDraftShown();
  });

  it('is kept when the server refuses a field', async () => {
    const message = 'Use at most 1,000 characters.';
    failRoute('post', '/feedback', 'invalid_input', { fields: { comments: message } });
    await openForm();
    await fillForm();
    await pressButton('Send feedback');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    await expectDraftShown();
  });

  it('is restored when the same agent signs in after a 401', async () => {
    const showing = await openForm();
    await fillForm();
    await expireSessionAndSignIn(agent);

    act(() => router.navigate(getFormUrl(showing)));

    await expectDraftShown();
  });

  it('is not shown to another account', async () => {
    const showing = await openForm();
    await fillForm();
    await expireSessionAndSignIn(buildUser({ email: 'tom@example.com' }));

    act(() => router.navigate(getFormUrl(showing)));

    expect(await screen.findByLabelText('Comments')).toHaveDisplayValue('');
  });

  it('is not shown for another showing', async () => {
    await openForm();
    await fillForm();
    await pressButton('Back');

    act(() => router.navigate(getFormUrl(addCompletedShowing())));

    expect(await screen.findByLabelText('Comments')).toHaveDisplayValue('');
  });

  it('is deleted once the feedback is sent', async () => {
    await openForm();
    await fillForm();
    await waitUntilStored(COMMENTS);
    await pressButton('Send feedback');

    await waitFor(async () =>
      expect(await dumpAsyncStorage()).toContain('feedbackDrafts\n{"state":{}'),
    );
  });
});

describe('once submitted', () => {
  it('is read-only', async () => {
    const showing = addCompletedShowing({ allowedActions: ['viewFeedback'] });
    feedbackItems.push(buildFeedback({ showingId: showing.id, price: 2, comments: COMMENTS }));
    await openForm(showing);

    expect(await screen.findByText(COMMENTS)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price: 2 of 5')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByLabelText('Comments')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Send feedback' })).toBeNull();
  });

  it('has no sharing switch for the showing agent', async () => {
    const showing = addCompletedShowing({ allowedActions: ['viewFeedback'] });
    feedbackItems.push(buildFeedback({ showingId: showing.id }));
    await openForm(showing);

    await screen.findByText('Feedback sent');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('shows the feedback that another phone sent first', async () => {
    const showing = await openForm();
    await fillForm();
    overrideRoute('post', '/feedback', () => {
      showing.allowedActions = ['viewFeedback'];
      feedbackItems.push(buildFeedback({ showingId: showing.id, comments: 'Sent first.' }));
      throw new ErrorResponse('invalid_status', { message: 'This showing already has feedback.' });
    });

    await pressButton('Send feedback');

    expect(await screen.findByText('Sent first.')).toBeOnTheScreen();
    expect(screen.getByText('This showing already has feedback.')).toBeOnTheScreen();
  });
});

describe('without a form', () => {
  it.each<[Partial<Showing>, string]>([
    [{ status: 'confirmed' }, 'Feedback opens when the showing ends.'],
    [{ status: 'cancelled' }, "This showing didn't take place."],
    [{ isNoShow: true }, "This showing didn't take place."],
    [
      { isShowingAgent: false, isListingAgent: true },
      "We've asked Priya Nair, and will tell you when it arrives.",
    ],
  ])('explains a showing with %j', async (overrides, expectedMessage) => {
    await openForm(addCompletedShowing({ ...overrides, allowedActions: [] }));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('leads to Showing detail', async () => {
    const showing = await openForm(
      addCompletedShowing({ status: 'cancelled', allowedActions: [] }),
    );
    await pressButton('View showing');

    await waitForPathname(`/showing/${showing.id}`);
  });

  it('reports an unknown showing', async () => {
    await renderApp({ url: getFormUrl(buildShowing()) });

    expect(await screen.findByText('Showing not found')).toBeOnTheScreen();
  });
});
