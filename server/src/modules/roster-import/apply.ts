import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/client.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { schools } from '../schools/tables.ts';
import { runExclusively } from './concurrency.ts';
import { parseRoster } from './parse-roster.ts';
import { planImport } from './plan.ts';
import { getImport, getProgressDeadline, matchImport } from './queries.ts';
import type { RosterImport } from './schemas.ts';
import { rosterImports } from './tables.ts';
import { writePlan } from './write-plan.ts';

function createStaleError(): ApiError {
  return new ApiError('ROSTER_PREVIEW_STALE', 'The school changed after the preview; preview the file again');
}

/** An account number, bed or card number that a concurrent request took. */
function isConcurrentConflict(error: unknown): boolean {
  if (error instanceof ApiError)
    return error.code === 'DORM_BED_OCCUPIED' || error.code === 'CARD_NUMBER_IN_USE';
  return isConstraintViolation(error, 'users_account_no_unique');
}

/** Returns false if the import is applied, or if another request is applying it. */
async function claimImport(context: SchoolContext, importId: string): Promise<boolean> {
  const { appliedAt, progressReportedAt } = rosterImports;
  const isIdle = or(isNull(progressReportedAt), lte(progressReportedAt, getProgressDeadline()));
  const claimedRows = await context.db
    .update(rosterImports)
    .set({ progress: 0, progressReportedAt: new Date() })
    .where(and(matchImport(context, importId), isNull(appliedAt), isIdle))
    .returning({ id: rosterImports.id });
  return claimedRows.length > 0;
}

/** `context` must be outside the import's transaction. A `fraction` of null releases the claim. */
async function reportProgress(
  context: SchoolContext,
  importId: string,
  fraction: number | null,
): Promise<void> {
  await context.db
    .update(rosterImports)
    .set({ progress: fraction ?? 0, progressReportedAt: fraction === null ? null : new Date() })
    .where(and(matchImport(context, importId), isNull(rosterImports.appliedAt)));
  publishChange(context, 'rosterImports', { roles: ['admin'] });
}

async function executeImport(outerContext: SchoolContext | UserContext, importId: string): Promise<void> {
  const { content, encoding, fileName, planHash } = requireRow(
    await outerContext.db.select().from(rosterImports).where(matchImport(outerContext, importId)),
    'Roster import',
  );
  if (!content) return;
  const roster = await parseRoster(content, encoding);

  await runInTransaction(outerContext, async context => {
    // Editing a user takes the same lock, so no user changes between the comparison and the writes.
    await context.db
      .select({ id: schools.id })
      .from(schools)
      .where(eq(schools.id, context.school.id))
      .for('no key update');
    const plan = await planImport(context, roster);
    if (plan.hash !== planHash) throw createStaleError();

    const addedUserIds = await writePlan(context, plan, fraction =>
      reportProgress(outerContext, importId, fraction),
    );
    await context.db
      .update(rosterImports)
      .set({ content: null, progress: 1, addedUserIds, appliedAt: context.now })
      .where(matchImport(context, importId));
    const { added, changed } = plan.summary;
    await recordAudit(
      context,
      'rosterImported',
      { id: importId, name: fileName },
      { addedCount: added, changedCount: changed },
    );
    publishChange(context, 'admin', { roles: ['admin'] });
    publishChange(context, 'rosterImports', { roles: ['admin'] });
  });
}

/**
 * Applies a previewed import in one transaction, which continues if the caller disconnects.
 * A repeated call returns the import's current state.
 */
export async function applyImport(
  context: SchoolContext | UserContext,
  importId: string,
): Promise<RosterImport> {
  const { summary } = await getImport(context, importId);
  if (summary.errors > 0)
    throw new ApiError('ROSTER_HAS_ERRORS', `The preview has ${summary.errors} row errors`);

  if (await claimImport(context, importId)) {
    publishChange(context, 'rosterImports', { roles: ['admin'] });
    try {
      await runExclusively(() => executeImport(context, importId));
    } catch (error) {
      await reportProgress(context, importId, null);
      throw isConcurrentConflict(error) ? createStaleError() : error;
    }
  }
  return getImport(context, importId);
}
