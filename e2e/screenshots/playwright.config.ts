import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  globalSetup: [require.resolve('../support/globalSetup'), require.resolve('./globalSetup')],
});
