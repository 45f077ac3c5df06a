import { test as baseTest, expect } from '@playwright/test';

import { type Account, createAgent } from './accounts';
import { App } from './app';
import { getServerPort } from './environment';
import { ErrorLog } from './errorLog';
import { createListing, type TestListing } from './listings';
import { DevServer } from './server';

interface Fixtures {
  /** The test's own server on an empty database, so a test can move its clock or change its feed. */
  server: DevServer;
  app: App;
  /** Fails the test for each browser error that the test did not allow. */
  errorLog: ErrorLog;
  listingAgent: Account;
  showingAgent: Account;
  /** A listing of `listingAgent`. */
  listing: TestListing;
}

export const test = baseTest.extend<Fixtures>({
  server: async ({ timezoneId }, provide, { parallelIndex }) => {
    const server = await DevServer.start({
      port: getServerPort(parallelIndex),
      flags: ['--reset', '--no-seed'],
      timeZone: timezoneId,
    });
    await provide(server);
    await server.stop();
  },

  // It depends on `server` to be checked first: a stopped server makes an open page log errors.
  errorLog: async ({ server: _server }, provide) => {
    const errorLog = new ErrorLog();
    await provide(errorLog);
    expect(errorLog.listUnexpectedMessages(), 'browser errors').toEqual([]);
  },

  context: async ({ errorLog, context }, provide) => {
    errorLog.watchContext(context);
    await provide(context);
  },

  app: async ({ page }, provide) => provide(new App(page)),

  listingAgent: async ({ server }, provide) =>
    provide(await createAgent(server, 'Dana Ortiz', { MemberMobilePhone: '617-555-0101' })),

  showingAgent: async ({ server }, provide) => provide(await createAgent(server, 'Priya Nair')),

  listing: async ({ listingAgent }, provide) => provide(await createListing(listingAgent)),
});

export { expect };
