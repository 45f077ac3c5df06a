import { screen } from '@testing-library/react-native';

import { failRoute, hangRoute } from '@/__tests__/support/api/router';
import { blocks, buildBlock } from '@/__tests__/support/api/routes/blocks';
import { buildClientLink, clientLinks } from '@/__tests__/support/api/routes/clients';
import { buildContact, contacts } from '@/__tests__/support/api/routes/contacts';
import {
  buildListingSettings,
  listingSettings,
} from '@/__tests__/support/api/routes/listingSettings';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { MANAGE_URL, renderManage } from '@/__tests__/support/manage';
import { goOffline, pressButton, renderApp, waitForPathname } from '@/__tests__/support/renderApp';

describe('states', () => {
  it('names the listing in the title', async () => {
    await renderManage();

    expect(await screen.findByRole('heading', { name: 'Manage 64 Standish St' })).toBeOnTheScreen();
  });

  it('shows a placeholder while the settings load', async () => {
    hangRoute('get', '/listings/{mls}/settings');
    await renderManage();

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    const restoreRoute = failRoute('get', '/listings/{mls}/settings');
    await renderManage();
    await screen.findByText("That didn't load");
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByRole('radio', { name: 'I approve' })).toBeChecked();
  });

  it('reports an unknown listing', async () => {
    await renderApp({ url: MANAGE_URL });

    expect(await screen.findByText('Listing not found')).toBeOnTheScreen();
  });

  it('removes the settings from the screen when access ends', async () => {
    await renderManage();
    await screen.findByText('Showing hours');
    failRoute('get', '/listings/{mls}/settings', 'forbidden');

    await emitLiveEvent({ topic: 'listing', id: '73210458' });

    expect(await screen.findByText("You don't manage this listing")).toBeOnTheScreen();
    expect(screen.queryByText('Showing hours')).not.toBeOnTheScreen();
  });

  it("shows a co-manager's change live", async () => {
    await renderManage();
    await screen.findByText('Showing hours');
    listingSettings[0] = buildListingSettings({ maxConcurrent: 3 });

    await emitLiveEvent({ topic: 'listing', id: '73210458' });

    expect(await screen.findByRole('button', { name: 'Showings at once, 3' })).toBeOnTheScreen();
  });

  it('disables changes while offline', async () => {
    await renderManage();
    await screen.findByText('Showing hours');

    await goOffline();

    expect(screen.getByRole('radio', { name: 'Confirm automatically' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^Showing hours/ })).not.toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Pause showings' })).toBeDisabled();
  });
});

describe('summaries', () => {
  it('counts the blocked times', async () => {
    blocks.push(buildBlock(), buildBlock({ repeatsWeekly: true }));
    await renderManage();

    expect(await screen.findByRole('button', { name: 'Blocked times, 2 upcoming' })).toBeEnabled();
  });

  it('names a contact who could not be reached', async () => {
    contacts.push(buildContact({ isUnreachable: true }));
    await renderManage();

    expect(await screen.findByText("We couldn't reach Helen Brooks.")).toBeOnTheScreen();
  });
});

describe('links', () => {
  it.each([
    ['Showings', 'showings'],
    ['Activity', 'activity'],
    ['Feedback', 'feedback'],
    ['Book a showing', 'request'],
  ])('opens %s', async (label, subroute) => {
    await renderManage({}, { routes: { [`(agent)/listing/[mls]/${subroute}`]: () => null } });

    await pressButton(label);

    await waitForPathname(`/listing/73210458/${subroute}`);
  });

  it("lists the listing's sellers", async () => {
    clientLinks.push(
      buildClientLink({ kind: 'seller', mlsNumber: '73210458', name: 'Victor Hale' }),
    );
    await renderManage();

    await pressButton('Sellers, 1');

    expect(await screen.findByText('Victor Hale')).toBeOnTheScreen();
  });

  it('does not offer booking while showings are paused', async () => {
    await renderManage({ paused: true });
    await screen.findByText('Manage 64 Standish St');
    await screen.findByText('Showings are paused');

    expect(screen.queryByRole('button', { name: 'Book a showing' })).not.toBeOnTheScreen();
  });
});
