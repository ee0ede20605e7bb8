import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';

export interface Worksheet {
  /** At most 31 characters, none of `[]:*?/\`. */
  name: string;
  headers: string[];
  /** A string is written as a text cell and is never evaluated as a formula. */
  rows: (string | number | null)[][];
}

/** A spreadsheet stores a cell that it took for a date as one, and the typed text is lost. */
export type Cell = string | Date;

export interface Sheet {
  name: string;
  rows: Cell[][];
}

/** Excel keeps 15 digits. A longer number has lost some, so it is returned in scientific notation. */
function formatNumber(storedText: string): string {
  const value = Number(storedText);
  return Math.abs(value) >= 1e15 ? value.toExponential() : String(value);
}

function toCell(value: unknown): Cell {
  return value instanceof Date ? value : String(value ?? '');
}

/** Both libraries block the event loop for the whole workbook. See `runXlsxTaskInChildProcess`. */
export const xlsxTasks = {
  async read(content: Buffer): Promise<Sheet[]> {
    const sheets = await readExcelFile(content, { parseNumber: formatNumber });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map(row => row.map(toCell)) }));
  },

  write(worksheets: Worksheet[]): Promise<Buffer> {
    const sheets = worksheets.map(({ name, headers, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: headers.map(() => ({ width: 20 })),
      data: [headers.map(value => ({ value, fontWeight: 'bold' as const })), ...rows],
    }));
    return writeExcelFile(sheets).toBuffer();
  },
};
