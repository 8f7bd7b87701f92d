import { defineConfig } from '@playwright/test';

import testConfig, { getPhoneViewport } from '../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: '**/*.scenes.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  timeout: 180_000,
  use: {
    viewport: getPhoneViewport(process.env.SCREENSHOT_WIDTH),
    deviceScaleFactor: 2,
    timezoneId: process.env.TZ,
  },
});
