import { canJoinClass } from '../classes/members.ts';
import type { Role } from '../users/tables.ts';
import type { Bed, Directory, ExistingUser, UserState } from './directory.ts';
import { addRowError, type RosterRow } from './parse-roster.ts';
import type { PreviewUser } from './schemas.ts';

/** A row's user before and after the import. */
export interface ResolvedRow {
  row: RosterRow;
  existing: ExistingUser | undefined;
  target: UserState;
  note: PreviewUser['note'];
}

const BED_FIELDS = ['building', 'room', 'bed'] as const;

/** A number that differs only in punctuation is the same number. */
function resolvePhone(phone: string | undefined, currentPhone: string | null): string | null {
  const isUnchanged = phone === undefined || phone.replace(/\D/g, '') === currentPhone?.replace(/\D/g, '');
  return isUnchanged ? currentPhone : phone;
}

function resolveClassNames(
  row: RosterRow,
  role: Role,
  currentNames: string[],
  directory: Directory,
): string[] {
  const names = row.values.classes;
  if (!names) return currentNames;
  if (!canJoinClass(role)) addRowError(row, 'classes', 'notForRole');
  // The name of an existing class can itself contain a comma.
  const wholeName = names.length > 1 ? directory.classNames.findStored(names.join(', ')) : undefined;
  if (wholeName) return [wholeName];
  return [...new Set(names.map(name => directory.classNames.resolve(name)))].sort();
}

function resolveBed(row: RosterRow, role: Role, currentBed: Bed | null, directory: Directory): Bed | null {
  const filledField = BED_FIELDS.find(field => row.values[field] !== undefined);
  if (!filledField) return currentBed;
  if (role !== 'student') {
    addRowError(row, filledField, 'notForRole');
    return null;
  }

  const {
    building = currentBed?.buildingName,
    room = currentBed?.roomName,
    bed = currentBed?.bed,
  } = row.values;
  if (building === undefined) addRowError(row, 'building', 'required');
  if (room === undefined) addRowError(row, 'room', 'required');
  if (bed === undefined) addRowError(row, 'bed', 'required');
  if (building === undefined || room === undefined || bed === undefined) return null;

  const buildingName = directory.buildingNames.resolve(building);
  return { buildingName, roomName: directory.getRoomNames(buildingName).resolve(room), bed };
}

/** Applies the row's filled cells to its user. Returns undefined after adding an error to the row. */
export function resolveRow(row: RosterRow, accountNo: string, directory: Directory): ResolvedRow | undefined {
  const existing = directory.users.get(accountNo);
  if (existing?.role === 'admin') return { row, existing, target: existing, note: 'administrator' };
  if (existing?.status === 'disabled') return { row, existing, target: existing, note: 'disabled' };

  const { name = existing?.name, role = existing?.role, phone, cardNo } = row.values;
  if (name === undefined) addRowError(row, 'name', 'required');
  if (role === undefined) addRowError(row, 'role', 'required');
  if (role === 'admin') addRowError(row, 'role', 'administrator');
  if (name === undefined || role === undefined || role === 'admin') return undefined;

  // Classes and a bed grant access that depends on the role, so they do not survive a change of role.
  const retained = existing?.role === role ? existing : undefined;
  const target: UserState = {
    accountNo,
    name,
    role,
    phone: resolvePhone(phone, existing?.phone ?? null),
    classNames: resolveClassNames(row, role, retained?.classNames ?? [], directory),
    bed: resolveBed(row, role, retained?.bed ?? null, directory),
    cardNo: existing?.cardNo ?? cardNo ?? null,
  };
  if (row.errors.length > 0) return undefined;
  return {
    row,
    existing,
    target,
    note: cardNo !== undefined && cardNo !== target.cardNo ? 'cardNoKept' : null,
  };
}
