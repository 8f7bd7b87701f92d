import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { PYTHON_PATH } from './environment';

/** A fault in the developer's set-up. The message names the cause and the fix. */
export class PrerequisiteError extends Error {}

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function findCommand(name: string): string | undefined {
  const directories = [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin'];
  return directories.map((directory) => join(directory, name)).find((path) => existsSync(path));
}

function requirePath(candidates: (string | undefined)[], message: string): string {
  const path = candidates.find((candidate) => candidate && existsSync(candidate));
  if (!path) throw new PrerequisiteError(message);
  return path;
}

export function requirePython(): string {
  return requirePath(
    [PYTHON_PATH],
    "The server's packages are missing. Install Poetry and run: poetry -C server install",
  );
}

export function requireChromium(): string {
  return requirePath(
    [process.env.CHROMIUM_PATH, ...CHROMIUM_COMMANDS.map(findCommand), MACOS_CHROME_PATH],
    'Chromium is missing. Install it, or set CHROMIUM_PATH to its executable.',
  );
}

export function requireDovecot(): string {
  return requirePath(
    [findCommand('dovecot')],
    'Dovecot is missing. On Debian, install dovecot-imapd, dovecot-pop3d, dovecot-submissiond and dovecot-lmtpd.',
  );
}

export function requireRedisServer(): string {
  return requirePath(
    [findCommand('redis-server')],
    'Redis is missing: redis-server is not on PATH.',
  );
}

/** Runs a command-line script, and reports a PrerequisiteError without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exit(1);
  });
}
