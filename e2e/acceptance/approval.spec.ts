import { getLinkToken } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { OCCUPANT, requireOccupantApproval, updateFeedRecord } from '../support/listings';
import { requestShowing } from '../support/showings';

test('check 4, Occupant decline: the showing is declined and the showing agent is notified', async ({
  app,
  browser,
  errorLog,
  server,
  listingAgent,
  showingAgent,
  listing,
}) => {
  await requireOccupantApproval(listing);
  const showing = await requestShowing(showingAgent, listing);
  const occupantLink = await server.getEmailedLink(OCCUPANT.email);

  await test.step('the listing agent approves', async () => {
    await app.open(listingAgent, `/showing/${showing.id}`);
    await app.getButton('Approve').click();
    await expect(app.getText('You approved')).toBeVisible();
    await expect(app.getText('Requested')).toBeVisible();
  });

  await test.step('the occupant declines in a browser without JavaScript', async () => {
    const occupantPage = await browser.newPage({ javaScriptEnabled: false });
    errorLog.watchContext(occupantPage.context());
    await occupantPage.goto(occupantLink);
    await occupantPage.getByRole('button', { name: 'Decline' }).click();
    await expect(occupantPage.getByRole('heading')).toHaveText('This showing was declined');
    await occupantPage.close();
  });

  await test.step('the showing agent is notified', async () => {
    expect((await server.getLatestEmail(showingAgent.email)).subject).toMatch(/declined/i);
    await app.open(showingAgent);
    await app.openTab('Inbox');
    await app.getButton(/declined/i).click();
    await expect(app.getText('Declined')).toBeVisible();
  });
});

test('check 6, Listing goes pending: the next sync cancels a requested showing', async ({
  app,
  server,
  showingAgent,
  listing,
}) => {
  const showing = await requestShowing(showingAgent, listing);
  await app.open(showingAgent, `/showing/${showing.id}`);
  await expect(app.getText('Requested')).toBeVisible();
  await updateFeedRecord(listing, { StandardStatus: 'Pending' });

  await server.syncFeed();

  await expect(app.getText('Cancelled')).toBeVisible();
  await expect(app.getText('The listing is now pending.')).toBeVisible();
});

test.describe('check 11, Expired token', () => {
  let occupantLink: string;

  test.beforeEach(async ({ errorLog, server, showingAgent, listing }) => {
    errorLog.allowHttpStatus(410);
    await requireOccupantApproval(listing);
    const showing = await requestShowing(showingAgent, listing);
    occupantLink = await server.getEmailedLink(OCCUPANT.email);
    await server.advanceClock(showing.end);
  });

  test("the server's page says that the showing has passed", async ({ page }) => {
    await page.goto(occupantLink);

    await expect(page.getByRole('heading')).toHaveText('This showing has passed.');
    await expect(page.getByRole('button')).toHaveCount(0);
  });

  test('the app says that the showing has passed', async ({ app, server }) => {
    await app.open({ server }, `/confirm/${getLinkToken(occupantLink)}`);

    await expect(app.getHeading('This showing has passed.')).toBeVisible();
    await expect(app.getButton('Confirm')).toHaveCount(0);
  });
});
