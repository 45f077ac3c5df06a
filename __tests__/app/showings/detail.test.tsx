import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { failRoute, hangRoute } from '@/__tests__/support/api/router';
import { accounts } from '@/__tests__/support/api/routes/auth';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { buildListingReference, buildUser } from '@/__tests__/support/builders';
import { fillField, pressButton, renderApp, waitForPathname } from '@/__tests__/support/renderApp';
import { addShowing, AS_LISTING_AGENT, renderShowing } from '@/__tests__/support/showings';
import type { Showing } from '@/lib/api/schema';

const AT = '2027-06-14T20:12:00Z';

describe('content', () => {
  it('counts down to a start that is near', async () => {
    await renderShowing({ start: '2027-06-15T13:19:00Z' });

    expect(screen.getByText('9:19 – 9:49 AM')).toBeOnTheScreen();
    expect(screen.getByText(/^Today · starts in \d+ min$/)).toBeOnTheScreen();
  });

  it('names the buyer', async () => {
    await renderShowing({ buyerName: 'Dana Ortiz' });

    expect(screen.getByText('Dana Ortiz')).toBeOnTheScreen();
  });

  it('names the operator in the history', async () => {
    await renderShowing({
      history: [{ kind: 'requested', at: AT, isOwn: true, operatorName: 'Sam Lee' }],
    });

    expect(screen.getByText('Requested by you')).toBeOnTheScreen();
    expect(screen.getByText('By phone with Sam Lee at the call center')).toBeOnTheScreen();
  });

  it('says whose answer is outstanding', async () => {
    await renderShowing({
      status: 'requested',
      confirmations: [
        { id: '1', party: 'listingAgent', decision: 'yes' },
        { id: '2', party: 'contact', contactKind: 'occupant', decision: 'pending' },
      ],
    });

    expect(screen.getByText(/^Waiting/)).toHaveTextContent('Waiting for the occupant');
  });

  it('waits for nobody once the showing is cancelled', async () => {
    await renderShowing({
      status: 'cancelled',
      confirmations: [{ id: '1', party: 'listingAgent', decision: 'pending' }],
    });

    expect(screen.queryByText(/^Waiting/)).toBeNull();
  });

  it('names the contacts that could not be reached', async () => {
    await renderShowing({ ...AS_LISTING_AGENT, unreachableContactNames: ['Walter Doyle'] });

    expect(screen.getByText("We couldn't reach Walter Doyle")).toBeOnTheScreen();
  });

  it('tells the listing agent about a delay', async () => {
    await renderShowing({ ...AS_LISTING_AGENT, delayMin: 15 });

    expect(screen.getByText('Priya Nair is running 15 min late.')).toBeOnTheScreen();
  });

  it('offers no action that the server does not allow', async () => {
    await renderShowing({ allowedActions: [] });

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Back',
      'View listing, 64 Standish St',
      'Directions',
      'Call agent',
      'Call Marcus Chen',
      'Call Priya Nair',
    ]);
  });

  it('updates on a live event', async () => {
    const showing = await renderShowing({ status: 'requested' });

    showing.status = 'confirmed';
    await emitLiveEvent({ topic: 'showing', id: showing.id });

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it.each([
    { name: 'Call agent', expectedUrl: 'tel:+16175550177' },
    { name: 'Call Priya Nair', expectedUrl: 'tel:+16175550142' },
    { name: 'Directions', expectedUrl: '64%20Standish%20St' },
  ])('$name opens $expectedUrl', async ({ name, expectedUrl }) => {
    await renderShowing();

    await pressButton(name);

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedUrl));
  });

  it.each<[string, string, Partial<Showing>]>([
    ['Messages', '/showing/1/messages', { allowedActions: ['message'] }],
    ['Give feedback', '/showing/1/feedback', { allowedActions: ['giveFeedback'] }],
    ['View feedback', '/showing/1/feedback', { allowedActions: ['viewFeedback'] }],
    ['View tour', '/tour/2', { tourId: '2' }],
    ['View listing, 64 Standish St', '/listing/73210458', {}],
    ['Update the tour', '/tour/2', { status: 'declined', tourId: '2' }],
    ['Request another time', '/listing/73210458/request', { status: 'declined' }],
    [
      'Find another listing',
      '/listings',
      { status: 'cancelled', listing: buildListingReference({ status: 'sold' }) },
    ],
  ])('%s opens %s', async (name, expectedPathname, overrides) => {
    await renderShowing({ id: '1', ...overrides });

    await pressButton(name);

    await waitForPathname(expectedPathname);
  });
});

describe('states', () => {
  it('shows a placeholder while loading', async () => {
    hangRoute('get', '/showings/{id}');
    await renderApp({ url: '/showing/1' });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    failRoute('get', '/showings/{id}');
    await renderApp({ url: '/showing/1' });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('says that an unknown showing was not found', async () => {
    await renderApp({ url: '/showing/1' });

    expect(await screen.findByText('Showing not found')).toBeOnTheScreen();
  });
});

describe('deep link', () => {
  it('leads back to Showings after a cold start', async () => {
    await renderShowing();

    await pressButton('Back');

    await waitForPathname('/showings');
  });

  it('opens after signing in', async () => {
    const { id } = addShowing();
    const user = buildUser();
    accounts.push({ user, password: 'correct horse battery' });
    await renderApp({ user: null, url: `/showing/${id}` });

    await fillField('Email', user.email);
    await fillField('Password', 'correct horse battery');
    await pressButton('Sign in');

    expect(await screen.findByText('10:00 – 10:30 AM')).toBeOnTheScreen();
  });
});
