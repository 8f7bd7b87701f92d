/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import { randomUUID } from 'node:crypto';

import { test as base } from '@playwright/test';

import { loadEnvironment } from '../../dev/scripts/environment';
import { findFreePort } from '../../dev/scripts/ports';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/scripts/postgres';
import { requireDovecot, requirePython, requireRedisServer } from '../../dev/scripts/prerequisites';
import { Gateway } from './Gateway';
import type { MailServer } from './MailUser';
import { ServerProcess } from './processes';

interface ServerFixtures {
  mailServer: MailServer;
  databaseUrl: string;
  redisUrl: string;
  serverEnvironment: NodeJS.ProcessEnv;
  gatewayProcess: { url: string; server: ServerProcess };
  gateway: Gateway;
  /** Starts the Celery worker. Without it, no logo arrives. */
  logoWorker: void;
}

const WORKER_SCOPE = { scope: 'worker', timeout: 120_000 } as const;
const UNLIMITED_RATE = '100000 per minute';

/** Each Playwright worker runs its own servers on free ports. */
export const test = base.extend<object, ServerFixtures>({
  mailServer: [
    async ({}, provide) => {
      requireDovecot();
      const server = new ServerProcess(requirePython(), ['-m', 'dev.mailserver']);
      await provide(JSON.parse(await server.readFirstLine()));
      await server.stop();
    },
    WORKER_SCOPE,
  ],

  databaseUrl: [
    async ({}, provide) => {
      const name = `braid_e2e_${randomUUID().slice(0, 8)}`;
      const databaseUrl = replaceDatabaseName(loadEnvironment().DATABASE_URL, name);
      await createDatabaseIfMissing(databaseUrl);
      await provide(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    WORKER_SCOPE,
  ],

  redisUrl: [
    async ({}, provide) => {
      const port = await findFreePort();
      const options = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
      const server = new ServerProcess(requireRedisServer(), options);
      await server.waitForPort(port);
      await provide(`redis://127.0.0.1:${port}/0`);
      await server.stop();
    },
    WORKER_SCOPE,
  ],

  serverEnvironment: [
    ({ mailServer, databaseUrl, redisUrl }, provide) =>
      provide({
        ...loadEnvironment(),
        DATABASE_URL: databaseUrl,
        REDIS_URL: redisUrl,
        ALLOWED_PRIVATE_NETWORKS: '127.0.0.0/8',
        EXTRA_CA_FILE: mailServer.caPath,
        BIMI_ROOTS_FILE: '',
        GOOGLE_OAUTH_CLIENT_ID: '',
        MICROSOFT_OAUTH_CLIENT_ID: '',
        MAIL_TIMEOUT_SECONDS: '8',
        FAILED_LOGINS_PER_CLIENT: UNLIMITED_RATE,
        SENDS_PER_CLIENT: UNLIMITED_RATE,
        LOOKUPS_PER_CLIENT: UNLIMITED_RATE,
        DEV_GATEWAY_MAIL_SERVER: JSON.stringify(mailServer),
      }),
    WORKER_SCOPE,
  ],

  gatewayProcess: [
    async ({ serverEnvironment }, provide) => {
      const port = await findFreePort();
      const url = `http://127.0.0.1:${port}`;
      const server = new ServerProcess(requirePython(), ['-m', 'dev.gateway'], {
        ...serverEnvironment,
        DEV_GATEWAY_HOST: '127.0.0.1',
        DEV_GATEWAY_PORT: String(port),
        DEV_GATEWAY_PUBLIC_URL: url,
      });
      await server.waitForPort(port);
      await provide({ url, server });
      await server.stop();
    },
    WORKER_SCOPE,
  ],

  gateway: [
    ({ gatewayProcess }, provide) => provide(new Gateway(gatewayProcess.url)),
    WORKER_SCOPE,
  ],

  logoWorker: [
    async ({ serverEnvironment }, provide) => {
      const options = ['-m', 'celery', '-A', 'dev.gateway.logos.worker', 'worker'];
      const server = new ServerProcess(requirePython(), options, serverEnvironment);
      await provide();
      await server.stop('SIGKILL');
    },
    WORKER_SCOPE,
  ],
});
