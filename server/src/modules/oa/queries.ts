import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { buildSharedClassCondition } from '../classes/queries.ts';
import { buildManagedResidentCondition } from '../dorm/queries.ts';
import { oaRequests, type ApproverRole } from './tables.ts';

/** True when the user in `userIdColumn` has leave in `status` that includes `instant`. */
export function buildOnLeaveCondition(
  userIdColumn: SQLWrapper,
  instant: Date | SQLWrapper,
  status: 'approved' | 'pending' = 'approved',
): SQL {
  return sql`${userIdColumn} in (
    select requester_id from oa_requests
    where type = 'leave' and status = ${status} and starts_at <= ${instant} and ends_at > ${instant})`;
}

/** The end of the approved leave that includes `instant`, or null. `userIdColumn` must name its table. */
export function buildLeaveEndExpression(
  userIdColumn: SQLWrapper,
  instant: Date | SQLWrapper,
): SQL<Date | null> {
  return sql`(
    select max(ends_at) from oa_requests
    where requester_id = ${userIdColumn} and type = 'leave' and status = 'approved'
      and starts_at <= ${instant} and ends_at > ${instant})`.mapWith(oaRequests.endsAt);
}

/**
 * Stops PostgreSQL from rewriting an IN `condition` as a join. It then runs the subquery once for the whole
 * statement, and tests each row with a hash lookup.
 */
function preventJoinRewrite(condition: SQL): SQL {
  return sql`((${condition}) is true)`;
}

/**
 * Selects the `id` and `role` of the users who can decide a step now: the requester's active class teachers or
 * dorm managers, as `approverRole` says, or else the administrators. It never selects the requester, and
 * selects a teacher once for each class that they share.
 */
function buildApproverQuery(schoolId: string, requesterId: SQLWrapper, approverRole: SQLWrapper): SQL {
  const selectActiveIds = (role: ApproverRole): SQL =>
    sql`select id from users where school_id = ${schoolId} and role = ${role} and status = 'active'`;
  return sql`(
    with assigned as (
      select peer.user_id as id, 'teacher' as role
      from class_members own join class_members peer on peer.class_id = own.class_id
      where ${approverRole} = 'teacher' and own.user_id = ${requesterId} and peer.user_id <> ${requesterId}
        and ${preventJoinRewrite(sql`peer.user_id in (${selectActiveIds('teacher')})`)}
      union all
      select manager.user_id, 'dormManager' from dorm_assignments
      join dorm_rooms on dorm_rooms.id = dorm_assignments.dorm_room_id
      join dorm_managers manager on manager.building_id = dorm_rooms.building_id
      where ${approverRole} = 'dormManager' and dorm_assignments.user_id = ${requesterId}
        and manager.user_id <> ${requesterId}
        and ${preventJoinRewrite(sql`manager.user_id in (${selectActiveIds('dormManager')})`)})
    select id, role from assigned
    union all
    select id, 'admin' from (${selectActiveIds('admin')}) admins
    where id <> ${requesterId} and not exists (select from assigned))`;
}

export type Approver = { id: string; name: string; role: ApproverRole };

export async function listApprovers(
  context: SchoolContext,
  requesterId: string,
  approverRole: ApproverRole,
): Promise<Approver[]> {
  const query = buildApproverQuery(context.school.id, sql`${requesterId}::uuid`, sql`${approverRole}::text`);
  const { rows } = await context.db.execute<Approver>(sql`
    select id, name, role from users where id in (select id from ${query} approver) order by name, id`);
  return rows;
}

/** For a query on `oa_requests` without an alias: the role of the first undecided step. */
const currentApproverRole = sql<ApproverRole | null>`(
  select approver_role from oa_steps
  where request_id = oa_requests.id and decision = 'pending' and oa_requests.status = 'pending'
  order by step_index limit 1)`;

/** For a query on `oa_requests` without an alias: the role that can decide now, or null unless pending. */
export function buildWaitingRoleExpression({ school }: SchoolContext): SQL<ApproverRole | null> {
  const query = buildApproverQuery(school.id, sql`oa_requests.requester_id`, currentApproverRole);
  return sql`case when oa_requests.status = 'pending'
    then coalesce((select role from ${query} approver limit 1), 'admin') end`;
}

function buildEligibilityCondition({ school, actor }: UserContext, approverRole: SQLWrapper): SQL {
  const query = buildApproverQuery(school.id, sql`oa_requests.requester_id`, approverRole);
  return sql`${actor.id} in (select id from ${query} approver)`;
}

/** For a query on `oa_requests` without an alias: true when the caller can decide the request now. */
export function buildDecidableCondition(context: UserContext): SQL<boolean> {
  return sql`(oa_requests.school_id = ${context.school.id} and oa_requests.status = 'pending'
    and ${buildEligibilityCondition(context, currentApproverRole)})`;
}

/** For a query on `oa_requests` without an alias: true for its requester, its approvers and administrators. */
export function buildVisibleCondition(context: UserContext): SQL {
  const { school, actor } = context;
  const schoolCondition = sql`oa_requests.school_id = ${school.id}`;
  if (actor.role === 'admin') return schoolCondition;
  return sql`(${schoolCondition} and (oa_requests.requester_id = ${actor.id} or exists (
    select from oa_steps step where step.request_id = oa_requests.id
      and (step.approver_id = ${actor.id} or ${buildEligibilityCondition(context, sql`step.approver_role`)}))))`;
}

/**
 * Matches the same rows as `buildDecidableCondition`, for a scan of all the school's pending requests.
 * It skips the approver lookup for a requester outside a teacher's classes or a dorm manager's buildings.
 */
export function buildApprovalQueueCondition(context: UserContext): SQL {
  const { actor } = context;
  const decidableCondition = buildDecidableCondition(context);
  if (actor.role === 'admin') return decidableCondition;
  const buildRequesterCondition =
    actor.role === 'teacher' ? buildSharedClassCondition : buildManagedResidentCondition;
  const requesterCondition = buildRequesterCondition(oaRequests.requesterId, actor.id);
  return sql`(${preventJoinRewrite(requesterCondition)} and ${decidableCondition})`;
}
