import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createAdaptorServer } from '@hono/node-server';
import type { Config } from './config.ts';
import type { Clock } from './context.ts';
import { createDatabase, createPool } from './db/client.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createApp, type AppDependencies } from './http/app.ts';
import { startJobWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { createEventPublisher, createSocketServer } from './realtime/socket-server.ts';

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
  stop(): Promise<void>;
}

/** Migrates the database, then starts the API, the socket server and the job worker. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, clock, buildApp = createApp, startWorker = startJobWorker } = options;
  await migrateDatabase(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  const db = createDatabase(pool);
  const io = createSocketServer(pool, db, logger);
  const dependencies = { db, clock, logger, events: createEventPublisher(io) };

  const httpServer = createAdaptorServer({ fetch: buildApp(dependencies).fetch });
  io.attach(httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const worker = await startWorker(pool, dependencies);

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      await Promise.all([io.close(), worker.stop()]);
      await pool.end();
    },
  };
}
