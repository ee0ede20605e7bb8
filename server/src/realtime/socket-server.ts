import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';
import type { Database } from '../db/client.ts';
import { ApiError } from '../http/errors.ts';
import type { Logger } from '../logger.ts';
import { authenticateUser } from '../modules/auth/sessions.ts';
import { authenticateTerminal } from '../modules/terminals/authentication.ts';
import { channels } from './events.ts';

async function listCallerChannels(db: Database, credentials: Record<string, unknown>): Promise<string[]> {
  if (typeof credentials.terminalKey === 'string') {
    const { terminal } = await authenticateTerminal(db, credentials.terminalKey);
    return [channels.terminal(terminal.id)];
  }
  const accessToken = typeof credentials.accessToken === 'string' ? credentials.accessToken : '';
  const { actor, school } = await authenticateUser(db, accessToken);
  return [
    channels.user(actor.id),
    channels.session(actor.sessionId),
    channels.school(school.id),
    channels.role(school.id, actor.role),
  ];
}

/** Longer than the adapter takes to listen again after losing its connection. */
const RESYNC_DELAY_MS = 4000;

/** WebSocket transport only, so that several server processes need no sticky sessions. `pool` is the adapter's own. */
export function createSocketServer(pool: pg.Pool, db: Database, logger: Logger): Server {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(pool, { errorHandler: error => logger.warn({ error }, 'Event fan-out failed') }),
  });

  // Events from other processes are lost while the adapter is not listening. Closing the transports makes
  // every client reconnect, authenticate again and refetch.
  let resyncTimer: NodeJS.Timeout | undefined;
  const closeTransports = (): void => io.of('/').sockets.forEach(socket => socket.conn.close());
  pool.on('connect', client =>
    client.once('error', () => {
      clearTimeout(resyncTimer);
      resyncTimer = setTimeout(closeTransports, RESYNC_DELAY_MS).unref();
    }),
  );

  io.use(async (socket, next) => {
    try {
      await socket.join(await listCallerChannels(db, socket.handshake.auth));
      next();
    } catch (error) {
      if (!(error instanceof ApiError)) logger.error({ error }, 'Socket authentication failed');
      next(new Error(error instanceof ApiError ? error.code : 'INTERNAL_ERROR'));
    }
  });
  return io;
}
