import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/campanile_dev';

/** Runs `operation` on the `postgres` maintenance database of the same PostgreSQL server. */
async function runMaintenance(operation: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = '/postgres';
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} as "${url.username}": start it, or set DATABASE_URL to postgres://user:password@host:port/campanile_dev.`,
    );
  }
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

export function createDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  return runMaintenance(async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

/** Creates an empty database beside the dev database, for one test or benchmark run. */
export async function createTemporaryDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `campanile_test_${randomUUID().slice(0, 8)}`;
  await runMaintenance(client => client.query(`create database ${name}`));
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    drop: () => runMaintenance(client => client.query(`drop database ${name} with (force)`)),
  };
}
