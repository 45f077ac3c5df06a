import type { App } from '../support/app';
import { PREVIEW_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createConfirmedShowing } from '../support/showings';

const SHOWING_CARD = /^15 Garden St · Tomorrow, 10:00\sAM · Confirmed/;

async function expectReadOnlyShowings(app: App) {
  await expect(app.getText("You're offline")).toBeVisible();
  await expect(app.getButton(SHOWING_CARD)).toBeVisible();
  await expect(app.getButton('Request showing')).toBeDisabled();
}

test.describe('check 10, Offline mode', () => {
  test.beforeEach(async ({ app, errorLog, showingAgent, listing }) => {
    errorLog.allowMessage(/ERR_INTERNET_DISCONNECTED/);
    await createConfirmedShowing(showingAgent, listing);
    await app.open(showingAgent);
    await expect(app.getButton(SHOWING_CARD)).toBeVisible();
  });

  test('cached showings are listed and Request is disabled', async ({ app, context }) => {
    await context.setOffline(true);

    await expectReadOnlyShowings(app);
  });

  test('the cache survives a restart while offline', async ({ app, context, page, listing }) => {
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .toContain(listing.address);
    // A phone has the app installed, so the bundle must load without the browser's network.
    await page.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await context.setOffline(true);

    await page.goto('/');

    await expectReadOnlyShowings(app);
  });

  test('Request is enabled again when the network returns', async ({ app, context }) => {
    await context.setOffline(true);
    await expectReadOnlyShowings(app);

    await context.setOffline(false);

    await expect(app.getButton('Request showing')).toBeEnabled();
    await expect(app.getText("You're offline")).toHaveCount(0);
  });
});
