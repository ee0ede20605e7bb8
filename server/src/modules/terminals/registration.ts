import { and, eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { getOnlyRow, isConstraintViolation } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { channels } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { rooms } from '../bookings/tables.ts';
import { dormBuildings } from '../dorm/tables.ts';
import { zones } from '../locate/tables.ts';
import { replaceKey } from './keys.ts';
import { endOutage } from './outages.ts';
import { isTerminalOnline } from './queries.ts';
import type { TerminalCredentials, TerminalDetail, TerminalInput } from './schemas.ts';
import { lockTerminal, requestDisplayRefresh } from './service.ts';
import { publishStatusChange } from './status-events.ts';
import { terminals, type Terminal } from './tables.ts';
import { getTerminalDetail } from './views.ts';

async function assertLocationsExist({ db, school }: UserContext, input: TerminalInput): Promise<void> {
  const references = [
    { field: 'zoneId', table: zones, id: input.zoneId },
    { field: 'roomId', table: rooms, id: input.roomId },
    { field: 'dormBuildingId', table: dormBuildings, id: input.dormBuildingId },
  ];
  for (const { field, table, id } of references) {
    if (id === null) continue;
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.schoolId, school.id), eq(table.id, id)))
      .for('key share');
    if (rows.length === 0) throw new ApiError('NOT_FOUND', `${field} not found`);
  }
}

async function saveTerminal(statement: Promise<Terminal[]>): Promise<Terminal> {
  try {
    return getOnlyRow(await statement);
  } catch (error) {
    if (isConstraintViolation(error, 'terminals_name_unique')) {
      throw new ApiError('NAME_IN_USE', 'Another terminal has this name');
    }
    if (isConstraintViolation(error, 'terminals_room_unique')) {
      throw new ApiError('TERMINAL_ROOM_IN_USE', 'Another terminal has this roomId');
    }
    throw error;
  }
}

export function registerTerminal(
  outerContext: UserContext,
  input: TerminalInput,
): Promise<TerminalCredentials> {
  return runInTransaction(outerContext, async context => {
    await assertLocationsExist(context, input);
    const terminal = await saveTerminal(
      context.db
        .insert(terminals)
        .values({ ...input, schoolId: context.school.id })
        .returning(),
    );
    await recordAudit(context, 'terminalRegistered', terminal);
    await publishStatusChange(context, terminal);
    return replaceKey(context, terminal.id, 'hardware');
  });
}

export function updateTerminal(
  outerContext: UserContext,
  terminalId: string,
  input: TerminalInput,
): Promise<TerminalDetail> {
  return runInTransaction(outerContext, async context => {
    const previousTerminal = await lockTerminal(context, terminalId);
    await assertLocationsExist(context, input);
    const terminal = await saveTerminal(
      context.db.update(terminals).set(input).where(eq(terminals.id, terminalId)).returning(),
    );
    await recordAudit(context, 'terminalUpdated', terminal);
    await publishStatusChange(context, previousTerminal);
    await publishStatusChange(context, terminal);
    requestDisplayRefresh(context, terminal);
    return getTerminalDetail(context, terminalId);
  });
}

/** The new key is for a hardware terminal. A phone gets its key by pairing. */
export function rotateKey(outerContext: UserContext, terminalId: string): Promise<TerminalCredentials> {
  return runInTransaction(outerContext, async context => {
    await recordAudit(context, 'terminalKeyRotated', await lockTerminal(context, terminalId));
    return replaceKey(context, terminalId, 'hardware');
  });
}

/** Revokes the key and releases the room or dorm building. The row stays for the history that refers to it. */
export function retireTerminal(outerContext: UserContext, terminalId: string): Promise<TerminalDetail> {
  return runInTransaction(outerContext, async context => {
    const terminal = await lockTerminal(context, terminalId);
    await context.db
      .update(terminals)
      .set({
        retiredAt: context.now,
        roomId: null,
        dormBuildingId: null,
        keyHash: null,
        pairingCodeHash: null,
        pairingCodeExpiresAt: null,
      })
      .where(eq(terminals.id, terminalId));
    if (!isTerminalOnline(terminal)) await endOutage(context, terminal);
    await recordAudit(context, 'terminalRetired', terminal);
    await publishStatusChange(context, terminal);
    context.events.disconnect([channels.terminal(terminalId)]);
    return getTerminalDetail(context, terminalId);
  });
}
