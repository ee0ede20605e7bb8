import { ApiError } from '../../http/errors.ts';
import type { Cell } from '../../utils/xlsx.ts';
import { iterateBatches } from './batches.ts';
import { CELL_PARSERS, cleanCell, type RowValues } from './cell-values.ts';
import { createHeaderMissingError, createTooManyRowsError } from './errors.ts';
import { findField, findHeader, formatColumnLetter, type Header } from './headers.ts';
import { MAX_ROW_COUNT } from './limits.ts';
import { readSheets } from './read-file.ts';
import type { Encoding, RosterField, RowError, RowErrorCode, RowLocation } from './schemas.ts';

const MAX_QUOTED_LENGTH = 40;
const MAX_IGNORED_HEADER_COUNT = 20;

export interface RosterRow {
  location: RowLocation;
  header: Header;
  cells: Cell[];
  /** A blank or invalid cell, and an absent column, have no value. */
  values: Partial<RowValues>;
  errors: RowError[];
}

export interface Roster {
  rows: RosterRow[];
  ignoredHeaders: string[];
}

const isBlank = (cell: Cell | undefined): boolean =>
  cell === undefined || (typeof cell === 'string' && cleanCell(cell) === '');

function quoteCell(cell: Cell | undefined): string | null {
  if (typeof cell !== 'string') return null;
  return cleanCell(cell.slice(0, MAX_QUOTED_LENGTH)) || null;
}

/** Adds an error to `row`, at the cell from which `field` is read. */
export function addRowError(
  row: RosterRow,
  field: RosterField,
  code: RowErrorCode,
  otherRow?: RosterRow,
): void {
  const columnIndexes = row.header.columnIndexes.get(field) ?? [];
  const columnIndex = columnIndexes.find(index => !isBlank(row.cells[index])) ?? columnIndexes[0];
  row.errors.push({
    ...row.location,
    code,
    field,
    columnLetter: columnIndex === undefined ? null : formatColumnLetter(columnIndex),
    value: columnIndex === undefined || field === 'phone' ? null : quoteCell(row.cells[columnIndex]),
    otherRowNumber: otherRow?.location.rowNumber ?? null,
  });
}

function parseField<Field extends RosterField>(row: RosterRow, field: Field, columnIndexes: number[]): void {
  const cells = columnIndexes.map(index => row.cells[index] ?? '');
  const [cell, ...otherCells] = cells
    .map(value => (value instanceof Date ? value : cleanCell(value)))
    .filter(Boolean);
  if (cell === undefined) {
    if (field === 'accountNo') addRowError(row, field, 'required');
    return;
  }
  if (cell instanceof Date) return addRowError(row, field, 'dateFormat');
  if (otherCells.some(otherCell => otherCell !== cell)) return addRowError(row, field, 'conflictingColumns');

  const result = CELL_PARSERS[field](cell);
  if ('errorCode' in result) addRowError(row, field, result.errorCode);
  else row.values[field] = result.value;
}

function parseRow(row: RosterRow): void {
  // An unquoted delimiter inside a cell has moved the rest of the row to the right.
  const extraIndex = row.cells.findIndex((cell, index) => index >= row.header.columnCount && !isBlank(cell));
  if (extraIndex !== -1) {
    const columnLetter = formatColumnLetter(extraIndex);
    row.errors.push({
      ...row.location,
      code: 'extraCells',
      field: null,
      columnLetter,
      value: null,
      otherRowNumber: null,
    });
    return;
  }
  for (const [field, columnIndexes] of row.header.columnIndexes) parseField(row, field, columnIndexes);
}

/** False for a row with nothing under a known header, and for the header repeated at a page break. */
function hasData(cells: Cell[], { columnIndexes }: Header): boolean {
  const isHeader = columnIndexes.get('accountNo')?.every(index => findField(cells[index]) === 'accountNo');
  return (
    !isHeader && [...columnIndexes.values()].some(indexes => indexes.some(index => !isBlank(cells[index])))
  );
}

/** Reads every sheet that has a header, and checks each cell on its own. */
export async function parseRoster(content: Buffer, encoding: Encoding): Promise<Roster> {
  const sheets = (await readSheets(content, encoding)).flatMap(sheet => {
    const header = findHeader(sheet.rows);
    return header ? [{ ...sheet, header }] : [];
  });
  if (sheets.length === 0) throw createHeaderMissingError();

  const rows: RosterRow[] = [];
  for (const { name, header, rows: sheetRows } of sheets) {
    const sheetName = sheets.length > 1 ? quoteCell(name) : null;
    let rowNumber = header.rowIndex + 1;
    for await (const batch of iterateBatches(sheetRows.slice(rowNumber))) {
      for (const cells of batch) {
        rowNumber += 1;
        if (hasData(cells, header))
          rows.push({ location: { sheetName, rowNumber }, header, cells, values: {}, errors: [] });
      }
      if (rows.length > MAX_ROW_COUNT) throw createTooManyRowsError();
    }
  }
  if (rows.length === 0) throw new ApiError('ROSTER_EMPTY', 'The file has no rows below its header');

  for await (const batch of iterateBatches(rows)) batch.forEach(parseRow);
  const ignoredHeaders = new Set(
    sheets.flatMap(({ header }) => header.ignoredHeaders.flatMap(name => quoteCell(name) ?? [])),
  );
  return { rows, ignoredHeaders: [...ignoredHeaders].slice(0, MAX_IGNORED_HEADER_COUNT) };
}
