import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { PREVIEW_URL, TIME_ZONE } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screenshots/**',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  // A worker runs up to two servers of 20 connections, and PostgreSQL's default limit is 100.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: ['--disable-background-networking'],
    },
  },
});
