// Exports the release bundles for iOS and Android, and fails if they hold dev/ code or a test login.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import demoAccounts from '../demoAccounts.json';
import { ROOT_DIRECTORY } from './environment';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|e2e|bench|src\/testing)\/|^\/?package\.json$|\.test\.tsx?$/;
const TEST_LOGINS = [
  demoAccounts.password,
  ...demoAccounts.accounts.map((account) => account.email),
  'dovecot-test-password',
  'braid.test',
];

function listViolations(platform: string): string[] {
  const directory = join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapFilename = readdirSync(directory).find((filename) => filename.endsWith('.map'));
  if (!mapFilename) return ['no source map'];
  const mapPath = join(directory, mapFilename);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  if (!sources.some((source) => /^\/?src\/main\.tsx$/.test(source))) return ['no src/main.tsx'];
  const bundle = readFileSync(mapPath.replace(/\.map$/, ''));
  return [
    ...sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...TEST_LOGINS.filter((login) => bundle.includes(login)),
  ];
}

const options = [
  '--source-maps',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  // React Native ships no Hermes compiler for Linux on Arm.
  ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
];
execFileSync('npx', ['expo', 'export', ...options], {
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, EXPO_PUBLIC_GATEWAY_URL: 'https://gateway.example.com' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of PLATFORMS) {
  const violations = listViolations(platform);
  if (violations.length > 0) throw new Error(`The ${platform} bundle has ${violations.join(', ')}`);
  console.log(`The ${platform} bundle holds no dev/ code and no test login.`);
}
