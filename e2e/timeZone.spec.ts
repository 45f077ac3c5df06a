import type { App } from './support/app';
import { expect, test } from './support/fixtures';
import { createListing, updateSettings } from './support/listings';
import { listUpcomingShowings } from './support/showings';

const LOS_ANGELES = {
  City: 'Los Angeles',
  StateOrProvince: 'CA',
  PostalCode: '90012',
  Latitude: 34.0614,
  Longitude: -118.2385,
};

async function requestLastSlot(app: App) {
  await app.getRadio('5:30 PM PDT').click();
  await app.getButton('Request Jun 30, 5:30 – 6:00 PM PDT').click();
  await expect(app.getText('Requested')).toBeVisible();
}

test.describe('a Los Angeles listing, with the phone and the server in Sydney', () => {
  test.use({ timezoneId: 'Australia/Sydney' });

  test.beforeEach(async ({ app, listingAgent, showingAgent }) => {
    const listing = await createListing(listingAgent, { fields: LOS_ANGELES });
    await updateSettings(listing, { openHour: 9, closeHour: 18 });
    await app.open(showingAgent, `/listing/${listing.mlsNumber}/request`);
    await app.getButton('Calendar').click();
    await app.page.getByRole('dialog').getByRole('radio', { name: 'Wednesday, June 30' }).click();
  });

  test('the last start of June 30 is 5:30 PM in Los Angeles', async ({ app, showingAgent }) => {
    await expect(app.getRadio(/PDT$/).last()).toHaveAccessibleName('5:30 PM PDT');

    await requestLastSlot(app);

    expect(await listUpcomingShowings(showingAgent)).toMatchObject([
      { start: '2027-07-01T00:30:00Z' },
    ]);
  });

  test('a showing at that time is listed under June 30', async ({ app, showingAgent }) => {
    await requestLastSlot(app);

    await app.open(showingAgent);

    await expect(app.getHeading(/June? 30/)).toBeVisible();
    await expect(app.getButton(/^15 Garden St · Wed, Jun 30, 5:30\sPM\sPDT/)).toBeVisible();
  });
});
