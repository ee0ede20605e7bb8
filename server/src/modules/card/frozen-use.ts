import { subSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import { runInTransaction, type TerminalContext } from '../../context.ts';
import { findAlertDetails, openAlert } from '../alerts/service.ts';
import { notifyUsers } from '../notifications/service.ts';
import { listAdminIds } from '../users/queries.ts';
import { lockCard } from './ledger.ts';
import { cards } from './tables.ts';

/** Retries at a till within this interval produce one notification. */
const NOTIFICATION_INTERVAL_SECONDS = 60;

/** Alerts the administrators and notifies the holder. Call it after the refused spend has rolled back. */
export function reportFrozenCardUse(outerContext: TerminalContext, userId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { frozenUseReportedAt } = await lockCard(context, userId);
    const alertKey = { kind: 'frozenCardUse', subjectId: userId } as const;
    const previousDetails = await findAlertDetails(context, alertKey);
    await openAlert(context, {
      ...alertKey,
      subjectUserId: userId,
      recipientIds: await listAdminIds(context),
      details: { attemptCount: (previousDetails?.attemptCount ?? 0) + 1, lastAttemptAt: context.now },
      zoneId: context.terminal.zoneId,
    });

    if (frozenUseReportedAt && frozenUseReportedAt > subSeconds(context.now, NOTIFICATION_INTERVAL_SECONDS))
      return;
    await context.db.update(cards).set({ frozenUseReportedAt: context.now }).where(eq(cards.userId, userId));
    await notifyUsers(context, [userId], { kind: 'cardUseBlocked', urgent: true });
  });
}
