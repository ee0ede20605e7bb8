import { addSeconds, subMinutes } from 'date-fns';
import { and, desc, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { listAlertRecipientIds, parseAlertDetails } from '../alerts/queries.ts';
import { alerts } from '../alerts/tables.ts';
import { selectAlerts, toAlertHistory } from '../alerts/view.ts';
import type { HelpRequest } from './schemas.ts';

const CALL_SUGGESTION_DELAY_SECONDS = 60;
const RESOLVED_VISIBILITY_MINUTES = 30;

/** A help request is an alert whose subject is its sender. Returns the caller's newest that matches. */
async function findHelpRequest(
  context: UserContext,
  condition: SQL | undefined,
): Promise<HelpRequest | null> {
  const [row] = await selectAlerts(context)
    .where(and(eq(alerts.subjectId, context.actor.id), eq(alerts.kind, 'helpRequest'), condition))
    // DESC puts nulls first, so the unresolved request precedes the resolved ones.
    .orderBy(desc(alerts.resolvedAt))
    .limit(1);
  if (!row) return null;

  const { alert } = row;
  const details = parseAlertDetails(alert);
  const { acknowledgement, resolution } = toAlertHistory(row);
  const recipientCount = (await listAlertRecipientIds(context, alert.id)).length;
  return {
    id: alert.id,
    note: details.kind === 'helpRequest' ? details.note : null,
    hasPosition: alert.positionRecordedAt !== null,
    recipientCount,
    sentAt: alert.openedAt,
    callSuggestedAt: addSeconds(alert.openedAt, recipientCount > 0 ? CALL_SUGGESTION_DELAY_SECONDS : 0),
    acknowledgement,
    // The resolution note is written for other staff.
    resolution: resolution && { at: resolution.at, type: resolution.type, userName: resolution.userName },
    canWithdraw: alert.status !== 'resolved',
  };
}

export async function getHelpRequest(context: UserContext, helpRequestId: string): Promise<HelpRequest> {
  const helpRequest = await findHelpRequest(context, eq(alerts.id, helpRequestId));
  if (!helpRequest) throw new ApiError('NOT_FOUND', 'Help request not found');
  return helpRequest;
}

/** Returns the caller's unresolved help request. */
export function findActiveHelpRequest(context: UserContext): Promise<HelpRequest | null> {
  return findHelpRequest(context, isNull(alerts.resolvedAt));
}

/** Returns the caller's unresolved help request, or else one that staff resolved recently. */
export function findCurrentHelpRequest(context: UserContext): Promise<HelpRequest | null> {
  const recentlyResolvedCondition = and(
    eq(alerts.resolutionType, 'manual'),
    gt(alerts.resolvedAt, subMinutes(context.now, RESOLVED_VISIBILITY_MINUTES)),
  );
  return findHelpRequest(context, or(isNull(alerts.resolvedAt), recentlyResolvedCondition));
}
