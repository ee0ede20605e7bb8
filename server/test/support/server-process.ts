// A server in a child process, with its clock stopped at FIXED_TIME. It reports its port over IPC.
import { parseConfig } from '../../src/config.ts';
import { startServer } from '../../src/server.ts';

const server = await startServer({
  config: parseConfig({
    DATABASE_URL: process.env.DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
  }),
  clock: { now: () => new Date(process.env.FIXED_TIME) },
  // The database is shared with other tests, whose schools must not be changed by this process's jobs.
  startWorker: async () => ({ stop: async () => {} }),
});

process.send({ port: server.port });
process.once('disconnect', () => process.exit());
