import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import { alertDetailsSchema, type AlertDetails } from './schemas.ts';
import { alertRecipients, alerts, type AlertRow } from './tables.ts';

/** Matches the alerts that the caller sees: all of the school's for an administrator. */
export function buildAlertVisibilityCondition({ school, actor }: UserContext): SQL | undefined {
  const recipientCondition = sql`${alerts.id} in (
    select alert_id from ${alertRecipients} where user_id = ${actor.id})`;
  return and(eq(alerts.schoolId, school.id), actor.role === 'admin' ? undefined : recipientCondition);
}

export function parseAlertDetails({ kind, details }: AlertRow): AlertDetails {
  return alertDetailsSchema.parse({ ...details, kind });
}

export async function listAlertRecipientIds(context: SchoolContext, alertId: string): Promise<string[]> {
  const rows = await context.db
    .select({ userId: alertRecipients.userId })
    .from(alertRecipients)
    .where(eq(alertRecipients.alertId, alertId));
  return rows.map(row => row.userId);
}

export type AlertPosition = Pick<
  AlertRow,
  'kind' | 'subjectId' | 'subjectUserId' | 'zoneId' | 'latitude' | 'longitude' | 'positionRecordedAt'
>;

/**
 * Returns the stored position of an alert that the caller sees, or throws NOT_FOUND.
 * The calling service must check that the caller may locate `subjectUserId`, and log the lookup.
 */
export async function getAlertPosition(context: UserContext, alertId: string): Promise<AlertPosition> {
  const { kind, subjectId, subjectUserId, zoneId, latitude, longitude, positionRecordedAt } = alerts;
  const rows = await context.db
    .select({ kind, subjectId, subjectUserId, zoneId, latitude, longitude, positionRecordedAt })
    .from(alerts)
    .where(and(buildAlertVisibilityCondition(context), eq(alerts.id, alertId)));
  return requireRow(rows, 'Alert');
}
