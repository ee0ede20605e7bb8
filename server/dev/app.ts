import { isNull } from 'drizzle-orm';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createApp, type AppDependencies } from '../src/http/app.ts';
import { runDueJobs } from '../src/jobs/worker.ts';
import { terminals } from '../src/modules/terminals/tables.ts';
import type { AdjustableClock } from './clock.ts';
import { DEMO_LOGINS, getDemoTerminalKey } from './demo/credentials.ts';

/** The production app, plus CORS for the browser preview and the routes that its panel uses. */
export function createDevApp(dependencies: AppDependencies, clock: AdjustableClock): Hono {
  const app = new Hono();
  app.use(
    cors({
      origin: origin => (/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/.test(origin) ? origin : null),
      exposeHeaders: ['X-Server-Time', 'Content-Disposition'],
      maxAge: 600,
    }),
  );

  app.get('/dev/logins', http => http.json(DEMO_LOGINS));

  app.get('/dev/terminals', async http => {
    const rows = await dependencies.db.select().from(terminals).where(isNull(terminals.retiredAt));
    return http.json(rows.map(({ id, name, type }) => ({ id, name, type, key: getDemoTerminalKey(id) })));
  });

  app.post('/dev/clock', async http => {
    const { time } = await http.req.json<{ time: string | null }>();
    clock.setTime(time ? new Date(time) : null);
    await runDueJobs(dependencies);
    return http.json({ time: clock.now() });
  });

  return app.route('/', createApp(dependencies));
}
