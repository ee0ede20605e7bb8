import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../src/context.ts';
import type { AppDependencies } from '../../src/http/app.ts';
import { schools } from '../../src/modules/schools/tables.ts';
import { getLocalDate } from '../../src/utils/school-time.ts';
import { DEMO_SCHOOL_CODE } from './credentials.ts';
import { seedAdmin } from './seed-admin.ts';
import { seedAlerts } from './seed-alerts.ts';
import { seedBookings } from './seed-bookings.ts';
import { seedCampus } from './seed-campus.ts';
import { seedCards } from './seed-cards.ts';
import { seedDorm } from './seed-dorm.ts';
import { seedHealth } from './seed-health.ts';
import { seedLocate } from './seed-locate.ts';
import { seedMessages } from './seed-messages.ts';
import { seedOa } from './seed-oa.ts';
import { seedSafety } from './seed-safety.ts';
import { seedUsers } from './seed-users.ts';
import type { DemoSchool } from './types.ts';

const FEATURE_SEEDERS = [
  seedBookings,
  seedOa,
  seedDorm,
  seedHealth,
  seedMessages,
  seedCards,
  seedLocate,
  seedAlerts,
  seedSafety,
  seedAdmin,
];

/** Creates the demo school with dates relative to the clock. Does nothing when it exists. */
export function seedDemoSchool({ db, events, clock }: AppDependencies): Promise<void> {
  return runInTransaction({ db, events, now: clock.now() }, async baseContext => {
    const [school] = await baseContext.db
      .insert(schools)
      .values({
        code: DEMO_SCHOOL_CODE,
        name: 'Riverside Academy',
        timezone: 'Asia/Shanghai',
        currency: 'CNY',
        emergencyPhone: '021 5550 0110',
      })
      .onConflictDoNothing()
      .returning();
    if (!school) return;

    const context = { ...baseContext, school };
    const users = await seedUsers(context);
    const demo: DemoSchool = {
      ...users,
      ...(await seedCampus(context, users)),
      context,
      today: getLocalDate(context.now, school.timezone),
      getUserContext: (user, now = context.now) => ({
        ...context,
        now,
        actor: { ...user, sessionId: randomUUID() },
      }),
    };
    for (const seedFeature of FEATURE_SEEDERS) await seedFeature(demo);
  });
}
