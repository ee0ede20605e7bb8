import { and, eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { notifyUsers } from '../notifications/service.ts';
import { buildDecidableCondition } from './queries.ts';
import { lockOaRequest } from './requests.ts';
import { oaRequests, oaSteps, type OaRequestRow } from './tables.ts';
import {
  advanceRequest,
  closeRequest,
  findPendingStep,
  publishRequestChange,
  recordDecision,
} from './workflow.ts';

interface OaDecision {
  decision: 'approved' | 'rejected';
  comment?: string;
  /** The step that the caller saw. A decision on another step is refused. */
  stepIndex?: number;
}

const NOTIFICATION_KIND_BY_STATUS = {
  pending: 'oaStepApproved',
  approved: 'oaApproved',
  rejected: 'oaRejected',
} as const;

async function requireDecidableStep(
  context: UserContext,
  request: OaRequestRow,
  expectedStepIndex: number | undefined,
): Promise<typeof oaSteps.$inferSelect> {
  const step = request.status === 'pending' ? await findPendingStep(context, request.id) : undefined;
  if (!step || step.stepIndex > (expectedStepIndex ?? step.stepIndex)) {
    throw new ApiError('ALREADY_DECIDED', `Step is no longer pending (request status ${request.status})`);
  }
  const condition = and(eq(oaRequests.id, request.id), buildDecidableCondition(context));
  const isEligible = (await context.db.$count(oaRequests, condition)) > 0;
  if (isEligible && step.stepIndex === (expectedStepIndex ?? step.stepIndex)) return step;

  // A class teacher or dorm manager holds only step 0, so at a later step theirs is decided.
  const isOwnStepDecided =
    step.stepIndex > 0 && context.actor.role !== 'admin' && context.actor.id !== request.requesterId;
  if (isOwnStepDecided) throw new ApiError('ALREADY_DECIDED', "The caller's step is already decided");
  throw new ApiError('FORBIDDEN', `Caller cannot decide step ${step.stepIndex}`);
}

/** Decides the current step. A rejection ends the request. */
export function decideOaRequest(
  outerContext: UserContext,
  requestId: string,
  { decision, comment, stepIndex }: OaDecision,
): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const request = await lockOaRequest(context, requestId);
    const step = await requireDecidableStep(context, request, stepIndex);

    await recordDecision(context, step, decision, comment ?? null);
    if (decision === 'rejected') await closeRequest(context, request, 'rejected');
    const status = decision === 'rejected' ? decision : await advanceRequest(context, request);

    const ownerIds = [request.requesterId, request.filedById].filter(id => id !== null);
    await notifyUsers(context, ownerIds, {
      kind: NOTIFICATION_KIND_BY_STATUS[status],
      subjectId: requestId,
      params: { name: context.actor.name },
    });
    await publishRequestChange(context, request);
  });
}
