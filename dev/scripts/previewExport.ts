import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { ROOT_DIRECTORY } from './environment';
import { copySqliteFiles } from './sqliteFiles';

export interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves a production export of the preview, unless E2E_APP_URL names a running preview. */
export async function servePreviewExport(): Promise<PreviewServer> {
  if (process.env.E2E_APP_URL) return { url: process.env.E2E_APP_URL, close: () => {} };

  copySqliteFiles();
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: join(ROOT_DIRECTORY, 'dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(join(ROOT_DIRECTORY, 'dev/dist'), { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}
