import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { ClientLink, ListingContact, Showing } from '@/lib/api/schema';

import { acceptInvite, CLIENT, inviteClient } from './support/accounts';
import { callApi } from './support/api';
import { getTomorrowAt } from './support/environment';
import { expect, test } from './support/fixtures';
import { OCCUPANT, requireOccupantApproval } from './support/listings';
import {
  approveShowing,
  cancelShowing,
  requestShowing,
  rescheduleShowing,
} from './support/showings';

/** Checks that `page` has `heading`, and that axe finds no violation in either color scheme. */
async function expectAccessiblePage(page: Page, heading: string | RegExp) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations, `violations in the ${colorScheme} scheme`).toEqual([]);
  }
}

test.describe('the confirmation page is accessible', () => {
  let occupant: ListingContact;
  let showing: Showing;
  let link: string;

  test.beforeEach(async ({ errorLog, server, showingAgent, listing }) => {
    errorLog.allowHttpStatus(410);
    occupant = await requireOccupantApproval(listing);
    showing = await requestShowing(showingAgent, listing);
    link = await server.getEmailedLink(OCCUPANT.email);
  });

  test('when pending', async ({ page }) => {
    await page.goto(link);
    await expectAccessiblePage(page, 'Can an agent show your home tomorrow?');
  });

  test('when answered', async ({ page }) => {
    await page.goto(link);
    await page.getByRole('button', { name: 'Confirm' }).click();
    await expectAccessiblePage(page, 'Thanks for your answer');
  });

  test('when confirmed', async ({ page, listingAgent }) => {
    await approveShowing(listingAgent, showing);
    await page.goto(link);
    await page.getByRole('button', { name: 'Confirm' }).click();
    await expectAccessiblePage(page, 'This showing is confirmed');
  });

  test('when declined', async ({ page }) => {
    await page.goto(link);
    await page.getByRole('button', { name: 'Decline' }).click();
    await expectAccessiblePage(page, 'This showing was declined');
  });

  test('when cancelled', async ({ page, showingAgent }) => {
    await cancelShowing(showingAgent, showing);
    await page.goto(link);
    await expectAccessiblePage(page, 'This showing was cancelled');
  });

  test('when moved', async ({ page, showingAgent }) => {
    await rescheduleShowing(showingAgent, showing, getTomorrowAt('15:00'));
    await page.goto(link);
    await expectAccessiblePage(page, 'This showing has moved');
  });

  test('when revoked', async ({ page, listingAgent }) => {
    await callApi(listingAgent, 'put', '/listings/{mls}/contacts/{id}', {
      path: { mls: occupant.mlsNumber, id: occupant.id },
      body: {
        kind: 'occupant',
        name: occupant.name,
        email: 'changed@example.com',
        notifyEmail: true,
        mustConfirm: true,
      },
    });
    await page.goto(link);
    await expectAccessiblePage(page, 'This link is no longer active');
  });

  test('when passed', async ({ page, server }) => {
    await server.advanceClock(showing.start);
    await page.goto(link);
    await expectAccessiblePage(page, 'This showing has passed.');
  });

  test('when the answer fails', async ({ page, errorLog }) => {
    errorLog.allowHttpStatus(400);
    await page.goto(link);
    await page.route(link, (route) => route.continue({ postData: 'decision=' }));
    await page.getByRole('button', { name: 'Confirm' }).click();
    await expectAccessiblePage(page, "That didn't go through");
  });
});

test.describe("a seller's invite page is accessible", () => {
  let seller: ClientLink;
  let link: string;

  test.beforeEach(async ({ errorLog, server, listingAgent, listing }) => {
    errorLog.allowHttpStatus(410);
    seller = await inviteClient(listingAgent, { kind: 'seller', mlsNumber: listing.mlsNumber });
    link = await server.getEmailedLink(CLIENT.email);
  });

  test('when open', async ({ page }) => {
    await page.goto(link);
    await expectAccessiblePage(page, 'See how your home is doing');
  });

  test('when used', async ({ page, server }) => {
    await acceptInvite(server);
    await page.goto(link);
    await expectAccessiblePage(page, 'This invite was already used');
  });

  test('when expired', async ({ page, server }) => {
    await server.advanceClock('2027-07-01T00:00:00Z');
    await page.goto(link);
    await expectAccessiblePage(page, 'This invite has expired');
  });

  test('when revoked', async ({ page, listingAgent }) => {
    await callApi(listingAgent, 'delete', '/clients/{id}/invite', { path: { id: seller.id } });
    await page.goto(link);
    await expectAccessiblePage(page, 'You need a newer invite');
  });
});

test("a buyer's invite page is accessible", async ({ page, server, showingAgent }) => {
  await inviteClient(showingAgent, { kind: 'buyer' });
  await page.goto(await server.getEmailedLink(CLIENT.email));
  await expectAccessiblePage(page, 'Follow your home search');
});

test('the page that opens a showing in the app is accessible', async ({
  page,
  server,
  listingAgent,
  showingAgent,
  listing,
}) => {
  await requestShowing(showingAgent, listing);
  await page.goto(await server.getEmailedLink(listingAgent.email));
  await expectAccessiblePage(page, 'This showing is in the app');
});

for (const path of ['/confirm/unknown', '/invite/unknown', '/open/showing/unknown']) {
  test(`the page for ${path} is accessible`, async ({ page, errorLog, server }) => {
    errorLog.allowHttpStatus(404);
    await page.goto(server.url + path);
    await expectAccessiblePage(page, "We don't recognize this link");
  });
}
