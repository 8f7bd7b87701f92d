import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { requestJson } from './http';
import { expect, test as base } from './test';

export { expect };

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');
const SETTLE_INTERVAL_MS = 300;
const MAX_SETTLE_ATTEMPTS = 6;
const CONTENT_TIMEOUT_MS = 30_000;
const LARGE_TEXT_STYLE = 'html { text-size-adjust: 150%; }';
const LOGO_DOMAINS = [
  'fernbank.test',
  'kilncoffee.test',
  'northwindair.test',
  'paperlantern.test',
  'parcelwing.test',
  'stackyard.test',
];

interface CaptureOptions {
  /** Captures a loading state. Otherwise the capture waits until no skeleton is visible. */
  isLoading?: boolean;
}

type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

const hasLargeText = process.env.SCREENSHOT_LARGE_TEXT === 'true';

/** A screen that never stops moving, such as a skeleton, is taken as it is on the last attempt. */
async function takeSettledScreenshot(page: Page, skeletons: Locator | null): Promise<Buffer> {
  let previous: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    if (skeletons) await expect(skeletons).toHaveCount(0, { timeout: CONTENT_TIMEOUT_MS });
    const current = await page.screenshot();
    if (current.equals(previous)) break;
    previous = current;
  }
  return previous;
}

/** A scene is a test that brings up a screen and calls `capture` to save it in both themes. */
export const scene = base.extend<{ capture: Capture }>({
  // With the gateway's cache filled, no logo arrives between the light and the dark capture.
  logoWorker: [
    async ({ logoWorker, gateway }, provide) => {
      const lookUpLogos = () =>
        requestJson<object>(`${gateway.url}/logos/lookup`, { domains: LOGO_DOMAINS });
      await expect.poll(lookUpLogos, { timeout: 60_000 }).toMatchObject({ pendingDomains: [] });
      await provide(logoWorker);
    },
    { scope: 'worker' },
  ],

  async capture({ page, viewport, app: _app }, provide) {
    const suffix = `${viewport?.width}${hasLargeText ? '-large-text' : ''}`;
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    const skeletons = page.getByRole('progressbar', { name: /^(Loading|Adding) / });
    await provide(async (name, { isLoading = false } = {}) => {
      if (hasLargeText) await page.addStyleTag({ content: LARGE_TEXT_STYLE });
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        const path = join(OUTPUT_DIRECTORY, `${name}-${colorScheme}-${suffix}.png`);
        await writeFile(path, await takeSettledScreenshot(page, isLoading ? null : skeletons));
      }
      await page.emulateMedia({ colorScheme: 'light' });
    });
  },
});
