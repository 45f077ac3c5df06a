import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { failRoute, getRequests, hangRoute } from '@/__tests__/support/api/router';
import { buildCall, callQueue } from '@/__tests__/support/api/routes/operator';
import { buildUser } from '@/__tests__/support/builders';
import {
  fillField,
  goOffline,
  pressButton,
  renderApp,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import type { CallQueueItem } from '@/lib/api/schema';

const DECISION_PATH = '/operator/confirmations/{id}/decision';
const RECORD_ANSWER = 'Record answer from Olivia Park';
const UNDELIVERED_NOTICE = {
  reason: 'unreachable',
  noticeBody: 'A showing is confirmed.',
} as const;

async function renderQueue(overrides: Partial<CallQueueItem> = {}) {
  const call = buildCall(overrides);
  callQueue.push(call);
  await renderApp({ url: '/operator', user: buildUser({ role: 'operator', name: 'Sam Rivera' }) });
  return call;
}

async function selectAnswer(name: string) {
  await pressButton(RECORD_ANSWER);
  await pressButton(name);
}

function waitForEmptyQueue() {
  return screen.findByText('No calls to make');
}

describe('list', () => {
  it.each<[Partial<CallQueueItem>, string]>([
    [{}, 'Occupant · (617) 555-0123'],
    [{ party: 'listingAgent', contactKind: undefined }, 'Listing agent · (617) 555-0123'],
    [{ phone: undefined }, 'Occupant · No phone on file'],
    [UNDELIVERED_NOTICE, 'A showing is confirmed.'],
  ])('the call %j shows "%s"', async (overrides, expectedText) => {
    await renderQueue(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('dials the person', async () => {
    await renderQueue();

    await pressButton('Call Olivia Park');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+16175550123');
  });

  it('shows a placeholder while loading', async () => {
    hangRoute('get', '/operator/queue');
    await renderQueue();

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    failRoute('get', '/operator/queue');
    await renderQueue();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('cannot record offline', async () => {
    await renderQueue();
    const button = await screen.findByRole('button', { name: RECORD_ANSWER });

    await goOffline();

    expect(button).toBeDisabled();
  });
});

describe('recording an answer', () => {
  it('a yes is refused before the call back', async () => {
    await renderQueue();

    await selectAnswer('Yes, that time works');

    expect(await screen.findByRole('button', { name: 'Record yes' })).toBeDisabled();
  });

  it('a yes is recorded for the displayed time', async () => {
    const { start } = await renderQueue();

    await selectAnswer('Yes, that time works');
    await userEvent.press(await screen.findByRole('checkbox'));
    await pressButton('Record yes');
    await waitForEmptyQueue();

    expect(getRequests('post', DECISION_PATH)[0]?.body).toEqual({
      decision: 'yes',
      expectedStart: start,
    });
  });

  it('a no is recorded with its reason', async () => {
    await renderQueue();

    await selectAnswer('No, decline it');
    await fillField(/^Reason/, 'Guests are staying');
    await pressButton('Record no');
    await waitForEmptyQueue();

    expect(getRequests('post', DECISION_PATH)[0]?.body).toMatchObject({
      decision: 'no',
      reason: 'Guests are staying',
    });
  });

  it('a failure keeps the typed reason', async () => {
    failRoute('post', DECISION_PATH);
    await renderQueue();

    await selectAnswer('No, decline it');
    await fillField(/^Reason/, 'Guests are staying');
    await pressButton('Record no');
    await screen.findByText(/Something went wrong/);

    expect(screen.getByLabelText(/^Reason/)).toHaveDisplayValue('Guests are staying');
  });

  it('a conflict is explained above the current queue', async () => {
    failRoute('post', DECISION_PATH, 'invalid_status', { message: 'This showing was cancelled.' });
    await renderQueue();
    await selectAnswer('No, decline it');
    callQueue.length = 0;

    await pressButton('Record no');

    expect(await screen.findByText('This showing was cancelled.')).toBeOnTheScreen();
    await waitForEmptyQueue();
  });

  it('"Another time" opens the showing for its listing agent', async () => {
    const { showingId } = await renderQueue();

    await selectAnswer('Another time');
    await waitForPathname(`/showing/${showingId}`);

    expect(screen.getByText('Acting for Marcus Chen')).toBeOnTheScreen();
  });
});

describe('recording a call', () => {
  it('removes a contact who owes no answer', async () => {
    await renderQueue({ ...UNDELIVERED_NOTICE, confirmationId: undefined });

    await pressButton('Record call to Olivia Park');
    await pressButton('Yes, I told them');

    expect(await waitForEmptyQueue()).toBeOnTheScreen();
  });

  it('records no decision for a contact who has not decided', async () => {
    await renderQueue(UNDELIVERED_NOTICE);

    await selectAnswer("They haven't decided");
    await pressButton('Yes, I told them');
    await screen.findByText('Call recorded');

    expect(getRequests('post', DECISION_PATH)).toEqual([]);
  });
});
