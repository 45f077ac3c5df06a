import type { Page } from '@playwright/test';

import { test as baseTest, expect } from './support/fixtures';
import { DevServer } from './support/server';
import { approveShowing, requestShowing } from './support/showings';

const test = baseTest.extend<{ secondServer: DevServer }>({
  secondServer: async ({ server: { port, databaseUrl }, page }, provide) => {
    const secondServer = await DevServer.start({
      port: port + 1,
      databaseUrl,
      flags: ['--no-seed'],
    });
    await provide(secondServer);
    // An open page would log the lost connection as an error.
    await page.close();
    await secondServer.stop();
  },
});

/** Returns an array that receives the topic of each event that `server` sends to `page`. */
function recordEventTopics(page: Page, server: DevServer) {
  const topics: string[] = [];
  page.on('websocket', (socket) => {
    if (new URL(socket.url()).port !== String(server.port)) return;
    socket.on('framereceived', ({ payload }) => topics.push(JSON.parse(String(payload)).topic));
  });
  return topics;
}

test('an approval through one server instance appears on a Showing detail connected to another', async ({
  app,
  secondServer,
  listingAgent,
  showingAgent,
  listing,
}) => {
  const showing = await requestShowing(showingAgent, listing);
  const topics = recordEventTopics(app.page, secondServer);
  await app.open({ server: secondServer, session: showingAgent.session }, `/showing/${showing.id}`);
  await expect.poll(() => topics).toContain('ready');
  await expect(app.getText('Requested')).toBeVisible();

  await approveShowing(listingAgent, showing);

  await expect.poll(() => topics).toContain('showing');
  await expect(app.getText('Confirmed')).toBeVisible();
});
