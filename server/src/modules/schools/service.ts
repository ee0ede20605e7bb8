import { eq } from 'drizzle-orm';
import { runInTransaction, type BaseContext, type SchoolContext, type UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { channels } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import type { SchoolCreation, SchoolUpdate, SchoolView } from './schemas.ts';
import { schools, type School } from './tables.ts';
import { toSchoolView } from './view.ts';

/** Returns undefined when `input.code` is in use. */
export async function insertSchoolRow(
  context: BaseContext,
  input: SchoolCreation,
): Promise<School | undefined> {
  const [school] = await context.db.insert(schools).values(input).onConflictDoNothing().returning();
  return school;
}

/** Serialises transactions that check a school-wide invariant. */
export async function lockSchool({ db, school }: SchoolContext): Promise<void> {
  await db.select({ id: schools.id }).from(schools).where(eq(schools.id, school.id)).for('no key update');
}

export function updateSchool(outerContext: UserContext, input: SchoolUpdate): Promise<SchoolView> {
  return runInTransaction(outerContext, async context => {
    const school = getOnlyRow(
      await context.db.update(schools).set(input).where(eq(schools.id, context.school.id)).returning(),
    );
    await recordAudit(context, 'schoolUpdated', school, { emergencyPhone: school.emergencyPhone });
    context.events.publish([channels.school(school.id)], 'changed', { topic: 'account' });
    return toSchoolView(school, context.now);
  });
}
