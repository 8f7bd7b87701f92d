import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { PrerequisiteError } from './prerequisites';

const CONNECT_TIMEOUT_MS = 5_000;
const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

function parseDatabaseUrl(databaseUrl: string | undefined): URL {
  const url = URL.parse((databaseUrl ?? '').replace('+psycopg:', ':'));
  if (!url?.protocol.startsWith('postgres') || url.pathname.length < 2) {
    throw new PrerequisiteError(
      'DATABASE_URL must have the form postgresql://role:password@host:5432/database.',
    );
  }
  return url;
}

export function replaceDatabaseName(databaseUrl: string | undefined, name: string): string {
  const url = parseDatabaseUrl(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Names the cause of a failed connection or statement, and its fix. */
export function describeFailure(error: Error & { code?: string }, url: URL): string {
  const role = decodeURIComponent(url.username);
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `The role "${role}" in DATABASE_URL cannot create databases. As a superuser, run: ALTER ROLE ${escapeIdentifier(role)} CREATEDB;`;
  }
  // node-postgres reports a missing password itself, in an error without a code.
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS) || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the role "${role}" in DATABASE_URL (${error.message}). Put a valid role and password in DATABASE_URL in .env, or create one: createuser --createdb --pwprompt ${role}`;
  }
  if (error instanceof DatabaseError) {
    return `PostgreSQL at DATABASE_URL reported an error: ${error.message}`;
  }
  return `PostgreSQL is unreachable at ${url.host}, the address in DATABASE_URL. Start PostgreSQL, or correct DATABASE_URL in .env.`;
}

async function withAdminClient(
  databaseUrl: string | undefined,
  operation: (client: Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const url = parseDatabaseUrl(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = 'postgres';
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await operation(client, databaseName);
  } catch (error) {
    throw new PrerequisiteError(describeFailure(error as Error, url), { cause: error });
  } finally {
    await client.end();
  }
}

export function requirePostgres(databaseUrl: string | undefined): Promise<void> {
  return withAdminClient(databaseUrl, (client) => client.query('SELECT 1'));
}

export function createDatabaseIfMissing(databaseUrl: string | undefined): Promise<void> {
  return withAdminClient(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withAdminClient(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}
