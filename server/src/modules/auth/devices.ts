import { and, desc, eq, gt, isNotNull, ne } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import { channels, publishChange } from '../../realtime/events.ts';
import type { DeviceSession } from './schemas.ts';
import { sessions } from './tables.ts';

const MAX_LISTED_SESSIONS = 100;

/** The caller's own session comes first, then the others by last activity. */
export function listDeviceSessions({ db, actor }: UserContext): Promise<DeviceSession[]> {
  const isCurrent = eq(sessions.id, actor.sessionId).mapWith(Boolean);
  return db
    .select({
      id: sessions.id,
      deviceName: sessions.deviceName,
      isCurrent,
      hasBiometricKey: isNotNull(sessions.biometricPublicKey).mapWith(Boolean),
      signedInAt: sessions.createdAt,
      lastActiveAt: sessions.refreshedAt,
    })
    .from(sessions)
    .where(and(eq(sessions.userId, actor.id), gt(sessions.expiresAt, new Date())))
    .orderBy(desc(isCurrent), desc(sessions.refreshedAt))
    .limit(MAX_LISTED_SESSIONS);
}

export async function revokeDeviceSession(context: UserContext, sessionId: string): Promise<void> {
  const deletedRows = await context.db
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, context.actor.id)))
    .returning({ id: sessions.id });
  context.events.disconnect([channels.session(requireRow(deletedRows, 'Session').id)]);
  publishChange(context, 'account', { userIds: [context.actor.id] });
}

export async function endOtherSessions(context: UserContext): Promise<void> {
  const deletedRows = await context.db
    .delete(sessions)
    .where(and(eq(sessions.userId, context.actor.id), ne(sessions.id, context.actor.sessionId)))
    .returning({ id: sessions.id });
  context.events.disconnect(deletedRows.map(row => channels.session(row.id)));
}
