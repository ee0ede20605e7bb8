import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { ApiError } from '../../http/errors.ts';
import { classes, classMembers } from '../classes/tables.ts';
import { listOwnClasses } from '../classes/list-classes.ts';
import { MAX_FILE_BYTES } from '../files/schemas.ts';
import { users } from '../users/tables.ts';
import {
  NOTICE_LIMITS,
  type AudienceSummary,
  type ComposeOptions,
  type NoticeAudience,
  type RecipientCount,
} from './schemas.ts';

interface ResolvedAudience {
  summary: AudienceSummary;
  /** A condition on `users`: the audience's active members, without the author. */
  recipientCondition: SQL | undefined;
}

export async function getComposeOptions(context: UserContext): Promise<ComposeOptions> {
  const gradeRows = await context.db
    .selectDistinct({ grade: classes.grade })
    .from(classes)
    .where(eq(classes.schoolId, context.school.id))
    .orderBy(classes.grade);
  return {
    ...NOTICE_LIMITS,
    maxAttachmentBytes: MAX_FILE_BYTES,
    classes: await listOwnClasses(context),
    grades: gradeRows.map(row => row.grade),
  };
}

async function listAudienceNames(context: UserContext, audience: NoticeAudience): Promise<string[]> {
  if (audience.type === 'school') return [];
  if (audience.type === 'grade') return [...new Set(audience.grades)].sort((a, b) => a - b).map(String);

  const ownClasses = await listOwnClasses(context, matchAnyId(classes.id, audience.classIds));
  if (ownClasses.length !== new Set(audience.classIds).size) {
    throw new ApiError('NOT_FOUND', "audience.classIds contains a class that is not one of the caller's");
  }
  return ownClasses.map(ownClass => ownClass.name);
}

function buildMembershipCondition(context: UserContext, audience: NoticeAudience): SQL | undefined {
  if (audience.type === 'school') return undefined;
  const classCondition =
    audience.type === 'class'
      ? matchAnyId(classes.id, audience.classIds)
      : inArray(classes.grade, audience.grades);
  const memberIds = context.db
    .select({ userId: classMembers.userId })
    .from(classMembers)
    .innerJoin(classes, eq(classes.id, classMembers.classId))
    .where(and(eq(classes.schoolId, context.school.id), classCondition));
  return inArray(users.id, memberIds);
}

/** Throws NOT_FOUND if `audience` names a class that the caller may not address. */
export async function resolveAudience(
  context: UserContext,
  audience: NoticeAudience,
): Promise<ResolvedAudience> {
  return {
    summary: { type: audience.type, names: await listAudienceNames(context, audience) },
    recipientCondition: and(
      eq(users.schoolId, context.school.id),
      eq(users.status, 'active'),
      ne(users.id, context.actor.id),
      buildMembershipCondition(context, audience),
    ),
  };
}

export async function countRecipients(
  context: UserContext,
  audience: NoticeAudience,
): Promise<RecipientCount> {
  const { recipientCondition } = await resolveAudience(context, audience);
  return { recipientCount: await context.db.$count(users, recipientCondition) };
}
