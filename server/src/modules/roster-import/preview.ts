import { sql } from 'drizzle-orm';
import { runInTransaction, type SchoolContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { iterateBatches } from './batches.ts';
import { runExclusively } from './concurrency.ts';
import { MAX_FILE_BYTES } from './limits.ts';
import { parseRoster } from './parse-roster.ts';
import { planImport, type ImportPlan } from './plan.ts';
import { getImport, matchImport } from './queries.ts';
import type { PreviewQuery, RosterImport } from './schemas.ts';
import { rosterImportEntries, rosterImports } from './tables.ts';

async function insertEntries(context: SchoolContext, importId: string, plan: ImportPlan): Promise<void> {
  for (const [kind, entries] of Object.entries<unknown[]>(plan.entries)) {
    let offset = 0;
    for await (const batch of iterateBatches(entries)) {
      await context.db.execute(sql`
        insert into ${rosterImportEntries} (import_id, kind, position, entry)
        select ${importId}, ${kind}, ${offset} + input.position, input.entry
        from jsonb_array_elements(${JSON.stringify(batch)}::jsonb) with ordinality as input(entry, position)`);
      offset += batch.length;
    }
  }
}

/** Compares the file with the school and stores the result. It changes no user. */
export async function previewImport(
  outerContext: SchoolContext,
  { name: fileName, encoding }: PreviewQuery,
  content: Buffer,
): Promise<RosterImport> {
  if (content.length > MAX_FILE_BYTES) {
    throw new ApiError('PAYLOAD_TOO_LARGE', `The file exceeds ${MAX_FILE_BYTES} bytes`, {
      limit: MAX_FILE_BYTES,
    });
  }
  return runExclusively(async () => {
    const plan = await planImport(outerContext, await parseRoster(content, encoding));
    return runInTransaction(outerContext, async context => {
      const { id } = getOnlyRow(
        await context.db
          .insert(rosterImports)
          .values({
            schoolId: context.school.id,
            fileName,
            content,
            encoding,
            planHash: plan.hash,
            summary: plan.summary,
            createdAt: context.now,
          })
          .returning({ id: rosterImports.id }),
      );
      await insertEntries(context, id, plan);
      return getImport(context, id);
    });
  });
}

/** Previews the file of a stale preview again, as a new import. An applied import is returned as it is. */
export async function repeatPreview(context: SchoolContext, importId: string): Promise<RosterImport> {
  const { fileName, encoding, content } = requireRow(
    await context.db.select().from(rosterImports).where(matchImport(context, importId)),
    'Roster import',
  );
  return content
    ? previewImport(context, { name: fileName, encoding }, content)
    : getImport(context, importId);
}
