import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import concurrently from 'concurrently';
import { SIMULATOR_PORT } from '../simulator/address';

const PORTS = { server: 3000, Metro: 8081, preview: 8082, simulator: SIMULATOR_PORT };

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer().on('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

async function main(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    exitWithMessage("The server's packages are missing: run `npm ci --prefix server`.");
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port)))
      exitWithMessage(`Port ${port} (${name}) is in use: stop the program that holds it.`);
  }
  // The child prints its own one-line message when PostgreSQL is unreachable.
  const preparation = spawnSync('npx tsx dev/prepare-database.ts', {
    cwd: 'server',
    stdio: 'inherit',
    shell: true,
  });
  if (preparation.status !== 0) process.exit(1);

  console.log(`Preview http://localhost:${PORTS.preview}, Metro http://localhost:${PORTS.Metro}`);
  const { result } = concurrently(
    [
      { name: 'server', command: 'npm run --silent dev', cwd: 'server', env: { PORT: String(PORTS.server) } },
      { name: 'metro', command: `react-native start --no-interactive --port ${PORTS.Metro}` },
      { name: 'preview', command: `metro serve --config dev/metro.config.js --port ${PORTS.preview}` },
      {
        name: 'simulator',
        command: 'tsx dev/simulator/main.ts',
        env: { API_URL: `http://localhost:${PORTS.server}` },
      },
    ],
    { prefix: 'name', killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => process.exit(1));
}

void main();
