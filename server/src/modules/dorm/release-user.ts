import { eq } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { publishRosterChange } from './events.ts';
import { dormAssignments, dormManagers } from './tables.ts';

/** Removes the user's bed assignment and the buildings that they manage. */
export async function releaseDormRolesOfUser(context: SchoolContext, userId: string): Promise<void> {
  await context.db.delete(dormAssignments).where(eq(dormAssignments.userId, userId));
  await context.db.delete(dormManagers).where(eq(dormManagers.userId, userId));
  publishRosterChange(context, [userId]);
}
