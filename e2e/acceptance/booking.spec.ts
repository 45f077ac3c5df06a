import { type Account, createAgent } from '../support/accounts';
import { callApi } from '../support/api';
import type { App } from '../support/app';
import { getTomorrowAt } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { addOccupant, OCCUPANT, type TestListing, updateSettings } from '../support/listings';
import { createConfirmedShowing, listUpcomingShowings, requestShowing } from '../support/showings';

const TODAY = 'Tuesday, June 15';
const TOMORROW = 'Wednesday, June 16';

async function openSlotPicker(app: App, agent: Account, listing: TestListing, day: string) {
  await app.open(agent);
  await app.openListing(listing.address);
  await app.getButton('Request showing').click();
  await app.getRadio(day).click();
}

test('check 1, Auto approval: the showing is confirmed and the occupant is notified', async ({
  app,
  server,
  showingAgent,
  listing,
}) => {
  await updateSettings(listing, { approvalMode: 'auto', openHour: 9, closeHour: 18 });
  await addOccupant(listing);
  await openSlotPicker(app, showingAgent, listing, TOMORROW);

  await app.getRadio('30 min').click();
  await app.getRadio('10:00 AM').click();
  await app.getButton('Request Wed, 10:00 – 10:30 AM').click();

  await expect(app.getText('Confirmed')).toBeVisible();
  const expectedNotice = { text: expect.stringMatching(/confirmed.*15 Garden St/is) };
  expect(await server.listMessages(OCCUPANT.email, 'email')).toMatchObject([expectedNotice]);
  expect(await server.listMessages(OCCUPANT.phone, 'sms')).toMatchObject([expectedNotice]);
});

test.describe('check 2, Blocked time', () => {
  test.beforeEach(async ({ listingAgent, listing }) => {
    await callApi(listingAgent, 'post', '/listings/{mls}/blocks', {
      path: { mls: listing.mlsNumber },
      body: { start: getTomorrowAt('12:00'), end: getTomorrowAt('14:00') },
    });
  });

  test('no slot overlaps the block', async ({ app, showingAgent, listing }) => {
    await openSlotPicker(app, showingAgent, listing, TOMORROW);

    await expect(app.getText(/is blocked by the listing agent$/)).toBeVisible();
    await expect(app.getRadio('11:30 AM')).toBeVisible();
    await expect(app.getRadio(/^(11:45\sAM|(12|1):\d\d\sPM)/)).toHaveCount(0);
    await expect(app.getRadio('2:00 PM')).toBeVisible();
  });

  test('a forced API submit returns an error', async ({ showingAgent, listing }) => {
    const request = requestShowing(showingAgent, listing, getTomorrowAt('12:30'));

    await expect(request).rejects.toThrow(/returned 409: .*"slot_blocked"/);
  });
});

test('check 3, Minimum notice: a slot one hour from now is rejected', async ({
  app,
  errorLog,
  showingAgent,
  listing,
}) => {
  errorLog.allowHttpStatus(409);
  // A live event would refresh the picker and remove the slot before the agent can submit it.
  await app.page.routeWebSocket(/\/events$/, () => {});
  await updateSettings(listing, { minNoticeMin: 0 });
  await openSlotPicker(app, showingAgent, listing, TODAY);
  await app.getRadio('10:00 AM').click();
  await updateSettings(listing, { minNoticeMin: 120 });

  await app.getButton('Request Tue, 10:00 – 10:30 AM').click();

  await expect(
    app.getText("That time is inside this listing's minimum notice. Pick a later one."),
  ).toBeVisible();
  expect(await listUpcomingShowings(showingAgent)).toEqual([]);
});

test('check 5, Concurrency limit: a slot that overlaps a showing is not offered', async ({
  app,
  server,
  showingAgent,
  listing,
}) => {
  await updateSettings(listing, { maxConcurrent: 1 });
  await createConfirmedShowing(showingAgent, listing, getTomorrowAt('10:00'));
  const otherAgent = await createAgent(server, 'Marcus Chen');

  await openSlotPicker(app, otherAgent, listing, TOMORROW);

  await expect(app.getText(/is fully booked$/)).toBeVisible();
  await expect(app.getRadio('10:15 AM')).toHaveCount(0);
  await expect(app.getRadio('10:30 AM')).toBeVisible();
});
