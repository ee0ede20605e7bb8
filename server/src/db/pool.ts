import pg from 'pg';
import type { Logger } from '../logger.ts';

const CONNECTION_TIMEOUT_MS = 8000;
const RECLAIM_DELAY_MS = 3000;

/** SQLSTATE classes 08 and 57P, too many connections, and Node's socket errors. */
const CONNECTION_ERROR_CODES =
  /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGES =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export function isConnectionFailure(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('code' in error && CONNECTION_ERROR_CODES.test(String(error.code))) return true;
  return CONNECTION_ERROR_MESSAGES.test(error.message) || isConnectionFailure(error.cause);
}

/**
 * Drizzle does not release a client whose BEGIN fails, nor does the socket.io adapter release one that was
 * disconnected. Without this, each database outage would shrink the pool for good.
 */
function reclaimClosedClients(pool: pg.Pool): void {
  const acquiredClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('error', () => {
      setTimeout(() => acquiredClients.has(client) && client.release(true), RECLAIM_DELAY_MS);
    }),
  );
}

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Compiling a query takes longer than any of ours takes to run.
    options: '-c jit=off',
  });
  // A connection that fails without an 'error' listener terminates the process.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  reclaimClosedClients(pool);
  return pool;
}
