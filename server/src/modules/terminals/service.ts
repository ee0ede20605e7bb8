import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addMilliseconds } from 'date-fns';
import { and, eq, isNull } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { channels } from '../../realtime/events.ts';
import { terminals, type Terminal } from './tables.ts';

const UNLOCK_TIMEOUT_MS = 3000;
const UNLOCK_RETRY_DELAY_MS = 250;

/** `reference` is the terminal's id or its number. */
export async function getActiveTerminal(
  context: SchoolContext,
  reference: string | number,
): Promise<Terminal> {
  const rows = await context.db
    .select()
    .from(terminals)
    .where(
      and(
        eq(terminals.schoolId, context.school.id),
        isNull(terminals.retiredAt),
        typeof reference === 'number' ? eq(terminals.number, reference) : eq(terminals.id, reference),
      ),
    );
  return requireRow(rows, 'Terminal');
}

/** Locks the row until the transaction ends. A retired terminal cannot be changed. */
export async function lockTerminal(context: SchoolContext, terminalId: string): Promise<Terminal> {
  const rows = await context.db
    .select()
    .from(terminals)
    .where(and(eq(terminals.schoolId, context.school.id), eq(terminals.id, terminalId)))
    .for('no key update');
  const terminal = requireRow(rows, 'Terminal');
  if (terminal.retiredAt) throw new ApiError('TERMINAL_RETIRED', 'Terminal is retired');
  return terminal;
}

/**
 * Resolves to whether the terminal acknowledged in time. Call it outside any transaction.
 * A process that has just started does not know its peers yet and does not wait for their answers, so the
 * command is repeated until `expiresAt`. A terminal opens once per `commandId`.
 */
export async function sendUnlockCommand(context: SchoolContext, terminal: Terminal): Promise<boolean> {
  const command = { commandId: randomUUID(), expiresAt: addMilliseconds(new Date(), UNLOCK_TIMEOUT_MS) };
  const getRemainingMs = (): number => command.expiresAt.getTime() - Date.now();
  const publishCommand = (): Promise<boolean> =>
    context.events.publishWithAck(channels.terminal(terminal.id), 'unlock', command, getRemainingMs());

  while (!(await publishCommand())) {
    if (getRemainingMs() <= UNLOCK_RETRY_DELAY_MS) return false;
    await sleep(UNLOCK_RETRY_DELAY_MS);
  }
  return true;
}

export function requestDisplayRefresh(context: SchoolContext, terminal: Terminal): void {
  context.events.publish([channels.terminal(terminal.id)], 'changed', { topic: 'terminals' });
}

/** Makes the terminal's display confirm a check-in. */
export async function confirmCheckIn(context: SchoolContext, terminal: Terminal): Promise<void> {
  await context.db.update(terminals).set({ lastCheckInAt: context.now }).where(eq(terminals.id, terminal.id));
  requestDisplayRefresh(context, terminal);
}
