import type { Locator, Page } from '@playwright/test';

import type { Caller } from './api';

type Name = string | RegExp;

/** The app in the browser preview. A name given as a string must match whole. */
export class App {
  constructor(readonly page: Page) {}

  /** Starts the app at `path`, on the server's clock, signed in if the caller has a session. */
  async open({ server, session }: Caller, path = '/'): Promise<void> {
    const { now } = await server.sendRequest<{ now: string }>('get', '/dev/clock');
    await this.page.clock.setSystemTime(now);

    // These are the keys that dev/browser/index.ts reads.
    const items = {
      apiUrl: server.url,
      ...(session && { 'secure:session': JSON.stringify(session) }),
    };
    await this.page.goto('/blank');
    await this.page.evaluate((storedItems) => {
      localStorage.clear();
      Object.assign(localStorage, storedItems);
    }, items);
    await this.page.goto(path);
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRadio(name: Name): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getGroup(name: Name): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  getField(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Ignores the screens below the current one, which stay in the document. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Finds a listing in the Listings tab and opens Listing detail. */
  async openListing(address: string): Promise<void> {
    await this.openTab('Listings');
    await this.page.getByRole('searchbox', { name: 'Search listings' }).fill(address);
    await this.page.getByRole('button', { name: address }).click();
  }
}
