import { ApiError } from '../../http/errors.ts';
import { runXlsxTaskInChildProcess } from '../../utils/xlsx-process.ts';
import type { Sheet } from '../../utils/xlsx.ts';
import { rethrowAsUnreadable } from './errors.ts';
import { readCsv } from './read-csv.ts';
import type { Encoding } from './schemas.ts';
import { assertWorkbookWithinLimits } from './xlsx-limits.ts';

const ZIP_SIGNATURE = '504b0304';
/** An .xls file, or a password-protected .xlsx file. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  await assertWorkbookWithinLimits(content);
  return runXlsxTaskInChildProcess('read', content);
}

/** The content decides the format, whatever the file's name. */
export async function readSheets(content: Buffer, encoding: Encoding): Promise<Sheet[]> {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ApiError('ROSTER_UNREADABLE', 'The file is an .xls or password-protected workbook');
  }
  if (signature === ZIP_SIGNATURE) return readWorkbook(content).catch(rethrowAsUnreadable);
  return [await readCsv(content, encoding).catch(rethrowAsUnreadable)];
}
