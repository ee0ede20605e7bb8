import type { UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { decideLabBooking } from '../bookings/lab-decisions.ts';
import { decideOaRequest } from '../oa/decide-request.ts';
import type { ApprovalBatch, ApprovalBatchResult, ApprovalDecision } from './schemas.ts';

export async function decideApproval(context: UserContext, decision: ApprovalDecision): Promise<void> {
  if (decision.kind === 'lab') await decideLabBooking(context, decision.id, decision);
  else await decideOaRequest(context, decision.id, decision);
}

/** Each item has its own transaction, so a refused item does not undo the others. */
export async function approveBatch(
  context: UserContext,
  { items }: ApprovalBatch,
): Promise<ApprovalBatchResult> {
  const failures: ApprovalBatchResult['failures'] = [];
  for (const item of items) {
    try {
      await decideApproval(context, { ...item, decision: 'approved' });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      failures.push({ id: item.id, code: error.code });
    }
  }
  return { approvedCount: items.length - failures.length, failures };
}
