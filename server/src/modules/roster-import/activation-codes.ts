import { and, eq, isNull } from 'drizzle-orm';
import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import type { FileDownload } from '../../http/file-download.ts';
import type { Language } from '../../http/schemas.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { issueActivationCodes, type IssuedActivationCode } from '../auth/activation-codes.ts';
import { buildActivationCodeSpreadsheet } from '../auth/activation-spreadsheet.ts';
import { users } from '../users/tables.ts';
import { iterateBatches } from './batches.ts';
import { runExclusively } from './concurrency.ts';
import { matchImport } from './queries.ts';
import { rosterImports } from './tables.ts';

async function issueCodes(
  context: SchoolContext | UserContext,
  importId: string,
  language: Language,
): Promise<FileDownload> {
  const { addedUserIds, appliedAt, fileName } = requireRow(
    await context.db.select().from(rosterImports).where(matchImport(context, importId)).for('update'),
    'Roster import',
  );
  if (!appliedAt) throw new ApiError('ROSTER_NOT_APPLIED', 'The import has not been applied');

  const recipients = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(matchAnyId(users.id, addedUserIds), eq(users.status, 'active'), isNull(users.passwordHash)))
    .orderBy(users.id);
  const issuedCodes: IssuedActivationCode[] = [];
  for await (const userIds of iterateBatches(recipients.map(user => user.id))) {
    issuedCodes.push(...(await issueActivationCodes(context, userIds)));
  }

  await context.db.update(rosterImports).set({ hasIssuedCodes: true }).where(matchImport(context, importId));
  await recordAudit(
    context,
    'rosterActivationCodesIssued',
    { id: importId, name: fileName },
    { userCount: recipients.length },
  );
  publishChange(context, 'rosterImports', { roles: ['admin'] });
  return buildActivationCodeSpreadsheet(context, issuedCodes, language);
}

/** Issues codes to the import's added users who have not activated. Only hashes are stored, so each call voids the last. */
export function issueImportActivationCodes(
  outerContext: SchoolContext | UserContext,
  importId: string,
  language: Language,
): Promise<FileDownload> {
  return runExclusively(() =>
    runInTransaction(outerContext, context => issueCodes(context, importId, language)),
  );
}
