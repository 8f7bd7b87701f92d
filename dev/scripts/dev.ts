// npm run dev -- [options of `expo start`]
import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

import { lanNetwork } from 'lan-network';

import { loadEnvironment, ROOT_DIRECTORY } from './environment';
import { isPortOpen } from './ports';
import { createDatabaseIfMissing } from './postgres';
import { PrerequisiteError, requirePython, runScript } from './prerequisites';
import { copySqliteFiles } from './sqliteFiles';

const DEFAULT_REDIS_PORT = 6379;
const PORT_POLL_INTERVAL_MS = 200;

const children: ChildProcess[] = [];

function stopProcesses(): void {
  for (const child of children) child.kill();
}

/** When any process ends, the others end too. Only Expo reads the keyboard. */
function startProcess(
  [command, ...commandArguments]: [string, ...string[]],
  env: NodeJS.ProcessEnv,
  stdin: 'ignore' | 'inherit' = 'ignore',
): ChildProcess {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env,
    stdio: [stdin, 'inherit', 'inherit'],
  });
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopProcesses();
  });
  children.push(child);
  return child;
}

async function isRedisRunning(redisUrl: string | undefined): Promise<boolean> {
  const url = URL.parse(redisUrl ?? '');
  return url !== null && isPortOpen(Number(url.port || DEFAULT_REDIS_PORT), url.hostname);
}

runScript(async () => {
  const python = requirePython();
  const environment = loadEnvironment();
  const port = Number(environment.DEV_GATEWAY_PORT);
  await createDatabaseIfMissing(environment.DATABASE_URL);
  if (await isPortOpen(port)) {
    throw new PrerequisiteError(`Port ${port} is in use. Set another DEV_GATEWAY_PORT in .env.`);
  }
  const hasRedis = await isRedisRunning(environment.REDIS_URL);
  if (!hasRedis) console.warn('Redis is unreachable at REDIS_URL, so companies show no logos.');

  const { address } = await lanNetwork();
  const env = {
    // Nothing here needs an Expo account or Expo's servers.
    EXPO_OFFLINE: '1',
    DEV_GATEWAY_HOST: '0.0.0.0',
    DEV_GATEWAY_PUBLIC_URL: environment.EXPO_PUBLIC_GATEWAY_URL || `http://${address}:${port}`,
    ...environment,
    EXPO_PUBLIC_DEV_GATEWAY_PORT: String(port),
    REDIS_URL: hasRedis ? environment.REDIS_URL : '',
  };
  process.on('SIGINT', stopProcesses).on('SIGTERM', stopProcesses).on('SIGHUP', stopProcesses);

  const gateway = startProcess([python, '-m', 'dev.gateway'], env);
  while (!(await isPortOpen(port))) {
    if (gateway.exitCode !== null || gateway.signalCode !== null) return;
    await delay(PORT_POLL_INTERVAL_MS);
  }
  if (hasRedis) {
    const workerOptions = ['--quiet', '-A', 'dev.gateway.logos.worker', 'worker'];
    startProcess([python, '-m', 'celery', ...workerOptions], env);
  }
  copySqliteFiles();
  const expoOptions = ['start', 'dev', '--dev-client', ...process.argv.slice(2)];
  startProcess([process.execPath, require.resolve('expo/bin/cli'), ...expoOptions], env, 'inherit');
});
