import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { hashToken } from '../../utils/tokens.ts';
import { schools, type School } from '../schools/tables.ts';
import { terminals, type Terminal } from './tables.ts';

const getCallerQuery = definePreparedQuery(db =>
  db
    .select({ terminal: terminals, school: schools })
    .from(terminals)
    .innerJoin(schools, eq(schools.id, terminals.schoolId))
    .where(eq(terminals.keyHash, sql.placeholder('keyHash')))
    .prepare('authenticate_terminal'),
);

export async function authenticateTerminal(
  db: Database,
  key: string,
): Promise<{ terminal: Terminal; school: School }> {
  const [caller] = await getCallerQuery(db).execute({ keyHash: hashToken(key) });
  if (!caller) throw new ApiError('UNAUTHENTICATED', 'Terminal key is missing, invalid or revoked');
  return caller;
}
