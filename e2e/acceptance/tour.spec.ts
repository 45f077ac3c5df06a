import type { App } from '../support/app';
import { getTomorrowAt } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { requestShowing } from '../support/showings';
import { createTour, createTourListings, SHORTEST_ROUTE } from '../support/tours';

async function readDriveMinutes(app: App) {
  const summary = await app.getHeading(/^4 stops · .* driving$/).innerText();
  const hours = Number(/(\d+)\s(hr|hour)/.exec(summary)?.[1] ?? 0);
  const minutes = Number(/(\d+)\smin/.exec(summary)?.[1] ?? 0);
  return 60 * hours + minutes;
}

test('check 7, Tour optimization: the stops are reordered into a shorter route on the map', async ({
  app,
  listingAgent,
  showingAgent,
}) => {
  const listings = await createTourListings(listingAgent);
  const showings = await Promise.all(
    listings.map((listing, index) =>
      requestShowing(showingAgent, listing, getTomorrowAt(`${10 + index}:00`)),
    ),
  );
  await createTour(showingAgent, showings);
  await app.open(showingAgent);
  await app.openTab('Tours');
  await app.getButton(/Tour for Jordan Lee/).click();
  const stopAddresses = app.getText(/^\d \w+ St$/);
  await expect(stopAddresses).toHaveText(listings.map(({ address }) => address));
  const originalMinutes = await readDriveMinutes(app);

  await app.getButton('Optimize').click();

  await expect(stopAddresses).toHaveText(SHORTEST_ROUTE);
  expect(await readDriveMinutes(app)).toBeLessThan(originalMinutes);
  const map = app.getGroup('Map of the tour');
  await expect(map.getByTestId('map-route')).toBeVisible();
  for (const [index, address] of SHORTEST_ROUTE.entries()) {
    await expect(map.getByRole('button', { name: `${index + 1}. ${address}` })).toBeVisible();
  }
});
