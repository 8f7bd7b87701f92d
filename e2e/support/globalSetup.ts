import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { loadEnvironment, ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { requirePostgres } from '../../dev/scripts/postgres';
import { requireDovecot, requirePython, requireRedisServer } from '../../dev/scripts/prerequisites';
import { copySqliteFiles } from '../../dev/scripts/sqliteFiles';

/** Serves a static export of the preview, unless E2E_APP_URL names a running one. */
export default async function setUpPreview(): Promise<(() => void) | undefined> {
  requirePython();
  requireDovecot();
  requireRedisServer();
  await requirePostgres(loadEnvironment().DATABASE_URL);
  if (process.env.E2E_APP_URL) return undefined;

  copySqliteFiles();
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: join(ROOT_DIRECTORY, 'dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(join(ROOT_DIRECTORY, 'dev/dist'), { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // Workers start after this function and read the configuration again.
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
