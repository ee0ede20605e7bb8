import { eq } from 'drizzle-orm';
import { terminals } from '../../src/modules/terminals/tables.ts';
import { db } from './test-school.ts';

/** Moves the terminal's last heartbeat `minuteCount` minutes of real time into the past. */
export async function setTerminalOffline(terminal, minuteCount = 1) {
  const lastSeenAt = new Date(Date.now() - minuteCount * 60_000);
  await db.update(terminals).set({ lastSeenAt }).where(eq(terminals.id, terminal.id));
}

export function sendHeartbeat(terminal) {
  return terminal.post(`/terminals/${terminal.id}/heartbeat`);
}

/** Scans the code that `terminal` currently shows. */
export async function scanTerminal(user, terminal) {
  const { code } = (await sendHeartbeat(terminal)).body;
  return user.post(`/terminals/${terminal.id}/scan`, { code });
}
