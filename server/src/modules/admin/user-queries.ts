import { and, eq, gt, isNotNull, ne, sql } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import {
  buildPage,
  buildTextCursorCondition,
  buildTimeCursorCondition,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { activationCodes, passwordResetRequests, signInFailures } from '../auth/tables.ts';
import { maskPhone } from '../users/account.ts';
import { buildUserFilterCondition } from '../users/list-users.ts';
import { userSummaryColumns } from '../users/queries.ts';
import { users, type User } from '../users/tables.ts';
import type {
  AccountStatus,
  AdminUser,
  AdminUserDetail,
  AdminUserListQuery,
  PasswordResetRequest,
} from './user-schemas.ts';

/** The query must left-join `signInFailures` on `buildLockoutCondition`. */
const accountStatus = sql<AccountStatus>`case
  when ${users.status} = 'disabled' then 'disabled'
  when ${users.passwordHash} is null then 'notActivated'
  when ${signInFailures.lockedUntil} is not null then 'locked'
  else 'active' end`;

function buildLockoutCondition({ school, now }: SchoolContext) {
  return and(
    eq(signInFailures.schoolCode, school.code),
    eq(signInFailures.accountNo, users.accountNo),
    gt(signInFailures.lockedUntil, now),
  );
}

export async function listAdminUsers(
  context: UserContext,
  query: AdminUserListQuery,
): Promise<Page<AdminUser>> {
  const rows = await context.db
    .select({ ...userSummaryColumns, status: accountStatus })
    .from(users)
    .leftJoin(signInFailures, buildLockoutCondition(context))
    .where(
      and(
        eq(users.schoolId, context.school.id),
        buildUserFilterCondition(query),
        buildTextCursorCondition(query.cursor, users.name, users.id),
        query.status && eq(accountStatus, query.status),
      ),
    )
    .orderBy(users.name, users.id)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, row => [row.name, row.id]);
}

/** An administrator who is disabled or has no password yet cannot take over, and so does not count. */
export async function isLastAdmin(context: SchoolContext, user: Pick<User, 'id' | 'role'>): Promise<boolean> {
  if (user.role !== 'admin') return false;
  const otherAdminCount = await context.db.$count(
    users,
    and(
      eq(users.schoolId, context.school.id),
      eq(users.role, 'admin'),
      eq(users.status, 'active'),
      isNotNull(users.passwordHash),
      ne(users.id, user.id),
    ),
  );
  return otherAdminCount === 0;
}

export async function getAdminUserDetail(context: SchoolContext, userId: string): Promise<AdminUserDetail> {
  const rows = await context.db
    .select({
      ...userSummaryColumns,
      status: accountStatus,
      phone: users.phone,
      classIds: sql<string[]>`array(select class_id from class_members where user_id = ${users.id})`,
      lockedUntil: signInFailures.lockedUntil,
      activationCodeExpiresAt: activationCodes.expiresAt,
      passwordResetRequestedAt: passwordResetRequests.requestedAt,
    })
    .from(users)
    .leftJoin(signInFailures, buildLockoutCondition(context))
    .leftJoin(
      activationCodes,
      and(eq(activationCodes.userId, users.id), gt(activationCodes.expiresAt, context.now)),
    )
    .leftJoin(passwordResetRequests, eq(passwordResetRequests.userId, users.id))
    .where(and(eq(users.schoolId, context.school.id), eq(users.id, userId)));
  const { phone, ...user } = requireRow(rows, 'User');
  return { ...user, phoneMasked: maskPhone(phone), isLastAdmin: await isLastAdmin(context, user) };
}

/** Oldest first. */
export async function listPasswordResetRequests(
  context: SchoolContext,
  query: PageQuery,
): Promise<Page<PasswordResetRequest>> {
  const { requestedAt, userId, schoolId } = passwordResetRequests;
  const rows = await context.db
    .select({ user: userSummaryColumns, requestedAt })
    .from(passwordResetRequests)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        eq(schoolId, context.school.id),
        buildTimeCursorCondition(query.cursor, requestedAt, userId, 'asc'),
      ),
    )
    .orderBy(requestedAt, userId)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, row => [row.requestedAt, row.user.id]);
}
