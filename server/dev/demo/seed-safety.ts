import { randomUUID } from 'node:crypto';
import { addMinutes, addSeconds } from 'date-fns';
import { and, eq, lt, sql } from 'drizzle-orm';
import { acknowledgeAlert, resolveAlert } from '../../src/modules/alerts/respond.ts';
import { openHelpRequest } from '../../src/modules/help-requests/service.ts';
import { notificationRecipients } from '../../src/modules/notifications/tables.ts';
import { answerRollCall, markEntry } from '../../src/modules/roll-calls/entries.ts';
import { endRollCall, startRollCall } from '../../src/modules/roll-calls/lifecycle.ts';
import { rollCallEntries } from '../../src/modules/roll-calls/tables.ts';
import { addCalendarDays, getLocalInstant } from '../../src/utils/school-time.ts';
import { getItem } from './random.ts';
import type { DemoSchool } from './types.ts';

function getPastInstant(demo: DemoSchool, daysAgo: number, minuteOfDay: number): Date {
  return getLocalInstant(addCalendarDays(demo.today, -daysAgo), minuteOfDay, demo.context.school.timezone);
}

async function seedResolvedHelpRequest(demo: DemoSchool): Promise<void> {
  const sentAt = getPastInstant(demo, 2, 16 * 60 + 42);
  const { id } = await openHelpRequest(demo.getUserContext(getItem(demo.students, 11), sentAt), 'button', {
    note: 'Running track, by the north gate. I think I twisted my ankle.',
    position: { latitude: 31.2311, longitude: 121.4729 },
  });
  const { teacher } = demo.accounts;
  await acknowledgeAlert(demo.getUserContext(teacher, addSeconds(sentAt, 35)), id);
  await resolveAlert(
    demo.getUserContext(teacher, addMinutes(sentAt, 24)),
    id,
    'Walked to the clinic together. A mild sprain; parents informed.',
  );
}

async function seedEndedDrill(demo: DemoSchool): Promise<void> {
  const { admin, teacher, student } = demo.accounts;
  const startedAt = getPastInstant(demo, 4, 10 * 60 + 15);
  const { id } = await startRollCall(demo.getUserContext(admin, startedAt), {
    idempotencyKey: randomUUID(),
    kind: 'drill',
    message: 'Fire drill. Leave by the nearest stairs and meet on the sports field.',
  });

  // One statement answers for about 99% of the students, each within 4 minutes.
  const secondsToAnswer = sql`abs(hashtext(${rollCallEntries.userId}::text) % 240)`;
  await demo.context.db
    .update(rollCallEntries)
    .set({
      status: 'safe',
      answer: 'safe',
      receivedAt: addSeconds(startedAt, 2),
      statusChangedAt: sql`${startedAt}::timestamptz + ${secondsToAnswer} * interval '1 second'`,
    })
    .where(and(eq(rollCallEntries.rollCallId, id), sql`${secondsToAnswer} >= 2`));
  await answerRollCall(demo.getUserContext(student, addSeconds(startedAt, 48)), id, 'safe');
  for (const markedStudent of demo.students.slice(2, 14)) {
    await markEntry(
      demo.getUserContext(teacher, addMinutes(startedAt, 6)),
      { id, userId: markedStudent.id },
      { status: 'safe', previousStatus: 'unaccounted' },
    );
  }

  await endRollCall(demo.getUserContext(admin, addMinutes(startedAt, 11)), id);
}

export async function seedSafety(demo: DemoSchool): Promise<void> {
  await seedEndedDrill(demo);
  await seedResolvedHelpRequest(demo);

  // The demo's users have read everything from before yesterday.
  const { schoolId, createdAt } = notificationRecipients;
  await demo.context.db
    .update(notificationRecipients)
    .set({ readAt: createdAt })
    .where(and(eq(schoolId, demo.context.school.id), lt(createdAt, getPastInstant(demo, 1, 0))));
}
