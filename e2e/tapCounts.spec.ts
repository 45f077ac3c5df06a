import { callApi } from './support/api';
import { expect, test } from './support/fixtures';
import { createConfirmedShowing, requestShowing } from './support/showings';

test('booking the next open slot takes 3 taps from Listing detail', async ({
  app,
  showingAgent,
  listing,
}) => {
  await app.open(showingAgent, `/listing/${listing.mlsNumber}`);

  await app.getButton('Request showing').click();
  await app
    .getRadio(/^\d+:\d\d\s[AP]M$/)
    .first()
    .click();
  await app.getButton(/^Request Tue/).click();

  await expect(app.getText('Requested')).toBeVisible();
  // It is just after 9:00, and the listing needs 2 hours' notice.
  await expect(app.getText('11:15 – 11:45 AM')).toBeVisible();
});

test('approving a request takes 1 tap from Showings', async ({
  app,
  listingAgent,
  showingAgent,
  listing,
}) => {
  await requestShowing(showingAgent, listing);
  await app.open(listingAgent);

  await app.getButton(/^Approve/).click();

  await expect(app.getButton(/^15 Garden St · Tomorrow, 10:00\sAM · Confirmed/)).toBeVisible();
});

test('giving feedback takes 5 taps from Showings', async ({
  app,
  server,
  listingAgent,
  showingAgent,
  listing,
}) => {
  const { id, end } = await createConfirmedShowing(showingAgent, listing);
  await server.advanceClock(end);
  await app.open(showingAgent);

  await app.getButton(`Give feedback on ${listing.address}`).click();
  await app.getRadio('Interest: 5 of 5').click();
  await app.getRadio('Price: 2 of 5').click();
  await app.getRadio('Condition: 4 of 5').click();
  await app.getButton('Send feedback').click();

  await expect(app.getText('Feedback sent. Thank you.')).toBeVisible();
  const feedback = await callApi(listingAgent, 'get', '/showings/{id}/feedback', { path: { id } });
  expect(feedback).toMatchObject({ interest: 5, price: 2, condition: 4 });
});
