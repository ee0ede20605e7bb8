import { runInTransaction, type UserContext } from '../../context.ts';
import { createFieldError } from '../../http/errors.ts';
import { channels, publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { canJoinClass, replaceClassesOfUser } from '../classes/members.ts';
import { releaseDormRolesOfUser } from '../dorm/release-user.ts';
import { publishApproverChange } from '../users/events.ts';
import { insertUserRow, updateUserRow } from '../users/service.ts';
import type { Role, User } from '../users/tables.ts';
import { assertNotLastAdmin, changeUser } from './user-changes.ts';
import { getAdminUserDetail } from './user-queries.ts';
import type { AdminUserDetail, UserCreation, UserUpdate } from './user-schemas.ts';

const PROFILE_FIELDS = ['name', 'accountNo', 'phone'] as const;

function assertClassesAllowed(role: Role, classIds: string[] = []): void {
  if (classIds.length > 0 && !canJoinClass(role)) {
    throw createFieldError('classIds', `Expected no classes for role ${role}`);
  }
}

export function createUser(outerContext: UserContext, input: UserCreation): Promise<AdminUserDetail> {
  const { classIds = [], phone = null, ...identity } = input;
  assertClassesAllowed(input.role, classIds);
  return runInTransaction(outerContext, async context => {
    const user = await insertUserRow(context, { ...identity, phone });
    await replaceClassesOfUser(context, user.id, classIds);
    await recordAudit(context, 'userCreated', user, { role: user.role });
    publishChange(context, 'admin', { roles: ['admin'] });
    publishApproverChange(context);
    return getAdminUserDetail(context, user.id);
  });
}

/** Classes, a bed and managed buildings grant access that depends on the role, so none carries over. */
async function changeRole(context: UserContext, user: User, role: Role): Promise<void> {
  await assertNotLastAdmin(context, user);
  await updateUserRow(context, user.id, { role });
  await replaceClassesOfUser(context, user.id, []);
  await releaseDormRolesOfUser(context, user.id);
  await recordAudit(context, 'userRoleChanged', user, { previousRole: user.role, role });
  // A socket joins its role's channel when it connects.
  context.events.disconnect([channels.user(user.id)]);
}

export function updateUser(
  outerContext: UserContext,
  userId: string,
  input: UserUpdate,
): Promise<AdminUserDetail> {
  return changeUser(outerContext, userId, async (context, user) => {
    const { role = user.role, classIds, ...profile } = input;
    assertClassesAllowed(role, classIds);
    if (role !== user.role) await changeRole(context, user, role);

    const changedFields: string[] = PROFILE_FIELDS.filter(
      field => profile[field] !== undefined && profile[field] !== user[field],
    );
    if (changedFields.length > 0) await updateUserRow(context, userId, profile);
    if (classIds && (await replaceClassesOfUser(context, userId, classIds))) changedFields.push('classes');
    if (changedFields.length > 0) {
      const subject = { id: userId, name: profile.name ?? user.name };
      await recordAudit(context, 'userUpdated', subject, { changedFields: changedFields.join(',') });
    }
  });
}
