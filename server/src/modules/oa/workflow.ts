import { and, eq } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { publishChange } from '../../realtime/events.ts';
import { applyLeaveToChecks, refreshPendingLeaveOnAlerts } from '../dorm/leave-checks.ts';
import { notifyUsers } from '../notifications/service.ts';
import { getUserSummary } from '../users/queries.ts';
import { STAFF_ROLES } from '../users/tables.ts';
import { listApprovers } from './queries.ts';
import { oaRequests, oaSteps, type OaRequestRow } from './tables.ts';

export async function findPendingStep(
  context: SchoolContext,
  requestId: string,
): Promise<typeof oaSteps.$inferSelect | undefined> {
  const [step] = await context.db
    .select()
    .from(oaSteps)
    .where(and(eq(oaSteps.requestId, requestId), eq(oaSteps.decision, 'pending')))
    .orderBy(oaSteps.stepIndex)
    .limit(1);
  return step;
}

export async function recordDecision(
  context: UserContext,
  step: { requestId: string; stepIndex: number },
  decision: 'approved' | 'rejected',
  comment: string | null,
): Promise<void> {
  await context.db
    .update(oaSteps)
    .set({ decision, comment, approverId: context.actor.id, decidedAt: context.now })
    .where(and(eq(oaSteps.requestId, step.requestId), eq(oaSteps.stepIndex, step.stepIndex)));
}

export async function closeRequest(
  context: SchoolContext,
  request: OaRequestRow,
  status: Exclude<OaRequestRow['status'], 'pending'>,
): Promise<void> {
  await context.db
    .update(oaRequests)
    .set({ status, closedAt: context.now })
    .where(eq(oaRequests.id, request.id));
}

/** Notifies the approvers of the next step, or approves the request when no step is left. Returns the status. */
export async function advanceRequest(
  context: UserContext,
  request: OaRequestRow,
): Promise<'pending' | 'approved'> {
  const step = await findPendingStep(context, request.id);
  if (!step) {
    await closeRequest(context, request, 'approved');
    if (request.type === 'leave') await applyLeaveToChecks(context, request.requesterId, request);
    return 'approved';
  }
  const approvers = await listApprovers(context, request.requesterId, step.approverRole);
  const requester = await getUserSummary(context, request.requesterId);
  await notifyUsers(
    context,
    approvers.map(approver => approver.id),
    { kind: 'oaApprovalRequested', subjectId: request.id, params: { name: requester.name } },
  );
  return 'pending';
}

/**
 * Refreshes the screens and absence alerts that show `request`.
 * Eligibility is not stored, so the change goes to every role that can hold a step.
 */
export async function publishRequestChange(context: SchoolContext, request: OaRequestRow): Promise<void> {
  if (request.type === 'leave') await refreshPendingLeaveOnAlerts(context, request.requesterId, request);
  publishChange(context, 'oa', { userIds: [request.requesterId], roles: STAFF_ROLES });
  publishChange(context, 'approvals', { roles: STAFF_ROLES });
}
