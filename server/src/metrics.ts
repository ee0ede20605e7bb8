import { once } from 'node:events';
import { createServer } from 'node:http';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Server as SocketServer } from 'socket.io';

export interface RequestRecord {
  operationId: string;
  status: number;
  durationMs: number;
}

export interface MetricsServer {
  recordRequest(record: RequestRecord): void;
  stop(): void;
}

/** Serves Prometheus metrics on a port of its own, which the reverse proxy does not expose. */
export async function startMetricsServer(
  host: string,
  port: number,
  pool: pg.Pool,
  io: SocketServer,
): Promise<MetricsServer> {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  const requestDuration = new Histogram({
    name: 'campanile_request_duration_seconds',
    help: 'Duration of API requests',
    labelNames: ['operation', 'status'],
    buckets: [0.005, 0.02, 0.05, 0.2, 1, 5],
    registers,
  });
  const socketCount = new Gauge({
    name: 'campanile_sockets',
    help: 'Connected phones and terminals',
    registers,
  });
  const waitingCount = new Gauge({
    name: 'campanile_pool_waiting',
    help: 'Queries waiting for a database connection',
    registers,
  });

  const server = createServer(async (_request, response) => {
    socketCount.set(io.of('/').sockets.size);
    waitingCount.set(pool.waitingCount);
    response.setHeader('Content-Type', register.contentType).end(await register.metrics());
  });
  await once(server.listen(port, host), 'listening');

  return {
    recordRequest: ({ operationId, status, durationMs }) =>
      requestDuration.observe({ operation: operationId, status }, durationMs / 1000),
    stop: () => server.close(),
  };
}
