import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { ROOT_DIRECTORY } from './environment';

/** Puts sqlite-wasm where the preview's database worker loads it from. */
export function copySqliteFiles(): void {
  const sourceDirectory = dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  for (const filename of ['index.mjs', 'sqlite3.wasm']) {
    cpSync(join(sourceDirectory, filename), join(ROOT_DIRECTORY, 'dev/public/sqlite', filename));
  }
}
