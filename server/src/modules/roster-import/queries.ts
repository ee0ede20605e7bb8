import { and, desc, eq, gt, isNotNull, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { SchoolContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, PROGRESS_TIMEOUT_MS } from './limits.ts';
import type { ImportOverview, PreviewUser, RosterImport, RowError, UserGroup } from './schemas.ts';
import { rosterImportEntries, rosterImports } from './tables.ts';

const RECENT_IMPORT_COUNT = 5;

export function matchImport(context: SchoolContext, importId: string): SQL | undefined {
  return and(eq(rosterImports.schoolId, context.school.id), eq(rosterImports.id, importId));
}

/** An import whose last progress report is older than this is not running. */
export function getProgressDeadline(): Date {
  return new Date(Date.now() - PROGRESS_TIMEOUT_MS);
}

async function listImports(context: SchoolContext, condition: SQL | undefined): Promise<RosterImport[]> {
  const { id, fileName, summary, progress, progressReportedAt, hasIssuedCodes, appliedAt } = rosterImports;
  const rows = await context.db
    .select({ id, fileName, summary, progress, progressReportedAt, hasIssuedCodes, appliedAt })
    .from(rosterImports)
    .where(condition)
    .orderBy(desc(appliedAt))
    .limit(RECENT_IMPORT_COUNT);

  return rows.map(({ progressReportedAt: reportedAt, ...row }) => {
    if (row.appliedAt) return { ...row, status: 'applied', canApply: false };
    if (reportedAt && reportedAt > getProgressDeadline())
      return { ...row, status: 'applying', canApply: false };
    const { added, changed, regradedClasses, errors } = row.summary;
    return { ...row, status: 'previewed', canApply: errors === 0 && added + changed + regradedClasses > 0 };
  });
}

export async function getImport(context: SchoolContext, importId: string): Promise<RosterImport> {
  return requireRow(await listImports(context, matchImport(context, importId)), 'Roster import');
}

export async function getImportOverview(context: SchoolContext): Promise<ImportOverview> {
  const isApplied = and(eq(rosterImports.schoolId, context.school.id), isNotNull(rosterImports.appliedAt));
  return {
    maxFileBytes: MAX_FILE_BYTES,
    maxRowCount: MAX_ROW_COUNT,
    recentImports: await listImports(context, isApplied),
  };
}

type EntryOf<Kind> = Kind extends 'errors' ? RowError : PreviewUser;

export async function listEntries<Kind extends UserGroup | 'errors'>(
  context: SchoolContext,
  importId: string,
  kind: Kind,
  { cursor, limit }: PageQuery,
): Promise<Page<EntryOf<Kind>>> {
  await getImport(context, importId);
  const [lastPosition] = cursor ? decodeCursor(cursor, z.tuple([z.int32()])) : [-1];
  const rows = await context.db
    .select()
    .from(rosterImportEntries)
    .where(
      and(
        eq(rosterImportEntries.importId, importId),
        eq(rosterImportEntries.kind, kind),
        gt(rosterImportEntries.position, lastPosition),
      ),
    )
    .orderBy(rosterImportEntries.position)
    .limit(limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, row => [row.position]);
  return { items: items.map(row => row.entry as EntryOf<Kind>), nextCursor };
}
