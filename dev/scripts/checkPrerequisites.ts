// Usage: checkPrerequisites.ts <name>...
import { loadEnvironment } from './environment';
import { requirePostgres } from './postgres';
import { requireDovecot, requirePython, requireRedisServer, runScript } from './prerequisites';

const checks: Record<string, () => unknown> = {
  python: requirePython,
  postgres: () => requirePostgres(loadEnvironment().DATABASE_URL),
  dovecot: requireDovecot,
  redis: requireRedisServer,
};

runScript(async () => {
  for (const name of process.argv.slice(2)) {
    const check = checks[name];
    if (!check) throw new Error(`"${name}" is not one of ${Object.keys(checks).join(', ')}`);
    await check();
  }
});
