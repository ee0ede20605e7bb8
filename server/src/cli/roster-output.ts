import type { ImportSummary, RowError, RowErrorCode } from '../modules/roster-import/schemas.ts';

const ERROR_DESCRIPTIONS: Record<RowErrorCode, string> = {
  required: 'a value is required',
  invalid: 'the value is not valid',
  tooLong: 'the value is too long',
  numberFormat: 'the spreadsheet reformatted the digits; format the column as Text and enter them again',
  dateFormat: 'the spreadsheet stored a date; format the column as Text and enter the value again',
  extraCells: 'the row has more cells than the header; quote any value that contains the delimiter',
  conflictingColumns: 'two columns give different values',
  duplicate: 'duplicates row',
  inUse: 'another user has it',
  retired: 'belongs to a replaced card',
  gradeConflict: 'the class has a different grade in row',
  notForRole: 'the field does not apply to the role',
  administrator: 'an import cannot make an administrator',
};

export function formatRowError({
  sheetName,
  rowNumber,
  columnLetter,
  field,
  value,
  code,
  otherRowNumber,
}: RowError): string {
  const location = [
    sheetName && `Sheet ${sheetName}`,
    `Row ${rowNumber}`,
    columnLetter && `column ${columnLetter}`,
    field,
  ];
  const description = [value && `"${value}":`, ERROR_DESCRIPTIONS[code], otherRowNumber];
  return `${location.filter(Boolean).join(', ')}: ${description.filter(Boolean).join(' ')}`;
}

export function formatSummary(summary: ImportSummary): string {
  return [
    `Added:                 ${summary.added}`,
    `Changed:               ${summary.changed}`,
    `Removed from a class:  ${summary.removedFromClass}`,
    `Unchanged:             ${summary.unchanged}`,
    `Errors:                ${summary.errors}`,
    `New classes:           ${summary.newClasses}`,
    `Regraded classes:      ${summary.regradedClasses}`,
    `New dorm rooms:        ${summary.newDormRooms}`,
    `Ignored columns:       ${summary.ignoredHeaders.join(', ') || 'none'}`,
  ].join('\n');
}
