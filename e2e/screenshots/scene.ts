import type { Page } from '@playwright/test';

import { loadSeed, type Username } from './seed';

export type Step = (page: Page) => Promise<unknown>;

export interface Scene {
  /** The start of the file names, after the name of the scene's group. */
  name: string;
  /** An app route, or a URL. See `expandPath` for `{placeholders}`. */
  path: string;
  /** Defaults to `dana`. `null` is signed out. */
  username?: Username | null;
  /** Runs before the app starts. */
  setUp?: Step;
  steps?: Step[];
  /** Captures the loading placeholder instead of waiting for its content. */
  isLoading?: boolean;
  /** Lengthens the viewport to show a screen that scrolls. */
  isTall?: boolean;
}

/** Presses the first control whose name contains `name`, in the top sheet if one is open. */
export function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button',
): Step {
  return async (page) => {
    const sheets = page.getByRole('dialog');
    const scope = (await sheets.count()) > 0 ? sheets.last() : page;
    await scope.getByRole(role, { name }).first().click();
  };
}

export function selectOption(name: string | RegExp): Step {
  return pressControl(name, 'radio');
}

export function fillField(label: string, text: string): Step {
  return (page) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).last().fill(text);
}

function getApiPattern(): string {
  return `${loadSeed().serverUrl}/**`;
}

/** A route handler that neither continues nor fulfills leaves the request pending. */
export const suspendRequests: Step = (page) =>
  page.route(getApiPattern(), async (route) => {
    if (route.request().url().endsWith('/healthz')) await route.continue();
  });

export const failRequests: Step = (page) =>
  page.route(getApiPattern(), (route) => {
    if (route.request().url().endsWith('/healthz')) return route.continue();
    return route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal', message: 'Internal server error.' },
    });
  });

/** For `setUp`: unlike `goOffline`, it lets the app's bundle load. */
export const abortRequests: Step = (page) => page.route(getApiPattern(), (route) => route.abort());

export const abortImages: Step = (page) =>
  page.route(getApiPattern(), (route) =>
    route.request().resourceType() === 'image' ? route.abort() : route.continue(),
  );

export const goOffline: Step = async (page) => {
  await page.context().setOffline(true);
  await page.getByText("You're offline").last().waitFor();
};

/** For a search field, which sends its request after a debounce delay. */
export function searchFor(label: string, text: string): Step {
  return (page) => Promise.all([page.waitForResponse(/query=/), fillField(label, text)(page)]);
}
