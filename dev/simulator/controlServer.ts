import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import type { RequestBody } from '../../src/types/api';
import type { Simulator } from './simulator';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

async function handleRequest(simulator: Simulator, request: IncomingMessage): Promise<unknown> {
  const [, id, action] = /^\/terminals\/([\w-]+)\/(power|spend)$/.exec(request.url ?? '') ?? [];
  if (request.method === 'POST' && id) {
    const body = await json(request);
    if (action === 'spend') return simulator.recordSpend(id, body as RequestBody<'recordSpend'>);
    simulator.setPowered(id, (body as { isPowered: boolean }).isPowered);
  }
  return simulator.listTerminals();
}

/**
 * Lets the preview observe and operate the simulator, on the loopback interface only:
 * GET /terminals, POST /terminals/:id/power and POST /terminals/:id/spend.
 */
export async function startControlServer(simulator: Simulator, port: number): Promise<Server> {
  const server = createServer((request, response) => {
    const { origin } = request.headers;
    if (origin && !LOCAL_ORIGIN_PATTERN.test(origin)) return response.writeHead(403).end();
    response.setHeader('Access-Control-Allow-Origin', origin ?? 'null');
    return handleRequest(simulator, request).then(
      result => response.end(JSON.stringify(result)),
      (error: Error) => response.writeHead(400).end(error.message),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
