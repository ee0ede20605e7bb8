import { and, eq } from 'drizzle-orm';
import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { getOnlyRow, isConstraintViolation } from '../../db/client.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { selectClasses } from './list-classes.ts';
import type { ClassDetail, ClassInput } from './schemas.ts';
import { classes } from './tables.ts';

function buildClassCondition(context: SchoolContext, classId: string) {
  return and(eq(classes.schoolId, context.school.id), eq(classes.id, classId));
}

function translateNameConflict(error: unknown): never {
  if (isConstraintViolation(error, 'classes_name_unique')) {
    throw new ApiError('NAME_IN_USE', 'Another class of the school has this name');
  }
  throw error;
}

/** Prevents a concurrent deletion until the transaction ends. */
export async function lockClass(
  context: SchoolContext,
  classId: string,
): Promise<typeof classes.$inferSelect> {
  const rows = await context.db
    .select()
    .from(classes)
    .where(buildClassCondition(context, classId))
    .for('no key update');
  return requireRow(rows, 'Class');
}

export async function getClassDetail(context: SchoolContext, classId: string): Promise<ClassDetail> {
  const rows = await selectClasses(context).where(buildClassCondition(context, classId));
  const { summary, notActivatedCount } = requireRow(rows, 'Class');
  return { ...summary, notActivatedCount, canDelete: summary.studentCount === 0 };
}

export function createClass(outerContext: UserContext, input: ClassInput): Promise<ClassDetail> {
  return runInTransaction(outerContext, async context => {
    const rows = await context.db
      .insert(classes)
      .values({ ...input, schoolId: context.school.id })
      .returning()
      .catch(translateNameConflict);
    const createdClass = getOnlyRow(rows);
    await recordAudit(context, 'classCreated', createdClass, { grade: input.grade });
    publishChange(context, 'admin', { roles: ['admin'] });
    return getClassDetail(context, createdClass.id);
  });
}

export function updateClass(
  outerContext: UserContext,
  classId: string,
  input: ClassInput,
): Promise<ClassDetail> {
  return runInTransaction(outerContext, async context => {
    const rows = await context.db
      .update(classes)
      .set(input)
      .where(buildClassCondition(context, classId))
      .returning()
      .catch(translateNameConflict);
    await recordAudit(context, 'classUpdated', requireRow(rows, 'Class'), { grade: input.grade });
    publishChange(context, 'admin', { roles: ['admin'] });
    return getClassDetail(context, classId);
  });
}

export function deleteClass(outerContext: UserContext, classId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const deletedClass = await lockClass(context, classId);
    const { canDelete, studentCount } = await getClassDetail(context, classId);
    if (!canDelete) throw new ApiError('CLASS_NOT_EMPTY', `The class has ${studentCount} active students`);
    await context.db.delete(classes).where(eq(classes.id, classId));
    await recordAudit(context, 'classDeleted', deletedClass);
    publishChange(context, 'admin', { roles: ['admin'] });
  });
}
