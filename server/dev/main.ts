import { parseConfig } from '../src/config.ts';
import { startServer } from '../src/server.ts';
import { createDevApp } from './app.ts';
import { createAdjustableClock } from './clock.ts';
import { createDevDatabase, DEV_DATABASE_URL } from './database.ts';
import { DEMO_LOGINS } from './demo/credentials.ts';
import { seedDemoSchool } from './demo/seed.ts';

await createDevDatabase();
const clock = createAdjustableClock();
const server = await startServer({
  config: parseConfig({ LOG_LEVEL: 'warn', ...process.env, DATABASE_URL: DEV_DATABASE_URL }),
  clock,
  buildApp: dependencies => createDevApp(dependencies, clock),
});
await seedDemoSchool(server.dependencies);

console.log(`API http://localhost:${server.port}, reference http://localhost:${server.port}/docs`);
console.table(DEMO_LOGINS);
