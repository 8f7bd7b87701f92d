import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = join(SERVER_DIRECTORY, '.venv/bin/python');

/** Returns the shell's variables over those of .env, over those of .env.example. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  const fileVariables = ['.env.example', '.env']
    .map((filename) => join(ROOT_DIRECTORY, filename))
    .filter((path) => existsSync(path))
    .map((path) => parseEnv(readFileSync(path, 'utf8')));
  return Object.assign({}, ...fileVariables, process.env, { PYTHONPATH: SERVER_DIRECTORY });
}
