import { and, asc, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import type { FileDownload } from '../../http/file-download.ts';
import { buildPage, buildTimeCursorCondition, type Page, type PageQuery } from '../../http/pagination.ts';
import { countCoveredNights } from '../dorm/rules.ts';
import { readFile } from '../files/service.ts';
import { userSummaryColumns } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { buildDecidableCondition, buildVisibleCondition, buildWaitingRoleExpression } from './queries.ts';
import { isLeaveInProgress, isOwnedBy, isUpcomingLeave } from './rules.ts';
import type { OaRequest, OaStep } from './schemas.ts';
import { oaRequests, oaSteps, type OaRequestRow } from './tables.ts';

interface Selection {
  condition: SQL | undefined;
  direction: 'asc' | 'desc';
  limit: number;
}

async function listSteps(context: UserContext, requestIds: string[]): Promise<Map<string, OaStep[]>> {
  const rows = await context.db
    .select({
      requestId: oaSteps.requestId,
      approverRole: oaSteps.approverRole,
      decision: oaSteps.decision,
      approver: { id: users.id, name: users.name, role: users.role },
      comment: oaSteps.comment,
      decidedAt: oaSteps.decidedAt,
    })
    .from(oaSteps)
    .leftJoin(users, eq(users.id, oaSteps.approverId))
    .where(matchAnyId(oaSteps.requestId, requestIds))
    .orderBy(oaSteps.stepIndex);
  const stepsByRequestId = new Map<string, OaStep[]>(requestIds.map(id => [id, []]));
  for (const { requestId, ...step } of rows) stepsByRequestId.get(requestId)?.push(step);
  return stepsByRequestId;
}

async function selectRequests(context: UserContext, selection: Selection): Promise<OaRequest[]> {
  const { actor, now, school } = context;
  const orderColumn = selection.direction === 'asc' ? asc : desc;
  const rows = await context.db
    .select({
      request: oaRequests,
      requester: userSummaryColumns,
      filedByName: sql<
        string | null
      >`(select name from users filer where filer.id = oa_requests.filed_by_id)`,
      isResident: sql<boolean>`exists (select from dorm_assignments where user_id = oa_requests.requester_id)`,
      waitingForRole: buildWaitingRoleExpression(context),
      canDecide: buildDecidableCondition(context),
    })
    .from(oaRequests)
    .innerJoin(users, eq(users.id, oaRequests.requesterId))
    .where(selection.condition)
    .orderBy(orderColumn(oaRequests.createdAt), orderColumn(oaRequests.id))
    .limit(selection.limit);
  const stepsByRequestId = await listSteps(
    context,
    rows.map(row => row.request.id),
  );

  return rows.map(({ request, isResident, ...row }) => {
    const { id, type, status, startsAt, endsAt, originalEndsAt, reason, createdAt, closedAt } = request;
    const steps = stepsByRequestId.get(id) ?? [];
    const isOwner = isOwnedBy(request, actor.id);
    return {
      id,
      type,
      status,
      startsAt,
      endsAt,
      originalEndsAt,
      reason,
      createdAt,
      closedAt,
      steps,
      ...row,
      hasPhoto: request.photoFileId !== null,
      dormNightCount:
        type === 'leave' && isResident ? countCoveredNights(startsAt, endsAt, school.timezone) : 0,
      currentStepIndex: status === 'pending' ? steps.findIndex(step => step.decision === 'pending') : null,
      canWithdraw: isOwner && status === 'pending',
      canCancel: isOwner && isUpcomingLeave(request, now),
      canEndEarly: isOwner && isLeaveInProgress(request, now),
    };
  });
}

async function selectPage(
  context: UserContext,
  condition: SQL | undefined,
  direction: Selection['direction'],
  { cursor, limit }: PageQuery,
): Promise<Page<OaRequest>> {
  const cursorCondition = buildTimeCursorCondition(cursor, oaRequests.createdAt, oaRequests.id, direction);
  const requests = await selectRequests(context, {
    condition: and(condition, cursorCondition),
    direction,
    limit: limit + 1,
  });
  return buildPage(requests, limit, request => [request.createdAt, request.id]);
}

/** Returns those of `requestIds` that the caller may see, newest first. */
export function listOaRequestsByIds(context: UserContext, requestIds: string[]): Promise<OaRequest[]> {
  const condition = and(matchAnyId(oaRequests.id, requestIds), buildVisibleCondition(context));
  return selectRequests(context, { condition, direction: 'desc', limit: requestIds.length });
}

export async function getOaRequest(context: UserContext, requestId: string): Promise<OaRequest> {
  return requireRow(await listOaRequestsByIds(context, [requestId]), 'Request');
}

/** Lists the requests that the caller made or filed for a student, newest first. */
export function listOwnOaRequests(context: UserContext, query: PageQuery): Promise<Page<OaRequest>> {
  const { id } = context.actor;
  return selectPage(context, or(eq(oaRequests.requesterId, id), eq(oaRequests.filedById, id)), 'desc', query);
}

/** Lists the caller's newest pending requests. */
export function listOwnPendingOaRequests(context: UserContext, limit: number): Promise<OaRequest[]> {
  const condition = and(eq(oaRequests.requesterId, context.actor.id), eq(oaRequests.status, 'pending'));
  return selectRequests(context, { condition, direction: 'desc', limit });
}

function buildVisibleRequestQuery(context: UserContext, requestId: string) {
  return context.db
    .select()
    .from(oaRequests)
    .where(and(eq(oaRequests.id, requestId), buildVisibleCondition(context)));
}

/** The lock makes decisions, withdrawals and cancellations of one request take turns. */
export async function lockOaRequest(context: UserContext, requestId: string): Promise<OaRequestRow> {
  return requireRow(await buildVisibleRequestQuery(context, requestId).for('no key update'), 'Request');
}

export async function readOaPhoto(context: UserContext, requestId: string): Promise<FileDownload> {
  const { photoFileId } = requireRow(await buildVisibleRequestQuery(context, requestId), 'Request');
  if (photoFileId === null) throw new ApiError('NOT_FOUND', 'Request has no photo');
  return readFile(context, photoFileId);
}
