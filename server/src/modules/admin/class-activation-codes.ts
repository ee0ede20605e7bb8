import { and, eq, isNull } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import type { FileDownload } from '../../http/file-download.ts';
import type { Language } from '../../http/schemas.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { issueActivationCodes } from '../auth/activation-codes.ts';
import { buildActivationCodeSpreadsheet } from '../auth/activation-spreadsheet.ts';
import { lockClass } from '../classes/service.ts';
import { classMembers } from '../classes/tables.ts';
import { users } from '../users/tables.ts';

/** Reissues the codes of the class's active members who have no password yet. */
export function issueClassActivationCodes(
  outerContext: UserContext,
  classId: string,
  language: Language,
): Promise<FileDownload> {
  return runInTransaction(outerContext, async context => {
    const schoolClass = await lockClass(context, classId);
    const members = await context.db
      .select({ id: users.id })
      .from(classMembers)
      .innerJoin(users, eq(users.id, classMembers.userId))
      .where(and(eq(classMembers.classId, classId), eq(users.status, 'active'), isNull(users.passwordHash)))
      .orderBy(users.id);
    const issuedCodes = await issueActivationCodes(
      context,
      members.map(member => member.id),
    );
    await recordAudit(context, 'classActivationCodesIssued', schoolClass, { userCount: members.length });
    publishChange(context, 'admin', { roles: ['admin'] });
    return buildActivationCodeSpreadsheet(context, issuedCodes, language);
  });
}
