import type { SchoolContext, UserContext } from '../../context.ts';
import type { AuditAction } from '../../contract/index.ts';
import { auditEntries, type AuditDetails } from './tables.ts';

/** Call it in the transaction of the change that it records. */
export async function recordAudit(
  context: SchoolContext | UserContext,
  action: AuditAction,
  subject: { id?: string; name: string },
  details: AuditDetails = {},
): Promise<void> {
  await context.db.insert(auditEntries).values({
    schoolId: context.school.id,
    actorId: 'actor' in context ? context.actor.id : null,
    action,
    subjectId: subject.id,
    subjectName: subject.name,
    details,
    at: context.now,
  });
}
