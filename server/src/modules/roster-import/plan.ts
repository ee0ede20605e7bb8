import { createHash } from 'node:crypto';
import type { SchoolContext } from '../../context.ts';
import type { ClassInput } from '../classes/schemas.ts';
import { maskPhone } from '../users/account.ts';
import { iterateBatches } from './batches.ts';
import { checkExclusiveUse, getBedKey, planClasses } from './cross-row-checks.ts';
import { loadDirectory, type Directory, type UserState } from './directory.ts';
import { addRowError, type Roster, type RosterRow } from './parse-roster.ts';
import { resolveRow, type ResolvedRow } from './resolve-row.ts';
import type { FieldChange, ImportSummary, PreviewUser, RosterField, RowError, UserGroup } from './schemas.ts';

/** What applying a roster to the school's current state would do. */
export interface ImportPlan {
  /** Added and changed users. */
  userChanges: ResolvedRow[];
  classChanges: ClassInput[];
  entries: Record<UserGroup, PreviewUser[]> & { errors: RowError[] };
  summary: ImportSummary;
  hash: string;
}

const COMPARED_FIELDS: [RosterField, (user: UserState) => string | null][] = [
  ['name', user => user.name],
  ['role', user => user.role],
  ['classes', user => user.classNames.join(', ') || null],
  ['phone', user => user.phone],
  ['bed', ({ bed }) => bed && `${bed.buildingName} · ${bed.roomName} · ${bed.bed}`],
  ['cardNo', user => user.cardNo],
];

function listChanges(existing: UserState, target: UserState): FieldChange[] {
  return COMPARED_FIELDS.flatMap(([field, format]) => {
    const [from, to] = [format(existing), format(target)];
    if (from === to) return [];
    return field === 'phone' ? { field, from: maskPhone(from), to: maskPhone(to) } : { field, from, to };
  });
}

function buildPreviewUser({ row, existing, target, note }: ResolvedRow): PreviewUser {
  const { accountNo, name, role, classNames } = target;
  const { sheetName, rowNumber } = row.location;
  const removedClassNames = existing?.classNames.filter(className => !classNames.includes(className)) ?? [];
  const changes = existing ? listChanges(existing, target) : [];
  return { sheetName, rowNumber, accountNo, name, role, classNames, removedClassNames, changes, note };
}

async function resolveRows(rows: RosterRow[], directory: Directory): Promise<ResolvedRow[]> {
  const firstRows = new Map<string, RosterRow>();
  const resolvedRows: ResolvedRow[] = [];
  for await (const batch of iterateBatches(rows)) {
    for (const row of batch) {
      if (row.values.accountNo === undefined) continue;
      const accountNo = directory.accountNos.resolve(row.values.accountNo);
      const earlierRow = firstRows.get(accountNo);
      if (earlierRow) addRowError(row, 'accountNo', 'duplicate', earlierRow);
      else firstRows.set(accountNo, row);

      const resolvedRow = row.errors.length === 0 && resolveRow(row, accountNo, directory);
      if (resolvedRow) resolvedRows.push(resolvedRow);
    }
  }
  return resolvedRows;
}

function countNewDormRooms(userChanges: ResolvedRow[], directory: Directory): number {
  const roomKeys = userChanges.flatMap(({ target: { bed } }) =>
    bed && !directory.getRoomNames(bed.buildingName).findStored(bed.roomName)
      ? `${bed.buildingName}\n${bed.roomName}`
      : [],
  );
  return new Set(roomKeys).size;
}

/** Adds the errors that depend on the school's state, or on other rows, to `roster`. */
export async function planImport(context: SchoolContext, roster: Roster): Promise<ImportPlan> {
  const directory = await loadDirectory(context);
  const resolvedRows = await resolveRows(roster.rows, directory);
  await checkExclusiveUse(resolvedRows, directory, 'bed', getBedKey);
  await checkExclusiveUse(resolvedRows, directory, 'cardNo', user => user.cardNo);
  const editableRows = resolvedRows.filter(({ existing, target }) => target !== existing);
  const classChanges = planClasses(editableRows, directory);

  const errors = roster.rows.flatMap(row => row.errors);
  const entries: ImportPlan['entries'] = {
    added: [],
    changed: [],
    removedFromClass: [],
    unchanged: [],
    errors,
  };
  const userChanges: ResolvedRow[] = [];
  const hash = createHash('sha256').update(JSON.stringify([classChanges, errors.length]));

  for await (const batch of iterateBatches(resolvedRows.filter(({ row }) => row.errors.length === 0))) {
    for (const resolvedRow of batch) {
      const user = buildPreviewUser(resolvedRow);
      if (resolvedRow.existing && user.changes.length === 0) {
        entries.unchanged.push(user);
        continue;
      }
      entries[resolvedRow.existing ? 'changed' : 'added'].push(user);
      if (user.removedClassNames.length > 0) entries.removedFromClass.push(user);
      userChanges.push(resolvedRow);
      hash.update(JSON.stringify([resolvedRow.existing, resolvedRow.target]));
    }
  }

  const regradedClasses = classChanges.filter(({ name }) => directory.classGrades.has(name)).length;
  const summary = {
    added: entries.added.length,
    changed: entries.changed.length,
    removedFromClass: entries.removedFromClass.length,
    unchanged: entries.unchanged.length,
    errors: errors.length,
    newClasses: classChanges.length - regradedClasses,
    regradedClasses,
    newDormRooms: countNewDormRooms(userChanges, directory),
    ignoredHeaders: roster.ignoredHeaders,
  };
  return { userChanges, classChanges, entries, summary, hash: hash.digest('base64url') };
}
