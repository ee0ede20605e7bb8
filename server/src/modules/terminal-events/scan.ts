import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { completeCheckIn, findCheckInBooking, recordUnavailableScan } from '../bookings/check-in.ts';
import { checkInAtDorm } from '../dorm/check-in.ts';
import { recordDetection } from '../locate/detections.ts';
import { isCheckInCodeValid } from '../terminals/check-in-codes.ts';
import { hasLock, isTerminalOnline } from '../terminals/queries.ts';
import { confirmCheckIn, getActiveTerminal, sendUnlockCommand } from '../terminals/service.ts';
import type { Terminal } from '../terminals/tables.ts';
import type { ScanResult } from './scan-schemas.ts';

/** A valid code proves that the caller is at the terminal, so it is a detection even if check-in is refused. */
async function verifyPresence(outerContext: UserContext, terminal: Terminal, code: string): Promise<void> {
  if (!isCheckInCodeValid(terminal, code, Date.now())) {
    throw new ApiError('CHECK_IN_CODE_EXPIRED', 'code has expired or belongs to another terminal');
  }
  await runInTransaction(outerContext, context =>
    recordDetection(context, { userId: context.actor.id, terminal, at: context.now }),
  );
}

async function scanRoomTerminal(
  outerContext: UserContext,
  terminal: Terminal,
  roomId: string,
  code: string,
): Promise<ScanResult> {
  // An offline terminal has no current code, and its answer is 503 whichever code is presented.
  const isOnline = isTerminalOnline(terminal);
  if (isOnline) await verifyPresence(outerContext, terminal, code);
  const booking = await findCheckInBooking(outerContext, roomId);

  const isAvailable = isOnline && (!hasLock(terminal) || (await sendUnlockCommand(outerContext, terminal)));
  if (!isAvailable) {
    await recordUnavailableScan(outerContext, booking.id);
    throw new ApiError(
      'TERMINAL_UNAVAILABLE',
      'Terminal is offline or did not acknowledge the unlock command',
    );
  }

  return runInTransaction(outerContext, async context => {
    const { room, endsAt } = await completeCheckIn(context, booking.id);
    await confirmCheckIn(context, terminal);
    return {
      kind: 'room',
      bookingId: booking.id,
      roomName: room.name,
      roomKind: room.kind,
      endsAt,
      isDoorUnlocked: hasLock(terminal),
    };
  });
}

async function scanDormTerminal(
  outerContext: UserContext,
  terminal: Terminal,
  code: string,
): Promise<ScanResult> {
  if (!isTerminalOnline(terminal)) throw new ApiError('TERMINAL_UNAVAILABLE', 'Terminal is offline');
  await verifyPresence(outerContext, terminal, code);

  return runInTransaction(outerContext, async context => {
    const { buildingName, checkedInAt } = await checkInAtDorm(context, terminal);
    await confirmCheckIn(context, terminal);
    return { kind: 'dorm', buildingName, checkedInAt };
  });
}

/** `idOrNumber` is a UUID or a decimal terminal number. */
export async function scanTerminal(
  context: UserContext,
  idOrNumber: string,
  code: string,
): Promise<ScanResult> {
  const terminal = await getActiveTerminal(
    context,
    /^\d+$/.test(idOrNumber) ? Number(idOrNumber) : idOrNumber,
  );
  if (terminal.roomId) return scanRoomTerminal(context, terminal, terminal.roomId, code);
  if (terminal.dormBuildingId) return scanDormTerminal(context, terminal, code);
  throw new ApiError('TERMINAL_HAS_NO_CHECK_IN', 'Terminal has no roomId or dormBuildingId');
}
