import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Config } from './config.ts';
import type { Clock } from './context.ts';
import { createDatabase } from './db/client.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createPool } from './db/pool.ts';
import { createApp, type AppDependencies } from './http/app.ts';
import { startJobWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { startMetricsServer } from './metrics.ts';
import { createEventPublisher } from './realtime/event-publisher.ts';
import { createSocketServer } from './realtime/socket-server.ts';

const SOCKET_POOL_SIZE = 4;
/** Longer than a reverse proxy's idle timeout, so that the proxy is the side that closes a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 130_000;
const DRAIN_INTERVAL_MS = 50;

export interface ServerOptions {
  config: Config;
  clock: Clock;
  /** Defaults to `createApp`. */
  buildApp?: (dependencies: AppDependencies) => { fetch(request: Request): Response | Promise<Response> };
  /** Defaults to `startJobWorker`. */
  startWorker?: (...parameters: Parameters<typeof startJobWorker>) => Promise<{ stop(): Promise<void> }>;
}

export interface RunningServer {
  port: number;
  dependencies: AppDependencies;
  /** Stops accepting connections, and resolves once the requests and jobs in flight have finished. */
  stop(): Promise<void>;
}

/** Migrates the database, then starts the API, the socket server and the job worker. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, clock, buildApp = createApp, startWorker = startJobWorker } = options;
  await migrateDatabase(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const socketPool = createPool(config.DATABASE_URL, SOCKET_POOL_SIZE, logger);
  const db = createDatabase(pool);
  const io = createSocketServer(socketPool, db, logger);
  const metrics = config.METRICS_PORT
    ? await startMetricsServer(config.HOST, config.METRICS_PORT, pool, io)
    : undefined;
  const dependencies = {
    db,
    clock,
    logger,
    events: createEventPublisher(io),
    recordRequest: metrics?.recordRequest,
  };

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(buildApp(dependencies).fetch),
  );
  io.attach(httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const worker = await startWorker(pool, dependencies);

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      // A keep-alive connection would otherwise hold the server open: a busy one is told to close, an idle one is closed.
      httpServer.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      const drainTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_INTERVAL_MS);
      await Promise.all([io.close(), worker.stop()]);
      clearInterval(drainTimer);
      metrics?.stop();
      await Promise.all([pool.end(), socketPool.end()]);
    },
  };
}
