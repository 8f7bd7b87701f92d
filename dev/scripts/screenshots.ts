// npm run screenshots -- [--width 320|390|430] [--large-text] [--filter pattern] [-- playwright options]
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

const SCREENSHOT_HOUR = 9;

/** Demo mail is dated relative to now, so screenshots use a zone in which it is morning. */
function getMorningTimeZone(): string {
  const hoursBehindUtc = ((new Date().getUTCHours() - SCREENSHOT_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: '390' },
    'large-text': { type: 'boolean', default: false },
    filter: { type: 'string', default: '.' },
  },
});

const options = ['--config', 'e2e/screenshots.config.ts', '--grep', values.filter, ...positionals];
const { status } = spawnSync('npx', ['playwright', 'test', ...options], {
  stdio: 'inherit',
  env: {
    ...process.env,
    TZ: getMorningTimeZone(),
    SCREENSHOT_WIDTH: values.width,
    SCREENSHOT_LARGE_TEXT: String(values['large-text']),
  },
});
process.exit(status ?? 1);
