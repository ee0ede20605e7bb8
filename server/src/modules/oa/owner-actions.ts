import { eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { revokeLeaveFromChecks } from '../dorm/leave-checks.ts';
import { getOaRequest, lockOaRequest } from './requests.ts';
import { isLeaveInProgress, isOwnedBy, isUpcomingLeave } from './rules.ts';
import type { OaRequest } from './schemas.ts';
import { oaRequests, type OaRequestRow } from './tables.ts';
import { closeRequest, publishRequestChange } from './workflow.ts';

// Repeating an action that took effect succeeds, so that a retry is harmless.

function updateOwnRequest(
  outerContext: UserContext,
  requestId: string,
  applyUpdate: (context: UserContext, request: OaRequestRow) => Promise<void>,
): Promise<OaRequest> {
  return runInTransaction(outerContext, async context => {
    const request = await lockOaRequest(context, requestId);
    if (!isOwnedBy(request, context.actor.id)) {
      throw new ApiError(
        'FORBIDDEN',
        'Caller is neither the requester nor the teacher who filed the request',
      );
    }
    await applyUpdate(context, request);
    await publishRequestChange(context, request);
    return getOaRequest(context, requestId);
  });
}

export function withdrawOaRequest(outerContext: UserContext, requestId: string): Promise<OaRequest> {
  return updateOwnRequest(outerContext, requestId, async (context, request) => {
    if (request.status === 'withdrawn') return;
    if (request.status !== 'pending') throw new ApiError('ALREADY_DECIDED', `Request is ${request.status}`);
    await closeRequest(context, request, 'withdrawn');
  });
}

export function cancelLeave(outerContext: UserContext, requestId: string): Promise<OaRequest> {
  return updateOwnRequest(outerContext, requestId, async (context, request) => {
    if (request.status === 'cancelled') return;
    if (!isUpcomingLeave(request, context.now)) {
      throw new ApiError('OA_LEAVE_NOT_CANCELLABLE', 'Expected approved leave that has not started');
    }
    await closeRequest(context, request, 'cancelled');
    await revokeLeaveFromChecks(context, request.requesterId, request);
  });
}

export function endLeaveEarly(outerContext: UserContext, requestId: string): Promise<OaRequest> {
  return updateOwnRequest(outerContext, requestId, async (context, request) => {
    if (request.originalEndsAt) return;
    if (!isLeaveInProgress(request, context.now)) {
      throw new ApiError(
        'OA_LEAVE_NOT_IN_PROGRESS',
        'Expected approved leave that includes the current time',
      );
    }
    await context.db
      .update(oaRequests)
      .set({ endsAt: context.now, originalEndsAt: request.endsAt })
      .where(eq(oaRequests.id, requestId));
    await revokeLeaveFromChecks(context, request.requesterId, {
      startsAt: context.now,
      endsAt: request.endsAt,
    });
  });
}
