import type { ClassInput } from '../classes/schemas.ts';
import { iterateBatches } from './batches.ts';
import type { Directory, UserState } from './directory.ts';
import { addRowError, type RosterRow } from './parse-roster.ts';
import type { ResolvedRow } from './resolve-row.ts';

type KeyReader = (user: UserState) => string | null;

export const getBedKey: KeyReader = ({ bed }) => bed && `${bed.buildingName}\n${bed.roomName}\n${bed.bed}`;

/** Adds an error to each row that takes a bed or card number that another user has after the import. */
export async function checkExclusiveUse(
  resolvedRows: ResolvedRow[],
  directory: Directory,
  field: 'bed' | 'cardNo',
  getKey: KeyReader,
): Promise<void> {
  const claims = resolvedRows.filter(
    ({ existing, target }) => getKey(target) !== (existing ? getKey(existing) : null),
  );
  const claimants = new Set(claims.map(claim => claim.existing));
  const retainedKeys = new Set(
    [...directory.users.values()].filter(user => !claimants.has(user)).map(getKey),
  );
  const claimingRows = new Map<string, RosterRow>();

  for await (const batch of iterateBatches(claims)) {
    for (const { row, target } of batch) {
      const key = getKey(target);
      if (key === null) continue;
      const earlierRow = claimingRows.get(key);
      if (retainedKeys.has(key)) addRowError(row, field, 'inUse');
      else if (field === 'cardNo' && directory.retiredCardNos.has(key)) addRowError(row, field, 'retired');
      else if (earlierRow) addRowError(row, field, 'duplicate', earlierRow);
      else claimingRows.set(key, row);
    }
  }
}

/** Returns, for each class, the first row that names only that class and a grade. Other such rows must agree. */
function findGradeRows(resolvedRows: ResolvedRow[]): Map<string, RosterRow> {
  const gradeRows = new Map<string, RosterRow>();
  for (const { row, target } of resolvedRows) {
    const [className, ...otherNames] = target.classNames;
    if (className === undefined || otherNames.length > 0 || row.values.grade === undefined) continue;
    const earlierRow = gradeRows.get(className);
    if (!earlierRow) gradeRows.set(className, row);
    else if (earlierRow.values.grade !== row.values.grade)
      addRowError(row, 'grade', 'gradeConflict', earlierRow);
  }
  return gradeRows;
}

/**
 * Returns the classes to create or regrade. The grade on a row with several classes is ambiguous,
 * so it is used only for a new class that no other row grades.
 */
export function planClasses(resolvedRows: ResolvedRow[], directory: Directory): ClassInput[] {
  const grades = new Map<string, number | undefined>();
  for (const [className, row] of findGradeRows(resolvedRows)) grades.set(className, row.values.grade);

  const firstRows = new Map<string, RosterRow>();
  for (const { row, target } of resolvedRows) {
    for (const className of target.classNames.filter(name => !directory.classGrades.has(name))) {
      grades.set(className, grades.get(className) ?? row.values.grade);
      if (!firstRows.has(className)) firstRows.set(className, row);
    }
  }

  const ungradedRows = [...firstRows]
    .filter(([name]) => grades.get(name) === undefined)
    .map(([, row]) => row);
  for (const row of new Set(ungradedRows)) addRowError(row, 'grade', 'required');

  return [...grades].flatMap(([name, grade]) =>
    grade === undefined || grade === directory.classGrades.get(name) ? [] : [{ name, grade }],
  );
}
