// Real server processes (the compiled build) on a database of their own, all on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database.ts';
import { createDatabase } from '../../src/db/client.ts';

export async function createFaultDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const pool = new pg.Pool({ connectionString: url, max: 3 });
  // Dropping the database can close a connection before `end` has.
  pool.on('error', () => null);
  onTestFinished(async () => {
    await pool.end();
    await drop();
  });
  return { url, pool, db: createDatabase(pool), queryRows: async text => (await pool.query(text)).rows };
}

/** Resolves once the process listens. */
export async function startServerProcess(databaseUrl, environment = {}) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    env: { DATABASE_URL: databaseUrl, PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      line => line.includes('Server started') && resolve(JSON.parse(line).port),
    );
    void exit.then(([code]) => reject(new Error(`Server exited with code ${code} before listening`)));
  });
  return { child, exit, url: `http://127.0.0.1:${port}` };
}

/** A TCP relay in front of PostgreSQL whose connections a test can cut. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isCut = false;
  const server = createServer(client => {
    if (isCut) return client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket
        .setNoDelay()
        .on('error', () => peer.destroy())
        .on('close', () => peer.destroy())
        .pipe(peer);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    cutConnections() {
      isCut = true;
      sockets.forEach(socket => socket.destroy());
    },
    restoreConnections() {
      isCut = false;
    },
  };
}

export async function sendRequest(server, token, path, body = undefined) {
  const response = await fetch(server.url + path, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token}` },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(20_000),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}
