import { and, eq, isNull, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { getLocalDate } from '../../utils/school-time.ts';
import { getAlertSummary } from '../alerts/view.ts';
import { getApprovalSummary } from '../approvals/queries.ts';
import { countPasswordResetRequests } from '../auth/queries.ts';
import { listDormBuildings } from '../dorm/building-list.ts';
import { countStudents } from '../health/roster.ts';
import { schools } from '../schools/tables.ts';
import { isTerminalOnline } from '../terminals/queries.ts';
import { terminals } from '../terminals/tables.ts';
import type { AdminHome, StaffHome } from './schemas.ts';

async function getClassHealth(context: UserContext): Promise<StaffHome['classHealth']> {
  const { total, well, flagged, pending } = await countStudents(
    context,
    getLocalDate(context.now, context.school.timezone),
  );
  if (total === 0) return null;
  return { studentCount: well + flagged + pending, submittedCount: well + flagged, flaggedCount: flagged };
}

export async function getStaffHome(context: UserContext): Promise<StaffHome> {
  const isDormManager = context.actor.role === 'dormManager';
  const [alerts, approvals, classHealth, dormBuildings] = await Promise.all([
    getAlertSummary(context),
    getApprovalSummary(context),
    isDormManager ? null : getClassHealth(context),
    isDormManager ? listDormBuildings(context) : null,
  ]);
  return { alerts, approvals, classHealth, dormBuildings };
}

export async function getAdminHome(context: UserContext): Promise<AdminHome> {
  const { db, school } = context;
  const [terminalRows, passwordResetCount, setupRows] = await Promise.all([
    db
      .select({ name: terminals.name, lastSeenAt: terminals.lastSeenAt })
      .from(terminals)
      .where(and(eq(terminals.schoolId, school.id), isNull(terminals.retiredAt)))
      .orderBy(terminals.name),
    countPasswordResetRequests(context),
    db
      .select({
        users: sql<boolean>`exists (select from users where school_id = schools.id and role = 'student')`,
        rooms: sql<boolean>`exists (select from rooms where school_id = schools.id)`,
      })
      .from(schools)
      .where(eq(schools.id, school.id)),
  ]);
  const offlineTerminals = terminalRows.filter(terminal => !isTerminalOnline(terminal));
  return {
    terminals: {
      totalCount: terminalRows.length,
      onlineCount: terminalRows.length - offlineTerminals.length,
      offlineName: offlineTerminals[0]?.name ?? null,
    },
    passwordResetCount,
    setup: {
      ...getOnlyRow(setupRows),
      terminals: terminalRows.length > 0,
      emergencyPhone: school.emergencyPhone !== null,
    },
  };
}
