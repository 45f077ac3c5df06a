import type { Account } from './support/accounts';
import { callApi } from './support/api';
import type { App } from './support/app';
import { expect, test } from './support/fixtures';
import { requestShowing } from './support/showings';

async function signInByCode(app: App, { server, email }: Account) {
  await app.getField('Email').fill(email);
  await app.getButton('Email me a code').click();
  await expect(app.getHeading('Check your email')).toBeVisible();
  const { code = '' } = await server.getLatestEmail(email);
  await app.getField('Six-digit code').fill(code);
}

test('an agent signs in with an emailed code', async ({ app, server, showingAgent }) => {
  await app.open({ server });

  await signInByCode(app, showingAgent);

  await expect(app.getText('No showings yet — search a listing to request one.')).toBeVisible();
});

test('an agent signs in with a password', async ({ app, server, showingAgent }) => {
  const password = 'open house at noon';
  await callApi(showingAgent, 'put', '/me/password', { body: { password } });
  await app.open({ server });

  await app.getField('Email').fill(showingAgent.email);
  await app.getField('Password').fill(password);
  await app.getButton('Sign in').click();

  await expect(app.getHeading('Showings')).toBeVisible();
});

test('a deep link to a showing survives sign-in', async ({
  app,
  server,
  showingAgent,
  listing,
}) => {
  const showing = await requestShowing(showingAgent, listing);
  await app.open({ server }, `/showing/${showing.id}`);

  await signInByCode(app, showingAgent);

  await expect(app.getButton(`View listing, ${listing.address}`)).toBeVisible();
  await expect(app.page).toHaveURL(({ pathname }) => pathname === `/showing/${showing.id}`);
});
