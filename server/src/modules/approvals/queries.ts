import { and, count, desc, eq, min, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { matchAnyId } from '../../db/columns.ts';
import { buildPage, buildTimeCursorCondition, type Page, type PageQuery } from '../../http/pagination.ts';
import { buildApproverCondition, buildPendingCondition } from '../bookings/conditions.ts';
import { bookings } from '../bookings/tables.ts';
import { selectBookings, toBooking } from '../bookings/view.ts';
import { buildApprovalQueueCondition } from '../oa/queries.ts';
import { listOaRequestsByIds } from '../oa/requests.ts';
import { oaRequests, oaSteps } from '../oa/tables.ts';
import type {
  Approval,
  ApprovalHistoryEntry,
  ApprovalKind,
  ApprovalListQuery,
  ApprovalSummary,
} from './schemas.ts';

interface ApprovalKey {
  kind: ApprovalKind;
  id: string;
}

function buildDecidableBookingCondition({ school, actor, now }: UserContext): SQL | undefined {
  return and(eq(bookings.schoolId, school.id), buildPendingCondition(now), buildApproverCondition(actor));
}

/** Loads the lab bookings and OA requests of `keys`, by id. */
async function loadApprovals(context: UserContext, keys: ApprovalKey[]): Promise<Map<string, Approval>> {
  const selectIds = (kind: ApprovalKind): string[] =>
    keys.filter(key => key.kind === kind).map(key => key.id);
  const bookingIds = selectIds('lab');
  const requestIds = selectIds('oa');
  const bookingRows =
    bookingIds.length > 0 ? await selectBookings(context).where(matchAnyId(bookings.id, bookingIds)) : [];
  const requests = requestIds.length > 0 ? await listOaRequestsByIds(context, requestIds) : [];
  const approvals: Approval[] = [
    ...bookingRows.map(row => ({
      kind: 'lab' as const,
      id: row.booking.id,
      booking: toBooking(context, row),
    })),
    ...requests.map(request => ({ kind: 'oa' as const, id: request.id, request })),
  ];
  return new Map(approvals.map(approval => [approval.id, approval]));
}

/** The lab bookings and OA requests that the caller can decide now. */
function buildPendingSubquery(context: UserContext) {
  return context.db
    .select({ kind: sql<ApprovalKind>`'lab'`.as('kind'), id: bookings.id, createdAt: bookings.createdAt })
    .from(bookings)
    .where(buildDecidableBookingCondition(context))
    .unionAll(
      context.db
        .select({
          kind: sql<ApprovalKind>`'oa'`.as('kind'),
          id: oaRequests.id,
          createdAt: oaRequests.createdAt,
        })
        .from(oaRequests)
        .where(buildApprovalQueueCondition(context)),
    )
    .as('pending');
}

/** One query on the partial indexes of pending rows, cheap enough for Home and the tab badge. */
export async function getApprovalSummary(context: UserContext): Promise<ApprovalSummary> {
  const pending = buildPendingSubquery(context);
  const summary = getOnlyRow(
    await context.db
      .select({
        count: count(),
        labCount: sql`count(*) filter (where ${pending.kind} = 'lab')`.mapWith(Number),
        oldestCreatedAt: min(pending.createdAt),
      })
      .from(pending),
  );
  return { ...summary, oaCount: summary.count - summary.labCount };
}

/** Newest first. */
export async function listPendingApprovals(
  context: UserContext,
  query: ApprovalListQuery,
): Promise<Page<Approval>> {
  const pending = buildPendingSubquery(context);
  const keys = await context.db
    .select()
    .from(pending)
    .where(
      and(
        query.kind && eq(pending.kind, query.kind),
        buildTimeCursorCondition(query.cursor, pending.createdAt, pending.id, 'desc'),
      ),
    )
    .orderBy(desc(pending.createdAt), desc(pending.id))
    .limit(query.limit + 1);
  const page = buildPage(keys, query.limit, key => [key.createdAt, key.id]);
  const approvals = await loadApprovals(context, page.items);
  return { ...page, items: page.items.flatMap(key => approvals.get(key.id) ?? []) };
}

/** The caller's decisions. Of two steps that they decided on one request, it selects the later. */
function buildDecisionSubquery({ db, actor }: UserContext) {
  return db
    .select({
      kind: sql<ApprovalKind>`'lab'`.as('kind'),
      id: bookings.id,
      isRejected: sql<boolean>`${bookings.status} = 'rejected'`.as('is_rejected'),
      comment: bookings.comment,
      decidedAt: bookings.decidedAt,
    })
    .from(bookings)
    .where(eq(bookings.approverId, actor.id))
    .unionAll(
      db
        .select({
          kind: sql<ApprovalKind>`'oa'`.as('kind'),
          id: oaSteps.requestId,
          isRejected: sql<boolean>`${oaSteps.decision} = 'rejected'`.as('is_rejected'),
          comment: oaSteps.comment,
          decidedAt: oaSteps.decidedAt,
        })
        .from(oaSteps)
        .where(
          sql`oa_steps.approver_id = ${actor.id} and not exists (
            select from oa_steps later where later.request_id = oa_steps.request_id
              and later.approver_id = oa_steps.approver_id and later.step_index > oa_steps.step_index)`,
        ),
    )
    .as('decisions');
}

/** Latest decision first. */
export async function listApprovalHistory(
  context: UserContext,
  query: PageQuery,
): Promise<Page<ApprovalHistoryEntry>> {
  const decisions = buildDecisionSubquery(context);
  const rows = await context.db
    .select()
    .from(decisions)
    .where(buildTimeCursorCondition(query.cursor, decisions.decidedAt, decisions.id, 'desc'))
    .orderBy(desc(decisions.decidedAt), desc(decisions.id))
    .limit(query.limit + 1);
  const page = buildPage(rows, query.limit, row => [row.decidedAt, row.id]);
  const approvals = await loadApprovals(context, page.items);
  const items = page.items.flatMap(({ id, isRejected, comment, decidedAt }): ApprovalHistoryEntry[] => {
    const approval = approvals.get(id);
    if (!approval || !decidedAt) return [];
    return [{ approval, decision: isRejected ? 'rejected' : 'approved', comment, decidedAt }];
  });
  return { ...page, items };
}
