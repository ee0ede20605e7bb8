import { addMinutes } from 'date-fns';
import { and, count, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { UserContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import { buildPage, buildTimeCursorCondition, decodeCursor, type Page } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { buildSharedClassCondition } from '../classes/queries.ts';
import { userSummaryColumns } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { buildAlertVisibilityCondition, parseAlertDetails } from './queries.ts';
import { ESCALATION_DELAY_MINUTES, MAX_RESOLUTION_NOTE_LENGTH, URGENT_PRIORITY } from './rules.ts';
import type { Alert, AlertListQuery, AlertSummary } from './schemas.ts';
import { alerts } from './tables.ts';

const acknowledgers = alias(users, 'acknowledgers');
const resolvers = alias(users, 'resolvers');
const priorityCursorSchema = z.tuple([z.int32(), timestampSchema, idSchema]);

/** Selects alerts with the users that they refer to. It does not check visibility. */
export function selectAlerts(context: UserContext) {
  return context.db
    .select({
      alert: alerts,
      subjectUser: userSummaryColumns,
      acknowledgerName: acknowledgers.name,
      resolverName: resolvers.name,
      sharesClass: sql<boolean | null>`${buildSharedClassCondition(users.id, context.actor.id)}`,
    })
    .from(alerts)
    .leftJoin(users, eq(users.id, alerts.subjectUserId))
    .leftJoin(acknowledgers, eq(acknowledgers.id, alerts.acknowledgedById))
    .leftJoin(resolvers, eq(resolvers.id, alerts.resolvedById));
}
type SelectedAlert = Awaited<ReturnType<typeof selectAlerts>>[number];

export function toAlertHistory(row: SelectedAlert): Pick<Alert, 'acknowledgement' | 'resolution'> {
  const { acknowledgedAt, resolvedAt, resolutionType, resolutionNote } = row.alert;
  return {
    acknowledgement:
      acknowledgedAt && row.acknowledgerName ? { at: acknowledgedAt, userName: row.acknowledgerName } : null,
    resolution:
      resolvedAt && resolutionType
        ? { at: resolvedAt, type: resolutionType, userName: row.resolverName, note: resolutionNote }
        : null,
  };
}

function toAlert({ actor }: UserContext, row: SelectedAlert): Alert {
  const { alert } = row;
  const subjectUser = alert.subjectUserId ? row.subjectUser : null;
  const urgent = alert.priority >= URGENT_PRIORITY;
  const awaitsEscalation = urgent && alert.status === 'open' && !alert.escalatedAt;
  const isClassTeacher = actor.role === 'teacher' && subjectUser?.role === 'student' && !!row.sharesClass;
  const isOwnHelpRequest = alert.kind === 'helpRequest' && alert.subjectUserId === actor.id;
  return {
    id: alert.id,
    status: alert.status,
    urgent,
    subjectUser,
    details: parseAlertDetails(alert),
    openedAt: alert.openedAt,
    escalatesAt: awaitsEscalation ? addMinutes(alert.openedAt, ESCALATION_DELAY_MINUTES) : null,
    escalatedAt: alert.escalatedAt,
    ...toAlertHistory(row),
    hasPosition: alert.positionRecordedAt !== null,
    canLocate: subjectUser !== null && (actor.role === 'admin' || isClassTeacher),
    canAcknowledge: alert.status === 'open' && !isOwnHelpRequest,
    canResolve: alert.status !== 'resolved' && !isOwnHelpRequest,
    maxNoteLength: MAX_RESOLUTION_NOTE_LENGTH,
  };
}

export async function getAlert(context: UserContext, alertId: string): Promise<Alert> {
  const rows = await selectAlerts(context).where(
    and(buildAlertVisibilityCondition(context), eq(alerts.id, alertId)),
  );
  return toAlert(context, requireRow(rows, 'Alert'));
}

function buildPriorityCursorCondition(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [priority, openedAt, id] = decodeCursor(cursor, priorityCursorSchema);
  return sql`(${alerts.priority}, ${alerts.openedAt}, ${alerts.id})
    < (${priority}::integer, ${openedAt.toISOString()}, ${id})`;
}

/** Unresolved alerts are ordered by priority, then newest first. Resolved ones by time of resolution. */
export async function listAlerts(context: UserContext, query: AlertListQuery): Promise<Page<Alert>> {
  const isResolved = query.status === 'resolved';
  const cursorCondition = isResolved
    ? buildTimeCursorCondition(query.cursor, alerts.resolvedAt, alerts.id, 'desc')
    : buildPriorityCursorCondition(query.cursor);
  const sortColumns = isResolved ? [alerts.resolvedAt] : [alerts.priority, alerts.openedAt];
  const rows = await selectAlerts(context)
    .where(and(buildAlertVisibilityCondition(context), eq(alerts.status, query.status), cursorCondition))
    .orderBy(...sortColumns.map(desc), desc(alerts.id))
    .limit(query.limit + 1);
  const page = buildPage(rows, query.limit, ({ alert }) =>
    isResolved ? [alert.resolvedAt, alert.id] : [alert.priority, alert.openedAt, alert.id],
  );
  return { ...page, items: page.items.map(row => toAlert(context, row)) };
}

/** Costs one query when no alert is open. For a student it is always empty. */
export async function getAlertSummary(context: UserContext): Promise<AlertSummary> {
  const counts = await context.db
    .select({ status: alerts.status, alertCount: count() })
    .from(alerts)
    .where(and(buildAlertVisibilityCondition(context), ne(alerts.status, 'resolved')))
    .groupBy(alerts.status);
  const getCount = (status: Alert['status']): number =>
    counts.find(row => row.status === status)?.alertCount ?? 0;
  const openCount = getCount('open');
  const firstPage = openCount > 0 ? await listAlerts(context, { status: 'open', limit: 1 }) : undefined;
  return { openCount, acknowledgedCount: getCount('acknowledged'), mostUrgent: firstPage?.items[0] ?? null };
}
