import writeExcelFile from 'write-excel-file/node';
import { FileDownload } from '../http/file-download.ts';

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface Worksheet {
  /** At most 31 characters, none of `[]:*?/\`. */
  name: string;
  headers: string[];
  /** A string is written as a text cell and is never evaluated as a formula. */
  rows: (string | number | null)[][];
}

export async function buildSpreadsheet(baseName: string, worksheets: Worksheet[]): Promise<FileDownload> {
  const sheets = worksheets.map(({ name, headers, rows }) => ({
    sheet: name,
    stickyRowsCount: 1,
    columns: headers.map(() => ({ width: 20 })),
    data: [headers.map(value => ({ value, fontWeight: 'bold' as const })), ...rows],
  }));
  return new FileDownload(`${baseName}.xlsx`, XLSX_MEDIA_TYPE, await writeExcelFile(sheets).toBuffer());
}
