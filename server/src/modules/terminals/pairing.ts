import { and, eq, gt } from 'drizzle-orm';
import { runInTransaction, type BaseContext, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { generateToken, hashToken } from '../../utils/tokens.ts';
import { recordAudit } from '../audit/service.ts';
import { schools } from '../schools/tables.ts';
import { replaceKey } from './keys.ts';
import type { PairingCode, TerminalCredentials } from './schemas.ts';
import { lockTerminal } from './service.ts';
import { terminals, type Terminal } from './tables.ts';

const PAIRING_CODE_LIFETIME_MS = 10 * 60_000;

/** A phone shows a check-in code or charges pay codes. It cannot read cards, so it cannot be a plain reader. */
export function isPairable({ retiredAt, roomId, dormBuildingId, type }: Terminal): boolean {
  return retiredAt === null && (roomId !== null || dormBuildingId !== null || type === 'posMachine');
}

/** Replaces any earlier pairing code. The terminal's current key stays valid until the code is used. */
export function issuePairingCode(outerContext: UserContext, terminalId: string): Promise<PairingCode> {
  return runInTransaction(outerContext, async context => {
    const terminal = await lockTerminal(context, terminalId);
    if (!isPairable(terminal)) {
      throw new ApiError('TERMINAL_NOT_PAIRABLE', 'Terminal has no roomId, dormBuildingId or merchantName');
    }
    const pairingCode = generateToken();
    await context.db
      .update(terminals)
      .set({
        pairingCodeHash: hashToken(pairingCode),
        pairingCodeExpiresAt: new Date(Date.now() + PAIRING_CODE_LIFETIME_MS),
      })
      .where(eq(terminals.id, terminalId));
    await recordAudit(context, 'terminalPairingCodeIssued', terminal);
    return { qrPayload: `campanile:pair:${pairingCode}`, expiresInMs: PAIRING_CODE_LIFETIME_MS };
  });
}

export function pairTerminal(outerContext: BaseContext, pairingCode: string): Promise<TerminalCredentials> {
  return runInTransaction(outerContext, async baseContext => {
    const [row] = await baseContext.db
      .select({ terminal: terminals, school: schools })
      .from(terminals)
      .innerJoin(schools, eq(schools.id, terminals.schoolId))
      .where(
        and(
          eq(terminals.pairingCodeHash, hashToken(pairingCode)),
          gt(terminals.pairingCodeExpiresAt, new Date()),
        ),
      )
      .for('no key update', { of: terminals });
    if (!row) throw new ApiError('PAIRING_CODE_INVALID', 'pairingCode is unknown, used or expired');

    const context = { ...baseContext, school: row.school };
    await context.db
      .update(terminals)
      .set({ pairedAt: context.now })
      .where(eq(terminals.id, row.terminal.id));
    await recordAudit(context, 'terminalPaired', row.terminal);
    return replaceKey(context, row.terminal.id, 'phone');
  });
}
