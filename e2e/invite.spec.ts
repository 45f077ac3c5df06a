import { CLIENT, getLinkToken } from './support/accounts';
import { expect, test } from './support/fixtures';

test("an agent's invite leads a seller to the portal of their home", async ({
  app,
  page,
  server,
  listingAgent,
  listing,
}) => {
  await test.step('the agent adds a seller', async () => {
    await app.open(listingAgent, `/listing/${listing.mlsNumber}`);
    await app.getButton('Manage').click();
    await app.getButton(/^Sellers/).click();
    await app.getButton('Add a seller').click();
    await app.getField('Name').fill(CLIENT.name);
    await app.getField('Email').fill(CLIENT.email);
    await app.getButton('Add and invite').click();
    await expect(app.getButton(`${CLIENT.name} · ${CLIENT.email} · Invited`)).toBeVisible();
  });
  const inviteLink = await server.getEmailedLink(CLIENT.email);
  const token = getLinkToken(inviteLink);

  await test.step('the emailed link leads into the app', async () => {
    await page.goto(inviteLink);
    const appLink = page.getByRole('link', { name: 'Open in Keyhour' });
    await expect(appLink).toHaveAttribute('href', `keyhour://invite/${token}`);
  });

  await test.step("the seller opens the portal, which has none of the agent's tabs", async () => {
    await app.open({ server }, `/invite/${token}`);
    await app.getButton('Open my portal').click();
    await expect(page).toHaveURL('/portal');
    await expect(app.getHeading(listing.address)).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  });
});
