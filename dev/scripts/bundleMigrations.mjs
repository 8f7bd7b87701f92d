// Writes the SQL migrations into one JSON file, which Metro and Jest import without a plugin.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const migrationsDirectory = new URL('../../src/db/migrations/', import.meta.url);

const scripts = readdirSync(migrationsDirectory)
  .filter((filename) => filename.endsWith('.sql'))
  .sort()
  .map((filename) => readFileSync(new URL(filename, migrationsDirectory), 'utf8'));

writeFileSync(new URL('bundle.json', migrationsDirectory), `${JSON.stringify(scripts, null, 2)}\n`);
