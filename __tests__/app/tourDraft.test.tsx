import { screen, waitFor } from '@testing-library/react-native';

import { device } from '@/__tests__/support/adapters';
import { failRoute, getRequests } from '@/__tests__/support/api/router';
import { buildClientLink, clientLinks } from '@/__tests__/support/api/routes/clients';
import { addresses, buildTourStop, tours } from '@/__tests__/support/api/routes/tours';
import { buildUser } from '@/__tests__/support/builders';
import {
  fillField,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import {
  addTour,
  chooseCurrentLocation,
  expectStopOrder,
  HURON,
  LARCH,
  openDraft,
  openTour,
  pressEnabledButton,
} from '@/__tests__/support/tourFixtures';

const BUYER = buildClientLink({ name: 'Maya Patel' });

beforeEach(() => {
  clientLinks.push(BUYER);
});

async function openCompleteDraft() {
  await openDraft();
  await chooseCurrentLocation();
  await pressButton('Buyer, Choose');
  await pressButton(BUYER.name);
}

async function expectPlanRequest(expectedBody: object) {
  await waitFor(() =>
    expect(getRequests('post', '/tours/optimize').at(-1)?.body).toMatchObject(expectedBody),
  );
}

describe('start point', () => {
  async function searchAddress(text: string) {
    await pressButton('Start point');
    await fillField('Start address', text);
  }

  it('is asked for by Optimize when there is none', async () => {
    await openDraft();

    await pressButton('Optimize');

    expect(await screen.findByLabelText('Start address')).toBeOnTheScreen();
  });

  it("comes from the phone's location", async () => {
    device.location = { status: 'granted', coordinate: { lat: 42.5, lng: -71.5 } };
    await openDraft();

    await chooseCurrentLocation();

    await expectPlanRequest({ startLat: 42.5, startLng: -71.5 });
  });

  it.each(['denied', 'unavailable'] as const)(
    'must be typed when location is %s',
    async (status) => {
      device.location = { status };
      await openDraft();

      await chooseCurrentLocation();

      expect(await screen.findByText(/Type an address to start from/)).toBeOnTheScreen();
    },
  );

  it('comes from a suggestion', async () => {
    addresses.push({ label: '5 Oak St, Boston', lat: 42.6, lng: -71.6, precision: 'address' });
    await openTour();
    await searchAddress('5 oak');

    await pressButton('5 Oak St, Boston');

    await expectPlanRequest({ startLat: 42.6, startLng: -71.6 });
  });

  it.each([
    ['postalCode', /Center of this ZIP code/],
    ['city', /Center of this city/],
  ] as const)('says when a suggestion has %s precision', async (precision, expectedText) => {
    addresses.push({ label: 'Boston, MA', lat: 42.6, lng: -71.6, precision });
    await openTour();

    await searchAddress('boston');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says when no address matches', async () => {
    await openTour();

    await searchAddress('nowhere');

    expect(await screen.findByText(/We can't find that address/)).toBeOnTheScreen();
  });

  it("is never an operator's location", async () => {
    await renderApp({ url: `/tour/${addTour().id}`, actingAgent: buildUser() });

    await pressButton('Start point');

    expect(await screen.findByLabelText('Start address')).toBeOnTheScreen();
    expect(screen.queryByText('Use my current location')).not.toBeOnTheScreen();
  });
});

describe('date and departure', () => {
  it('plans the tour for the chosen date', async () => {
    await openTour();

    await pressButton('Date, Tomorrow');
    await selectOption('Friday, June 18');

    await expectPlanRequest({ departure: '2027-06-18T13:50:00.000Z' });
  });

  it('plans the tour for the chosen departure time', async () => {
    await openTour();

    await pressButton('Leave at, 9:50 AM');
    await selectOption('11');
    await pressButton(/11:50 AM/);

    expect(await screen.findByText('12:00 – 12:30 PM')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('needs at least 2 stops', async () => {
    await openTour({ stops: [buildTourStop({ listing: LARCH })] });

    await pressButton('Optimize');

    expect(await screen.findByText(/A tour needs at least 2 stops/)).toBeOnTheScreen();
  });

  it('asks for the buyer before saving', async () => {
    await openDraft();
    await chooseCurrentLocation();

    await pressEnabledButton('Save');

    expect(await screen.findByRole('button', { name: BUYER.name })).toBeOnTheScreen();
  });

  it('is saved with its buyer and the displayed times', async () => {
    await openCompleteDraft();
    await screen.findByText('9:40 – 10:10 AM');

    await pressEnabledButton('Save');

    await screen.findByText('Tour saved');
    expect(getRequests('post', '/tours')[0]?.body).toMatchObject({
      buyerClientId: BUYER.clientId,
      stops: [
        { mlsNumber: LARCH.mlsNumber, start: '2027-06-16T13:40:00.000Z' },
        { mlsNumber: HURON.mlsNumber, start: '2027-06-16T14:20:00.000Z' },
      ],
    });
  });

  it('leaves the Tours tab once it is saved', async () => {
    await openCompleteDraft();
    await pressEnabledButton('Save');
    await screen.findByText('Tour saved');

    await pressButton('Back');

    expect(await screen.findByText('2 not requested')).toBeOnTheScreen();
    expect(screen.queryByText('Drafts')).not.toBeOnTheScreen();
  });

  it('is saved once when Request all fails and is tried again', async () => {
    const restoreRoute = failRoute('post', '/tours/{id}/request');
    await openCompleteDraft();
    await pressEnabledButton('Request all');
    await screen.findByRole('button', { name: 'Try again' });
    restoreRoute();

    await pressButton('Try again');

    await screen.findByText('Requests sent');
    expect(tours).toHaveLength(1);
  });

  it('survives a refusal, which is explained', async () => {
    const message = 'Your showing at 9 Larch Rd is for another buyer.';
    failRoute('post', '/tours', 'invalid_input', { message, fields: { stops: message } });
    await openCompleteDraft();

    await pressEnabledButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    await expectStopOrder(LARCH, HURON);
  });

  it('survives a restart', async () => {
    await openDraft();

    await restartApp({ url: '/tours' });
    await pressButton(/Draft tour/);

    await expectStopOrder(LARCH, HURON);
  });

  it('is not replaced by another new tour', async () => {
    await openDraft();
    await pressButton('Back');

    await pressButton('New tour');
    await chooseCurrentLocation();
    await screen.findByText('Location from your phone');
    await pressButton('Back');

    expect(await screen.findAllByText('Draft tour')).toHaveLength(2);
  });

  it('is discarded after a question', async () => {
    await openDraft();

    await pressButton('Discard');
    await pressButton('Discard draft');

    await waitForPathname('/tours');
    expect(screen.queryByText('Draft tour')).not.toBeOnTheScreen();
  });

  it('returns to the saved tour when its changes are discarded', async () => {
    await openTour();
    await pressButton('Optimize');

    await pressButton('Discard');
    await pressButton('Discard changes');

    await expectStopOrder(LARCH, HURON);
  });
});
