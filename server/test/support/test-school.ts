import { eq } from 'drizzle-orm';
import { inject } from 'vitest';
import { createDatabase } from '../../src/db/client.ts';
import { createPool } from '../../src/db/pool.ts';
import { createApp } from '../../src/http/app.ts';
import { createLogger } from '../../src/logger.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { modules } from '../../src/modules/index.ts';
import { notificationRecipients, notifications } from '../../src/modules/notifications/tables.ts';
import { schools } from '../../src/modules/schools/tables.ts';
import { createApiClient } from './api-client.ts';
import { createFactories, insertSchool } from './factories.ts';

const defaultLogger = createLogger('error');
export const db = createDatabase(createPool(inject('databaseUrl'), 16, defaultLogger));

function createEventRecorder() {
  const recorder = {
    published: [],
    disconnected: [],
    /** What `publishWithAck` resolves to. */
    acknowledges: true,
    publish: (channelNames, name, payload) => recorder.published.push({ channelNames, name, payload }),
    disconnect: channelNames => recorder.disconnected.push(...channelNames),
    async publishWithAck(channelName, name, payload) {
      recorder.publish([channelName], name, payload);
      return recorder.acknowledges;
    },
  };
  return recorder;
}

/**
 * Creates a school with its own app and a stopped clock, by default at 09:00 on Monday 1 March 2027 in
 * Asia/Shanghai. Users and terminals are their rows plus the methods of an authenticated API client.
 */
export async function createTestSchool({
  time = '2027-03-01T09:00+08:00',
  logger = defaultLogger,
  ...overrides
} = {}) {
  const school = await insertSchool(db, overrides);
  const factories = createFactories(db, school.id);
  const events = createEventRecorder();
  let now = new Date(time);
  const app = createApp({ db, events, logger, clock: { now: () => now } });
  const getContext = () => ({ db, events, now, school });

  return {
    ...school,
    ...factories,
    app,
    events,
    getContext,
    anonymous: createApiClient(app),
    createClient: token => createApiClient(app, token),

    setTime(isoString) {
      now = new Date(isoString);
    },

    async createUser(role = 'student', userOverrides = {}) {
      const user = await factories.createUser(role, userOverrides);
      const tokens = await createSession(getContext(), user.id, 'Test phone');
      return { ...user, ...tokens, ...createApiClient(app, tokens.accessToken) };
    },

    async createTerminal(terminalOverrides = {}) {
      const terminal = await factories.createTerminal(terminalOverrides);
      return { ...terminal, ...createApiClient(app, terminal.key) };
    },

    async runJobs() {
      const [currentSchool] = await db.select().from(schools).where(eq(schools.id, school.id));
      for (const job of modules.flatMap(module => module.jobs))
        await job({ ...getContext(), school: currentSchool });
    },

    async listNotifications(user) {
      const rows = await db
        .select()
        .from(notificationRecipients)
        .innerJoin(notifications, eq(notifications.id, notificationRecipients.notificationId))
        .where(eq(notificationRecipients.userId, user.id))
        .orderBy(notifications.createdAt);
      return rows.map(row => row.notifications);
    },
  };
}
