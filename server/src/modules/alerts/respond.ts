import { and, eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { markSubjectNotificationsRead } from '../notifications/subjects.ts';
import { notifyUsers } from '../notifications/service.ts';
import { buildAlertVisibilityCondition } from './queries.ts';
import type { Alert } from './schemas.ts';
import { publishAlertChange } from './service.ts';
import { alerts, type AlertRow } from './tables.ts';
import { getAlert } from './view.ts';

async function lockAlert(context: UserContext, alertId: string): Promise<AlertRow> {
  const alert = requireRow(
    await context.db
      .select()
      .from(alerts)
      .where(and(buildAlertVisibilityCondition(context), eq(alerts.id, alertId)))
      .for('no key update'),
    'Alert',
  );
  if (alert.kind === 'helpRequest' && alert.subjectUserId === context.actor.id) {
    throw new ApiError('FORBIDDEN', 'The sender of a help request can only withdraw it');
  }
  if (alert.status === 'resolved') throw new ApiError('ALERT_RESOLVED', 'Alert is already resolved');
  return alert;
}

/** The first acknowledgement is kept. A later one succeeds and returns it. */
export function acknowledgeAlert(outerContext: UserContext, alertId: string): Promise<Alert> {
  return runInTransaction(outerContext, async context => {
    const alert = await lockAlert(context, alertId);
    if (alert.status === 'open') {
      await context.db
        .update(alerts)
        .set({ status: 'acknowledged', acknowledgedAt: context.now, acknowledgedById: context.actor.id })
        .where(eq(alerts.id, alertId));
      if (alert.kind === 'helpRequest') {
        await notifyUsers(context, [alert.subjectId], {
          kind: 'helpRequestAcknowledged',
          subjectId: alertId,
          params: { name: context.actor.name },
        });
      }
      await publishAlertChange(context, alert);
    }
    await markSubjectNotificationsRead(context, alertId, ['alertOpened', 'alertEscalated']);
    return getAlert(context, alertId);
  });
}

export function resolveAlert(outerContext: UserContext, alertId: string, note: string): Promise<Alert> {
  return runInTransaction(outerContext, async context => {
    const alert = await lockAlert(context, alertId);
    await context.db
      .update(alerts)
      .set({
        status: 'resolved',
        resolvedAt: context.now,
        resolvedById: context.actor.id,
        resolutionType: 'manual',
        resolutionNote: note,
      })
      .where(eq(alerts.id, alertId));
    await publishAlertChange(context, alert);
    await markSubjectNotificationsRead(context, alertId, ['alertOpened', 'alertEscalated']);
    return getAlert(context, alertId);
  });
}
