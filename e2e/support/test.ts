import { expect } from '@playwright/test';

import demoAccounts from '../../dev/demoAccounts.json';
import { App } from './App';
import type { FixtureKind, FixtureUser } from './Gateway';
import { MailUser, type MailUserOptions } from './MailUser';
import { test as base } from './servers';
import { Touch } from './Touch';

export { expect };

interface TestFixtures {
  /** The app, started as a fresh install. */
  app: App;
  /** Loads the demo accounts into `app`, and gives their server side. */
  demo: Record<'work' | 'personal' | 'studio', FixtureUser>;
  /** A new Dovecot user. */
  user: MailUser;
  createUser(options?: MailUserOptions): Promise<MailUser>;
  touch: Touch;
  /** A console error fails the test unless it matches a pattern that the test has added here. */
  allowedConsoleErrors: RegExp[];
}

// Chromium logs every failed or blocked request, including those that the app handles or blocks.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)|violates the following Content Security Policy/;

const MAX_ERROR_LENGTH = 1000;

function shortenError(text: string): string {
  return text.replaceAll(/http:\S+?\.bundle\?[^:]*/g, 'bundle').slice(0, MAX_ERROR_LENGTH);
}

export const test = base.extend<TestFixtures>({
  async page({ page }, provide) {
    // A running Metro would reload the page whenever a file is saved.
    await page.routeWebSocket(/\/(hot|message)(\?|$)/, () => {});
    await provide(page);
  },

  allowedConsoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      const patterns = [NETWORK_LOG_PATTERN];
      await provide(patterns);
      const unexpected = errors.filter((text) => !patterns.some((pattern) => pattern.test(text)));
      expect([...new Set(unexpected.map(shortenError))], 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  async app({ page, gatewayProcess: { url, server } }, provide, testInfo) {
    await page.addInitScript(
      (gatewayUrl) => (window.braidTestOptions = { gatewayUrl, hasDevMenu: false }),
      url,
    );
    const logOffset = server.output.length;
    const app = new App(page);
    await app.launch();
    await provide(app);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('gateway log', { body: server.output.slice(logOffset) });
    }
  },

  async demo({ logoWorker: _logoWorker, app, gateway }, provide) {
    await gateway.resetDemoMail();
    await app.loadDemoAccounts();
    const users = demoAccounts.accounts.map(({ shortName, email, kind }) => [
      shortName.toLowerCase(),
      gateway.getFixtureUser(email, kind as FixtureKind),
    ]);
    await provide(Object.fromEntries(users));
  },

  createUser: ({ mailServer }, provide) =>
    provide((options) => MailUser.create(mailServer, options)),

  user: async ({ createUser }, provide) => provide(await createUser()),

  touch: async ({ page, context }, provide) =>
    provide(new Touch(page, await context.newCDPSession(page))),
});
