import { screen, userEvent, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { failRoute, hangRoute } from '@/__tests__/support/api/router';
import { buildFeedback } from '@/__tests__/support/api/routes/feedback';
import {
  buildAnonymousShowing,
  buildBuyerView,
  buildSellerView,
  buyerViews,
  sellerViews,
} from '@/__tests__/support/api/routes/portal';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { sessions } from '@/__tests__/support/api/sessions';
import { buildAgent, buildListingReference, buildUser } from '@/__tests__/support/builders';
import { setCurrentTime } from '@/__tests__/support/clock';
import {
  goOffline,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  waitForPathname,
  waitUntilStored,
} from '@/__tests__/support/renderApp';
import type { BuyerShowing, BuyerTour, User } from '@/lib/api/schema';

const otherListing = buildListingReference({ mlsNumber: '73210311', address: '42 Lakeview Ave' });

let user: User;

beforeEach(() => {
  user = buildUser({ role: 'client', email: 'jordan@example.com', hasPortal: true });
});

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('a seller', () => {
  it('sees their home with its shared feedback', async () => {
    const averageRatings = { interest: 4, price: 3, condition: 5 };
    sellerViews.push(buildSellerView({ averageRatings, feedback: [buildFeedback()] }));
    await renderApp({ user });

    expect(await findHeading('64 Standish St')).toBeOnTheScreen();
    expect(screen.getByText('Your home · 19 days listed')).toBeOnTheScreen();
    expect(screen.getByText('“Loved the kitchen.”')).toBeOnTheScreen();
    expect(screen.getByText("Buyer's agent · Yesterday")).toBeOnTheScreen();
  });

  it('calls their agent', async () => {
    sellerViews.push(buildSellerView());
    await renderApp({ user });

    await pressButton('Call Marcus Chen');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+16175550177');
  });

  it('sees a new request without refreshing', async () => {
    const view = buildSellerView();
    sellerViews.push(view);
    await renderApp({ user });
    await screen.findByText(/^Nothing is booked/);

    view.activity.upcomingShowings.push(buildAnonymousShowing());
    await emitLiveEvent({ topic: 'portal' });

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
  });

  it('sees the saved view after a restart offline', async () => {
    sellerViews.push(buildSellerView());
    await renderApp({ user });
    await waitUntilStored('64 Standish St');
    await goOffline();

    await restartApp();

    expect(await findHeading('64 Standish St')).toBeOnTheScreen();
  });

  it('is told when a refresh fails', async () => {
    sellerViews.push(buildSellerView());
    await renderApp({ user });
    await findHeading('64 Standish St');

    failRoute('get', '/portal');
    await emitLiveEvent({ topic: 'portal' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  });
});

describe('a buyer', () => {
  const showing: BuyerShowing = {
    id: 'showing-1',
    listing: buildListingReference(),
    start: '2027-06-16T14:00:00Z',
    end: '2027-06-16T14:30:00Z',
    status: 'confirmed',
  };
  const tour: BuyerTour = {
    id: 'tour-1',
    date: '2027-06-16',
    timeZone: 'America/New_York',
    stops: [
      showing,
      { listing: otherListing, start: '2027-06-16T14:40:00Z', end: '2027-06-16T15:10:00Z' },
    ],
  };

  it('sees the next tour with its map and times', async () => {
    buyerViews.push(buildBuyerView({ tours: [tour] }));
    await renderApp({ user });

    expect(await screen.findByTestId('map-route')).toBeOnTheScreen();
    expect(screen.getByText('2 homes · 10:00 – 11:10 AM')).toBeOnTheScreen();
    expect(screen.getByText('10:40 – 11:10 AM')).toBeOnTheScreen();
  });

  it('sees a stop that is not requested as planned', async () => {
    buyerViews.push(buildBuyerView({ tours: [tour] }));
    await renderApp({ user, url: '/portal/tour/tour-1' });

    expect(await screen.findByRole('button', { name: /42 Lakeview Ave/ })).toHaveTextContent(
      /Planned/,
    );
  });

  it("does not repeat the next tour's stops as showings", async () => {
    const laterShowing = {
      ...showing,
      id: 'showing-2',
      start: '2027-06-18T14:00:00Z',
      end: '2027-06-18T14:30:00Z',
    };
    buyerViews.push(buildBuyerView({ showings: [showing, laterShowing], tours: [tour] }));
    await renderApp({ user });

    expect(await screen.findByText('Fri, Jun 18, 10:00 – 10:30 AM')).toBeOnTheScreen();
    expect(screen.queryByText('Tomorrow, 10:00 – 10:30 AM')).toBeNull();
  });

  it('opens a tour', async () => {
    buyerViews.push(buildBuyerView({ tours: [tour] }));
    await renderApp({ user });

    await pressButton(/^Tour · Tomorrow/);

    await waitForPathname('/portal/tour/tour-1');
  });

  it('is told when a tour no longer exists', async () => {
    buyerViews.push(buildBuyerView());
    await renderApp({ user, url: '/portal/tour/tour-1' });

    expect(await screen.findByText('Tour not found')).toBeOnTheScreen();
  });

  it.each([
    ['showing', { showings: [showing] }],
    ['tour stop', { tours: [tour] }],
  ])('gets directions to a %s', async (_, schedule) => {
    buyerViews.push(buildBuyerView(schedule));
    await renderApp({ user });

    await userEvent.press(await screen.findByText('64 Standish St'));
    await pressButton('Directions');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('64%20Standish%20St'));
  });

  it('finds tours and showings under Past once they end', async () => {
    setCurrentTime('2027-06-16T15:10:00Z');
    buyerViews.push(buildBuyerView({ showings: [showing], tours: [tour] }));
    await renderApp({ user });

    expect(await findHeading('Past tours')).toBeOnTheScreen();
    expect(await findHeading('Past showings')).toBeOnTheScreen();
  });

  it('is told what to expect before anything is booked', async () => {
    buyerViews.push(buildBuyerView());
    await renderApp({ user });

    expect(await screen.findByText(/as soon as Marcus Chen requests them/)).toBeOnTheScreen();
  });
});

describe('the switcher', () => {
  it('is hidden for a client with one link', async () => {
    sellerViews.push(buildSellerView());
    await renderApp({ user });

    await findHeading('64 Standish St');
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it.each([
    ['42 Lakeview Ave', '42 Lakeview Ave'],
    ['Home search', 'Your home search'],
  ])('opens "%s"', async (label, expectedHeading) => {
    sellerViews.push(buildSellerView(), buildSellerView({ listing: otherListing }));
    buyerViews.push(buildBuyerView());
    await renderApp({ user });

    await selectOption(label);

    expect(await findHeading(expectedHeading)).toBeOnTheScreen();
  });

  it('names the agents of two searches', async () => {
    buyerViews.push(
      buildBuyerView(),
      buildBuyerView({ agent: buildAgent({ name: 'Tom Becker' }) }),
    );
    await renderApp({ user });

    await selectOption('Home search · Tom Becker');

    expect(await screen.findByText('With Tom Becker')).toBeOnTheScreen();
  });

  it('shortens a long address', async () => {
    const address = '12345 North Massachusetts Commonwealth Boulevard Unit 1204-B';
    sellerViews.push(buildSellerView({ listing: buildListingReference({ address }) }));
    buyerViews.push(buildBuyerView());
    await renderApp({ user });

    expect(await screen.findByRole('radio', { name: '12345 North…Unit 1204-B' })).toBeChecked();
  });

  it('keeps the choice after a restart', async () => {
    sellerViews.push(buildSellerView());
    buyerViews.push(buildBuyerView());
    await renderApp({ user });
    await selectOption('Home search');

    await restartApp();

    expect(await findHeading('Your home search')).toBeOnTheScreen();
  });

  it('falls back to another view when the chosen link is removed', async () => {
    sellerViews.push(buildSellerView());
    buyerViews.push(buildBuyerView());
    await renderApp({ user });
    await selectOption('Home search');

    buyerViews.pop();
    await emitLiveEvent({ topic: 'portal' });

    expect(await findHeading('64 Standish St')).toBeOnTheScreen();
  });
});

describe('without a view', () => {
  it('shows a placeholder while loading', async () => {
    hangRoute('get', '/portal');
    await renderApp({ user });

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('tells a client whose links were removed to ask for a new invite', async () => {
    await renderApp({ user });

    expect(await screen.findByText(/send a new invite to jordan@example\.com/)).toBeOnTheScreen();
  });

  it('keeps the account reachable when loading fails', async () => {
    failRoute('get', '/portal');
    await renderApp({ user });
    await screen.findByText("That didn't load");

    await pressButton('Account');

    await waitForPathname('/portal/account');
  });
});

describe('the account screen', () => {
  beforeEach(async () => {
    sellerViews.push(buildSellerView());
    await renderApp({ user });
    await findHeading('64 Standish St');
    await pressButton('Account');
  });

  it('changes the appearance', async () => {
    await pressButton('Appearance, Same as phone');
    await selectOption('Dark');

    expect(await screen.findByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
  });

  it('calls support', async () => {
    await pressButton('Call support');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+16175550100');
  });

  it('signs out after asking', async () => {
    await pressButton('Sign out');
    await userEvent.press(
      within(await screen.findByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }),
    );

    await waitForPathname('/sign-in');
    expect(sessions).toEqual([]);
  });
});

it('gives an agent a way back to their own screens', async () => {
  sellerViews.push(buildSellerView());
  await renderApp({ user: buildUser({ hasPortal: true }), url: '/portal' });
  await findHeading('64 Standish St');

  await pressButton('Back');

  await waitForPathname('/showings');
});
