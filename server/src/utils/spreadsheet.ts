import { FileDownload } from '../http/file-download.ts';
import { runXlsxTaskInChildProcess } from './xlsx-process.ts';
import { xlsxTasks, type Worksheet } from './xlsx.ts';

export type { Worksheet };

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A smaller workbook is written in less time than a process takes to start. */
const MAX_IN_PROCESS_ROW_COUNT = 1000;

export async function buildSpreadsheet(baseName: string, worksheets: Worksheet[]): Promise<FileDownload> {
  const rowCount = worksheets.reduce((sum, worksheet) => sum + worksheet.rows.length, 0);
  const content =
    rowCount > MAX_IN_PROCESS_ROW_COUNT
      ? await runXlsxTaskInChildProcess('write', worksheets)
      : await xlsxTasks.write(worksheets);
  return new FileDownload(`${baseName}.xlsx`, XLSX_MEDIA_TYPE, content);
}
