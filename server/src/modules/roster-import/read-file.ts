import readExcelFile from 'read-excel-file/node';
import { ApiError } from '../../http/errors.ts';
import { rethrowAsUnreadable } from './errors.ts';
import type { Cell, Sheet } from './headers.ts';
import { readCsv } from './read-csv.ts';
import type { Encoding } from './schemas.ts';
import { assertWorkbookWithinLimits } from './xlsx-limits.ts';

const ZIP_SIGNATURE = '504b0304';
/** An .xls file, or a password-protected .xlsx file. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Excel keeps 15 digits. A longer number has lost some, so it is given the notation that is a row error. */
function formatNumber(storedText: string): string {
  const value = Number(storedText);
  return Math.abs(value) >= 1e15 ? value.toExponential() : String(value);
}

function toCell(value: unknown): Cell {
  return value instanceof Date ? value : String(value ?? '');
}

async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  await assertWorkbookWithinLimits(content);
  const sheets = await readExcelFile(content, { parseNumber: formatNumber });
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map(row => row.map(toCell)) }));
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
