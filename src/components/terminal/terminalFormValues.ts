import type { Schema } from '../../types/api';

export const TERMINAL_TYPES: Schema<'TerminalType'>[] = ['doorLock', 'reader', 'beacon', 'posMachine'];
export const NO_LOCATION = 'none';

export interface TerminalFormValues {
  name: string;
  type: Schema<'TerminalType'>;
  zoneId: string;
  /** A room's id, a dorm building's id, or `NO_LOCATION`. */
  locationId: string;
  merchantName: string;
}

type Options = Schema<'TerminalOptions'>;
type Location = Schema<'TerminalLocation'> & { field: 'roomId' | 'dormBuildingId' };

/** Lists the rooms and dorm buildings that a terminal of `type` can take. `terminalId` keeps its own room listed. */
export function listLocations(
  options: Options,
  type: Schema<'TerminalType'>,
  terminalId?: string,
): Location[] {
  if (type === 'posMachine') return [];
  const rooms = options.rooms
    .filter(room => room.terminalId === null || room.terminalId === terminalId)
    .map(({ id, name }): Location => ({ id, name, field: 'roomId' }));
  if (type === 'doorLock') return rooms;
  return [
    ...rooms,
    ...options.dormBuildings.map((building): Location => ({ ...building, field: 'dormBuildingId' })),
  ];
}

export function buildFormValues(terminal?: Schema<'Terminal'>, roomId?: string): TerminalFormValues {
  return {
    name: terminal?.name ?? '',
    type: terminal?.type ?? 'doorLock',
    zoneId: terminal?.zone.id ?? '',
    locationId: terminal?.room?.id ?? terminal?.dormBuilding?.id ?? roomId ?? NO_LOCATION,
    merchantName: terminal?.merchantName ?? '',
  };
}

/** Drops the values that were entered for a type other than the selected one. */
export function buildTerminalInput(
  { name, type, zoneId, locationId, merchantName }: TerminalFormValues,
  options: Options,
  terminalId?: string,
): Schema<'TerminalInput'> {
  const location = listLocations(options, type, terminalId).find(({ id }) => id === locationId);
  return {
    name,
    type,
    zoneId,
    ...(location && { [location.field]: location.id }),
    ...(type === 'posMachine' && { merchantName }),
  };
}
