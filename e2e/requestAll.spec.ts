import { expect, test } from './support/fixtures';
import { listUpcomingShowings } from './support/showings';
import { createTour, createTourListings, SHORTEST_ROUTE } from './support/tours';

test('"Request all" after Optimize requests every stop in the optimized order', async ({
  app,
  listingAgent,
  showingAgent,
}) => {
  const tour = await createTour(showingAgent, await createTourListings(listingAgent));
  await app.open(showingAgent, `/tour/${tour.id}`);
  await app.getButton('Optimize').click();
  await expect(app.getText(/^\d+\smin saved$/)).toBeVisible();

  await app.getButton('Request all').click();

  const resultSheet = app.page.getByRole('dialog', { name: 'Requests sent' });
  await expect(resultSheet.getByText('Requested', { exact: true })).toHaveCount(4);
  expect(await listUpcomingShowings(showingAgent)).toMatchObject(
    SHORTEST_ROUTE.map((address) => ({
      listing: { address },
      status: 'requested',
      tourId: tour.id,
    })),
  );
});
