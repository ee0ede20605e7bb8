import { and, eq, gt, inArray, lt } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { executeIdempotently } from '../../db/idempotency.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { attachFiles } from '../files/service.ts';
import { notifyUsers } from '../notifications/service.ts';
import { lockUser } from '../users/queries.ts';
import { planApproval } from './approval-plan.ts';
import { getOaRequest } from './requests.ts';
import { oaRequestSchema, type CreateOaRequest, type OaRequest } from './schemas.ts';
import { oaRequests, oaSteps } from './tables.ts';
import { advanceRequest, publishRequestChange, recordDecision } from './workflow.ts';

async function assertNoLeaveOverlap(
  context: UserContext,
  requesterId: string,
  input: CreateOaRequest,
): Promise<void> {
  await lockUser(context, requesterId);
  const overlapCount = await context.db.$count(
    oaRequests,
    and(
      eq(oaRequests.requesterId, requesterId),
      eq(oaRequests.type, 'leave'),
      inArray(oaRequests.status, ['pending', 'approved']),
      lt(oaRequests.startsAt, input.endsAt),
      gt(oaRequests.endsAt, input.startsAt),
    ),
  );
  if (overlapCount === 0) return;
  const message = 'Period overlaps other pending or approved leave of the requester';
  throw new ApiError('OA_LEAVE_OVERLAP', message, { fields: [{ path: 'startsAt', message }] });
}

async function attachPhoto(context: UserContext, photoFileId: string): Promise<void> {
  const photo = getOnlyRow(await attachFiles(context, [photoFileId]));
  if (!photo.mediaType.startsWith('image/')) throw createFieldError('photoFileId', 'Expected an image');
}

export function createOaRequest(outerContext: UserContext, input: CreateOaRequest): Promise<OaRequest> {
  return executeIdempotently(outerContext, input, oaRequestSchema, async context => {
    const { db, actor } = context;
    const { type, startsAt, endsAt, reason, photoFileId, studentId } = input;
    const schoolId = context.school.id;
    const requesterId = studentId ?? actor.id;

    const { stepRoles, plan } = await planApproval(context, input);
    if (!plan.canSubmit) throw new ApiError('OA_NO_APPROVER', 'A step has no eligible approver');
    if (type === 'leave') await assertNoLeaveOverlap(context, requesterId, input);
    if (photoFileId) await attachPhoto(context, photoFileId);

    const request = getOnlyRow(
      await db
        .insert(oaRequests)
        .values({
          schoolId,
          requesterId,
          filedById: studentId ? actor.id : null,
          type,
          startsAt,
          endsAt,
          reason,
          photoFileId,
          status: 'pending',
          createdAt: context.now,
        })
        .returning(),
    );
    const requestId = request.id;
    await db
      .insert(oaSteps)
      .values(stepRoles.map((approverRole, stepIndex) => ({ schoolId, requestId, stepIndex, approverRole })));

    if (studentId) {
      await recordDecision(context, { requestId, stepIndex: 0 }, 'approved', null);
      await notifyUsers(context, [studentId], {
        kind: 'oaLeaveFiled',
        subjectId: requestId,
        params: { name: actor.name },
      });
    }
    await advanceRequest(context, request);
    await publishRequestChange(context, request);
    return getOaRequest(context, requestId);
  });
}
