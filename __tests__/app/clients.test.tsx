import { screen, waitFor } from '@testing-library/react-native';

import { failRoute, getRequests, overrideRoute } from '@/__tests__/support/api/router';
import { buildClientLink, clientLinks } from '@/__tests__/support/api/routes/clients';
import { listings } from '@/__tests__/support/api/routes/listings';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { buildListing, buildUser } from '@/__tests__/support/builders';
import {
  fillField,
  goOffline,
  pressButton,
  renderApp,
  selectOption,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import type { InviteStatus, User } from '@/lib/api/schema';

describe('the list', () => {
  beforeEach(() => {
    clientLinks.push(
      buildClientLink({
        name: 'Helen Park',
        kind: 'seller',
        address: '9 Larch Rd',
        inviteStatus: 'expired',
      }),
      buildClientLink({ name: 'Maya Patel', inviteStatus: 'sent' }),
    );
  });

  async function expectOnlySellerListed() {
    await waitFor(() => expect(screen.queryByText('Maya Patel')).toBeNull());
    expect(await screen.findByText('Helen Park')).toBeOnTheScreen();
  }

  it('shows each client with their role and invite status', async () => {
    await renderApp({ url: '/clients' });

    expect(
      await screen.findByLabelText('Helen Park · Seller · 9 Larch Rd · Expired'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Maya Patel · Buyer · Invited')).toBeOnTheScreen();
  });

  it('searches', async () => {
    await renderApp({ url: '/clients' });
    await screen.findByText('Maya Patel');

    await fillField('Search clients', ' helen ');

    await expectOnlySellerListed();
  });

  it('filters by role', async () => {
    await renderApp({ url: '/clients' });
    await screen.findByText('Maya Patel');

    await selectOption('Sellers');

    await expectOnlySellerListed();
  });

  it('says when a search has no match', async () => {
    await renderApp({ url: '/clients' });

    await fillField('Search clients', 'zoe');

    expect(await screen.findByText('No clients match')).toBeOnTheScreen();
  });

  it('updates when a client joins', async () => {
    await renderApp({ url: '/clients' });
    await screen.findByText('Invited');

    clientLinks[1] = buildClientLink({ inviteStatus: 'accepted' });
    await emitLiveEvent({ topic: 'client' });

    expect(await screen.findByText('Joined')).toBeOnTheScreen();
  });

  it('does not show a failed load as an empty list', async () => {
    failRoute('get', '/clients');
    await renderApp({ url: '/clients' });

    expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
  });
});

describe('adding', () => {
  async function submitClient() {
    await fillField('Name', 'Ben Okafor');
    await fillField('Email', 'ben@example.com');
    await pressButton('Add and invite');
  }

  it('adds a buyer to the list', async () => {
    clientLinks.push(buildClientLink());
    await renderApp({ url: '/clients' });
    await pressButton('Add a client');

    await submitClient();

    await waitForPathname('/clients');
    expect(await screen.findByLabelText('Ben Okafor · Buyer · Invited')).toBeOnTheScreen();
  });

  it("adds a seller of one of the agent's listings", async () => {
    listings.push(buildListing({ isListingAgent: true }));
    await renderApp({ url: '/clients/new' });
    await selectOption(/^Seller/);
    await pressButton('Choose a listing');
    await pressButton('64 Standish St');

    await submitClient();

    await screen.findByText('Invite sent to ben@example.com.');
    expect(clientLinks).toMatchObject([{ kind: 'seller', mlsNumber: '73210458' }]);
  });

  it.each(['name', 'email', 'mlsNumber'])(
    'shows a refused %s and keeps the text',
    async (field) => {
      failRoute('post', '/clients', 'invalid_input', { fields: { [field]: 'Check this field.' } });
      await renderApp({ url: '/clients/new?kind=seller' });

      await submitClient();

      expect(await screen.findByText('Check this field.')).toBeOnTheScreen();
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ben Okafor');
    },
  );

  it('clears the error of a field that is edited', async () => {
    const fields = { name: 'Check the name.', email: 'Check the email.' };
    failRoute('post', '/clients', 'invalid_input', { fields });
    await renderApp({ url: '/clients/new' });
    await submitClient();
    await screen.findByText(fields.email);

    await fillField('Email', 'ben.okafor@example.com');

    expect(screen.queryByText(fields.email)).toBeNull();
    expect(screen.getByText(fields.name)).toBeOnTheScreen();
  });

  it('claims no invite for a client who has already joined', async () => {
    overrideRoute('post', '/clients', ({ body }) =>
      buildClientLink({ ...body, inviteStatus: 'accepted' }),
    );
    await renderApp({ url: '/clients/new' });

    await submitClient();

    expect(await screen.findByText('Ben Okafor is already your client.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderApp({ url: '/clients/new' });
    await fillField('Name', 'Ben');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('offers an operator buyers only', async () => {
    await renderApp({ url: '/clients/new?kind=seller', actingAgent: buildUser() });

    await screen.findByRole('heading', { name: 'Add a buyer' });
    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByText('Their home')).toBeNull();
  });
});

describe("a client's actions", () => {
  async function openActions(inviteStatus: InviteStatus, actingAgent?: User) {
    clientLinks.push(buildClientLink({ inviteStatus }));
    await renderApp({ url: '/clients', actingAgent });
    await pressButton(/^Maya Patel/);
    await screen.findByText('maya@example.com');
  }

  it.each(['sent', 'expired', 'revoked'] as const)(
    'replaces an invite that is %s',
    async (status) => {
      await openActions(status);

      await pressButton('Send a new invite');

      expect(await screen.findByText('Invite sent to maya@example.com.')).toBeOnTheScreen();
    },
  );

  it('revokes an invite after asking', async () => {
    await openActions('sent');
    await pressButton('Revoke invite');
    await screen.findByText('Revoke the invite?');

    await pressButton('Revoke invite');

    expect(await screen.findByLabelText('Maya Patel · Buyer · Revoked')).toBeOnTheScreen();
  });

  it('removes a client after asking', async () => {
    await openActions('accepted');
    await pressButton('Remove client');
    await screen.findByText('Remove Maya Patel?');

    await pressButton('Remove client');

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  });

  it('keeps the client on "Not now"', async () => {
    await openActions('accepted');
    await pressButton('Remove client');

    await pressButton('Not now');

    await screen.findByText('maya@example.com');
    expect(getRequests('delete', '/clients/{id}')).toEqual([]);
  });

  it('has no invite actions for a client who joined', async () => {
    await openActions('accepted');

    expect(screen.queryByRole('button', { name: /invite/ })).toBeNull();
  });

  it('are not offered to an operator', async () => {
    await openActions('sent', buildUser());

    expect(screen.queryByRole('button', { name: /invite|Remove/ })).toBeNull();
  });

  it('are disabled offline', async () => {
    await openActions('sent');

    await goOffline();

    expect(screen.getAllByRole('button', { name: /invite|Remove/, disabled: true })).toHaveLength(
      3,
    );
  });
});
