import { parseConfig } from './config.ts';
import { startServer } from './server.ts';

const server = await startServer({ config: parseConfig(process.env), clock: { now: () => new Date() } });
server.dependencies.logger.info({ port: server.port }, 'Server started');

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
