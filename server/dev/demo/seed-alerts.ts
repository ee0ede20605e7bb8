import { randomUUID } from 'node:crypto';
import { addMinutes, subHours, subMinutes } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/client.ts';
import { acknowledgeAlert, resolveAlert } from '../../src/modules/alerts/respond.ts';
import { openAlert, resolveAlertBySubject } from '../../src/modules/alerts/service.ts';
import { zones } from '../../src/modules/locate/tables.ts';
import { getItem } from './random.ts';
import type { DemoSchool } from './types.ts';

async function getZoneId({ context }: DemoSchool, name: string): Promise<string> {
  const condition = and(eq(zones.schoolId, context.school.id), eq(zones.name, name));
  return getOnlyRow(await context.db.select().from(zones).where(condition)).id;
}

async function seedRestrictedZoneAlert(demo: DemoSchool): Promise<void> {
  const { teacher, admin } = demo.accounts;
  const detectedAt = subHours(demo.context.now, 21);
  const { id } = await openAlert(
    { ...demo.context, now: detectedAt },
    {
      kind: 'restrictedZone',
      subjectId: randomUUID(),
      subjectUserId: getItem(demo.students, 9).id,
      recipientIds: [teacher.id, admin.id],
      details: { detectedAt },
      zoneId: await getZoneId(demo, 'Science Building roof'),
    },
  );
  await acknowledgeAlert(demo.getUserContext(teacher, addMinutes(detectedAt, 2)), id);
}

async function seedFrozenCardAlert(demo: DemoSchool): Promise<void> {
  const { admin } = demo.accounts;
  const holderId = getItem(demo.students, 45).id;
  const openedAt = subHours(demo.context.now, 75);
  const { id } = await openAlert(
    { ...demo.context, now: openedAt },
    {
      kind: 'frozenCardUse',
      subjectId: holderId,
      subjectUserId: holderId,
      recipientIds: [admin.id],
      details: { attemptCount: 2, lastAttemptAt: addMinutes(openedAt, 1) },
      zoneId: await getZoneId(demo, 'North Canteen'),
    },
  );
  await resolveAlert(
    demo.getUserContext(admin, addMinutes(openedAt, 40)),
    id,
    'The holder found the card and forgot to unfreeze it.',
  );
}

async function seedTerminalOutageAlert(demo: DemoSchool): Promise<void> {
  const { context, accounts } = demo;
  const openedAt = subHours(context.now, 122);
  const key = { kind: 'terminalsOffline', subjectId: context.school.id } as const;
  const terminals = demo.terminals
    .filter(terminal => terminal.type === 'doorLock')
    .slice(0, 3)
    .map(({ id, name }) => ({ id, name, offlineSince: subMinutes(openedAt, 5) }));
  await openAlert(
    { ...context, now: openedAt },
    { ...key, recipientIds: [accounts.admin.id], details: { terminals } },
  );
  await resolveAlertBySubject({ ...context, now: addMinutes(openedAt, 12) }, key);
}

/** Adds the kinds of alert that no other seeder raises. */
export async function seedAlerts(demo: DemoSchool): Promise<void> {
  await seedTerminalOutageAlert(demo);
  await seedFrozenCardAlert(demo);
  await seedRestrictedZoneAlert(demo);
}
