import { acceptInvite, inviteClient } from '../support/accounts';
import { callApi } from '../support/api';
import { getTodayAt } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { updateSettings } from '../support/listings';
import { createConfirmedShowing, giveFeedback } from '../support/showings';

test('check 8, Feedback once: the form is read-only after feedback was submitted', async ({
  app,
  server,
  showingAgent,
  listing,
}) => {
  const showing = await createConfirmedShowing(showingAgent, listing);
  await server.advanceClock(showing.end);
  await giveFeedback(showingAgent, showing, 'They loved the garden.');
  await app.open(showingAgent, `/showing/${showing.id}`);

  await app.getButton('View feedback').click();

  await expect(app.getGroup('Interest: 4 of 5')).toBeVisible();
  await expect(app.getText('They loved the garden.')).toBeVisible();
  await expect(app.page.getByRole('radio')).toHaveCount(0);
  await expect(app.page.getByRole('textbox')).toHaveCount(0);
  await expect(app.getButton('Send feedback')).toHaveCount(0);
});

test('check 9, Shared feedback: the seller does not see unshared feedback', async ({
  app,
  server,
  listingAgent,
  showingAgent,
  listing,
}) => {
  await updateSettings(listing, { feedbackShare: false });
  const firstShowing = await createConfirmedShowing(showingAgent, listing, getTodayAt('12:00'));
  const secondShowing = await createConfirmedShowing(showingAgent, listing, getTodayAt('13:00'));
  await server.advanceClock(secondShowing.end);
  const { id } = await giveFeedback(showingAgent, firstShowing, 'They loved the garden.');
  await callApi(listingAgent, 'patch', '/feedback/{id}', { path: { id }, body: { shared: true } });
  await giveFeedback(showingAgent, secondShowing, 'The basement is damp.');
  await inviteClient(listingAgent, { kind: 'seller', mlsNumber: listing.mlsNumber });

  await app.open(await acceptInvite(server));

  await expect(app.getText(/They loved the garden/)).toBeVisible();
  await expect(app.getGroup('Feedback: 1')).toBeVisible();
  await expect(app.getText(/The basement is damp/)).toHaveCount(0);
});
