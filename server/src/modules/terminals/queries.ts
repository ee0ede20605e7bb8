import type { Terminal } from './tables.ts';

/** A terminal sends a heartbeat every 15 s and is offline after missing three. */
export const TERMINAL_TIMEOUT_MS = 45_000;

/** Uses real time, as heartbeats do. */
export function isTerminalOnline({ lastSeenAt }: Pick<Terminal, 'lastSeenAt'>): boolean {
  return lastSeenAt !== null && Date.now() - lastSeenAt.getTime() < TERMINAL_TIMEOUT_MS;
}
