import { subDays, subMinutes } from 'date-fns';
import { and, eq, gte, isNull, lt, lte } from 'drizzle-orm';
import { runInTransaction, type SchoolContext } from '../../context.ts';
import { notifyUsers } from '../notifications/service.ts';
import { listAdminIds } from '../users/queries.ts';
import { ESCALATION_DELAY_MINUTES, POSITION_RETENTION_DAYS, URGENT_PRIORITY } from './rules.ts';
import { buildNotificationParams, publishAlertChange } from './service.ts';
import { alerts } from './tables.ts';

/** Notifies the administrators, once, of each urgent alert that nobody acknowledged in time. */
export function escalateAlerts(outerContext: SchoolContext): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const overdueAlerts = await context.db
      .update(alerts)
      .set({ escalatedAt: context.now })
      .where(
        and(
          eq(alerts.schoolId, context.school.id),
          eq(alerts.status, 'open'),
          gte(alerts.priority, URGENT_PRIORITY),
          lte(alerts.openedAt, subMinutes(context.now, ESCALATION_DELAY_MINUTES)),
          isNull(alerts.escalatedAt),
        ),
      )
      .returning();
    if (overdueAlerts.length === 0) return;

    const adminIds = await listAdminIds(context);
    for (const alert of overdueAlerts) {
      const recipientIds = adminIds.filter(adminId => adminId !== alert.subjectUserId);
      const params = await buildNotificationParams(context, alert);
      await notifyUsers(context, recipientIds, { kind: 'alertEscalated', subjectId: alert.id, params });
      await publishAlertChange(context, alert);
    }
  });
}

export async function purgeAlertPositions(context: SchoolContext): Promise<void> {
  await context.db
    .update(alerts)
    .set({ zoneId: null, latitude: null, longitude: null, positionRecordedAt: null })
    .where(
      and(
        eq(alerts.schoolId, context.school.id),
        lt(alerts.positionRecordedAt, subDays(context.now, POSITION_RETENTION_DAYS)),
      ),
    );
}
