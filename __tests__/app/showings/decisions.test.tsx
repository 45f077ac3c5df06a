import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ErrorResponse } from '@/__tests__/support/api/errors';
import { getRequests, overrideRoute } from '@/__tests__/support/api/router';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { buildUser } from '@/__tests__/support/builders';
import {
  fillField,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '@/__tests__/support/renderApp';
import {
  INCOMING_PROPOSAL,
  INCOMING_REQUEST,
  PROPOSAL,
  renderShowing,
} from '@/__tests__/support/showings';
import type { Showing } from '@/lib/api/schema';

const CALLBACK_CHECKBOX = 'I called this number and they said yes';

describe('a request', () => {
  it('is approved in one tap', async () => {
    await renderShowing(INCOMING_REQUEST);

    await pressButton('Approve');

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  it('is declined with a typed reason', async () => {
    await renderShowing(INCOMING_REQUEST);

    await pressButton('Decline');
    await fillField('Reason (optional)', 'The baby naps then. ');
    await pressButton('Decline request');

    expect(await screen.findByText('“The baby naps then.”')).toBeOnTheScreen();
  });

  it('is declined with a suggested reason', async () => {
    await renderShowing(INCOMING_REQUEST);

    await pressButton('Decline');
    await selectOption('Need more notice');
    await pressButton('Decline request');

    expect(await screen.findByText('“Need more notice”')).toBeOnTheScreen();
  });

  it('is declined for the start that the sheet displays, even if it has since moved', async () => {
    const showing = await renderShowing(INCOMING_REQUEST);
    const expectedStart = showing.start;
    await pressButton('Decline');
    Object.assign(showing, { start: PROPOSAL.start, end: PROPOSAL.end });
    await emitLiveEvent({ topic: 'showing', id: showing.id });
    await screen.findByText('3:00 – 3:30 PM', { includeHiddenElements: true });

    await pressButton('Decline request');

    await waitFor(() =>
      expect(getRequests('post', '/showings/{id}/decision')).toMatchObject([
        { body: { expectedStart } },
      ]),
    );
  });

  it('explains a conflict and shows the current state', async () => {
    const showing = await renderShowing(INCOMING_REQUEST);
    overrideRoute('post', '/showings/{id}/decision', () => {
      Object.assign(showing, { status: 'cancelled', allowedActions: [] });
      throw new ErrorResponse('invalid_status', { message: 'Priya cancelled this a moment ago.' });
    });

    await pressButton('Approve');

    expect(await screen.findByText('Priya cancelled this a moment ago.')).toBeOnTheScreen();
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('a proposal', () => {
  it.each<[string, string, Partial<Showing>]>([
    ['Accept new time', 'yes', INCOMING_PROPOSAL],
    ['Decline new time', 'no', INCOMING_PROPOSAL],
    [
      'Withdraw proposal',
      'no',
      { proposal: { ...PROPOSAL, isOwn: true }, allowedActions: ['withdrawProposal'] },
    ],
  ])('%s sends %s for the proposed start', async (name, decision, overrides) => {
    await renderShowing(overrides);

    await pressButton(name);

    await waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());
    expect(getRequests('post', '/showings/{id}/proposal/decision')).toMatchObject([
      { body: { decision, expectedStart: PROPOSAL.start } },
    ]);
  });
});

describe('an operator', () => {
  const actingAgent = buildUser({ name: 'Dana Ortiz', phone: '+16175550111' });

  it.each([
    ['Approve', INCOMING_REQUEST],
    ['Accept new time', INCOMING_PROPOSAL],
  ])('cannot record %s before the call back', async (name, overrides) => {
    await renderShowing(overrides, { actingAgent });

    await pressButton(name);

    expect(screen.getByRole('button', { name: 'Record yes' })).toBeDisabled();
  });

  it("dials the agent's number on file", async () => {
    await renderShowing(INCOMING_REQUEST, { actingAgent });

    await pressButton('Approve');
    await pressButton('Call (617) 555-0111');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+16175550111');
  });

  it('records a yes after the call back', async () => {
    await renderShowing(INCOMING_REQUEST, { actingAgent });

    await pressButton('Approve');
    await toggleCheckbox(CALLBACK_CHECKBOX);
    await pressButton('Record yes');

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  it('cannot record a yes for an agent without a number on file', async () => {
    await renderShowing(INCOMING_REQUEST, { actingAgent: buildUser({ phone: undefined }) });

    await pressButton('Approve');

    expect(screen.getByText(/has no phone number on file/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record yes' })).toBeNull();
  });
});
