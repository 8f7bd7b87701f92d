import { defineConfig } from '@playwright/test';

import { requireChromium } from './dev/scripts/prerequisites';

const HEIGHTS_BY_WIDTH: Record<string, number> = { 320: 568, 390: 844, 430: 932 };

export function getPhoneViewport(width = '390'): { width: number; height: number } {
  const height = HEIGHTS_BY_WIDTH[width];
  if (!height) throw new Error(`width must be 320, 390 or 430, but is ${width}`);
  return { width: Number(width), height };
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.E2E_APP_URL,
    viewport: getPhoneViewport(),
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireChromium(),
      // Mail under test may name any host; only loopback resolves.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
});
