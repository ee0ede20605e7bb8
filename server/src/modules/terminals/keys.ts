import { eq } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { channels, publishChange } from '../../realtime/events.ts';
import { generateToken, hashToken } from '../../utils/tokens.ts';
import type { TerminalCredentials } from './schemas.ts';
import { terminals, type Terminal } from './tables.ts';

/** Revokes the terminal's key and any unused pairing code, closes its socket, and returns the new key. */
export async function replaceKey(
  context: SchoolContext,
  terminalId: string,
  deviceKind: Terminal['deviceKind'],
): Promise<TerminalCredentials> {
  const key = generateToken();
  await context.db
    .update(terminals)
    .set({ deviceKind, keyHash: hashToken(key), pairingCodeHash: null, pairingCodeExpiresAt: null })
    .where(eq(terminals.id, terminalId));
  context.events.disconnect([channels.terminal(terminalId)]);
  publishChange(context, 'terminals', { roles: ['admin'] });
  return { terminalId, key };
}
