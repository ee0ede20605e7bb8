import { parseConfig } from './config.ts';
import { startServer } from './server.ts';

const server = await startServer({ config: parseConfig(process.env), clock: { now: () => new Date() } });
server.dependencies.logger.info({ port: server.port }, 'Server started');

async function stopServer(): Promise<void> {
  await server.stop();
  process.exit();
}
process.once('SIGINT', stopServer).once('SIGTERM', stopServer);
