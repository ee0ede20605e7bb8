import { addDays, addMinutes } from 'date-fns';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import type { Actor, BaseContext, SchoolContext } from '../../context.ts';
import { definePreparedQuery, type Database } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { channels } from '../../realtime/events.ts';
import { generateToken, hashToken } from '../../utils/tokens.ts';
import { schools, type School } from '../schools/tables.ts';
import { users } from '../users/tables.ts';
import type { TokenPair } from './schemas.ts';
import { sessions } from './tables.ts';

// Expiry uses real time instead of `context.now`, so that an adjusted clock ends no session.
const ACCESS_TOKEN_MINUTES = 15;
const SESSION_IDLE_DAYS = 90;

function issueTokens() {
  const issuedAt = new Date();
  const tokens: TokenPair = { accessToken: generateToken(), refreshToken: generateToken() };
  const columns = {
    accessTokenHash: hashToken(tokens.accessToken),
    accessTokenExpiresAt: addMinutes(issuedAt, ACCESS_TOKEN_MINUTES),
    refreshTokenHash: hashToken(tokens.refreshToken),
    refreshedAt: issuedAt,
    expiresAt: addDays(issuedAt, SESSION_IDLE_DAYS),
  };
  return { tokens, columns };
}

export async function createSession(
  context: SchoolContext,
  userId: string,
  deviceName: string,
): Promise<TokenPair> {
  const { tokens, columns } = issueTokens();
  await context.db
    .insert(sessions)
    .values({ ...columns, schoolId: context.school.id, userId, deviceName, createdAt: columns.refreshedAt });
  return tokens;
}

export async function refreshSession(context: BaseContext, refreshToken: string): Promise<TokenPair> {
  const presentedHash = hashToken(refreshToken);
  const { tokens, columns } = issueTokens();
  const refreshed = await context.db
    .update(sessions)
    .set({ ...columns, previousRefreshTokenHash: presentedHash })
    .from(users)
    .where(
      and(
        or(
          eq(sessions.refreshTokenHash, presentedHash),
          eq(sessions.previousRefreshTokenHash, presentedHash),
        ),
        gt(sessions.expiresAt, columns.refreshedAt),
        eq(users.id, sessions.userId),
        eq(users.status, 'active'),
      ),
    )
    .returning({ id: sessions.id });
  if (refreshed.length === 0) throw new ApiError('UNAUTHENTICATED', 'refreshToken is invalid or expired');
  return tokens;
}

export async function endSession(context: BaseContext, sessionId: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.id, sessionId));
  context.events.disconnect([channels.session(sessionId)]);
}

/** Ends every session of the user, and with them the user's biometric keys and sockets. */
export async function endSessionsOfUser(context: BaseContext, userId: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.userId, userId));
  context.events.disconnect([channels.user(userId)]);
}

const getCallerQuery = definePreparedQuery(db =>
  db
    .select({
      actor: {
        id: users.id,
        name: users.name,
        role: users.role,
        accountNo: users.accountNo,
        sessionId: sessions.id,
      },
      school: schools,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(schools, eq(schools.id, sessions.schoolId))
    .where(
      and(
        eq(sessions.accessTokenHash, sql.placeholder('tokenHash')),
        gt(sessions.accessTokenExpiresAt, sql.placeholder('realTime')),
        eq(users.status, 'active'),
      ),
    )
    .prepare('authenticate_user'),
);

export async function authenticateUser(
  db: Database,
  accessToken: string,
): Promise<{ actor: Actor; school: School }> {
  const [caller] = await getCallerQuery(db).execute({
    tokenHash: hashToken(accessToken),
    realTime: new Date().toISOString(),
  });
  if (!caller) throw new ApiError('UNAUTHENTICATED', 'Access token is missing, invalid or expired');
  return caller;
}
