import { subHours } from 'date-fns';
import { and, eq, isNull, lt } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { matchAnyId } from '../../db/columns.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { FileDownload } from '../../http/file-download.ts';
import { defineRateLimit } from '../../http/rate-limit.ts';
import { sanitizeUpload } from './content.ts';
import type { FileSummary } from './schemas.ts';
import { files } from './tables.ts';

const UNATTACHED_RETENTION_HOURS = 24;
const countUpload = defineRateLimit(60, 3600);

export const fileSummaryColumns = {
  id: files.id,
  name: files.name,
  mediaType: files.mediaType,
  sizeBytes: files.sizeBytes,
};

export async function uploadFile(context: UserContext, name: string, content: Buffer): Promise<FileSummary> {
  await countUpload(context.actor.id);
  const file = await sanitizeUpload(name, content);
  return getOnlyRow(
    await context.db
      .insert(files)
      .values({
        ...file,
        sizeBytes: file.content.length,
        schoolId: context.school.id,
        uploaderId: context.actor.id,
        createdAt: context.now,
      })
      .returning(fileSummaryColumns),
  );
}

/**
 * Marks the caller's uploads as attached, which exempts them from the purge. A file can be attached once.
 * Call it in the transaction that stores the references. The result is in no particular order.
 */
export async function attachFiles(context: UserContext, fileIds: string[]): Promise<FileSummary[]> {
  const attachedFiles = await context.db
    .update(files)
    .set({ attachedAt: context.now })
    .where(
      and(matchAnyId(files.id, fileIds), eq(files.uploaderId, context.actor.id), isNull(files.attachedAt)),
    )
    .returning(fileSummaryColumns);
  if (attachedFiles.length !== fileIds.length) {
    throw new ApiError(
      'FILE_NOT_ATTACHABLE',
      'Expected distinct ids of unattached files that the caller uploaded',
    );
  }
  return attachedFiles;
}

/** Checks the school only. The module that references the file checks who may read it. */
export async function readFile(context: SchoolContext, fileId: string): Promise<FileDownload> {
  const rows = await context.db
    .select()
    .from(files)
    .where(and(eq(files.schoolId, context.school.id), eq(files.id, fileId)));
  const { name, mediaType, content } = requireRow(rows, 'File');
  return new FileDownload(name, mediaType, content);
}

export async function purgeUnattachedFiles(context: SchoolContext): Promise<void> {
  const cutoff = subHours(context.now, UNATTACHED_RETENTION_HOURS);
  await context.db
    .delete(files)
    .where(and(eq(files.schoolId, context.school.id), isNull(files.attachedAt), lt(files.createdAt, cutoff)));
}
