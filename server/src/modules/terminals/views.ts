import { and, count, desc, eq, gt, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { matchSubstring } from '../../db/columns.ts';
import { requireRow } from '../../http/errors.ts';
import { buildPage, buildTextCursorCondition } from '../../http/pagination.ts';
import { rooms } from '../bookings/tables.ts';
import { dormBuildings } from '../dorm/tables.ts';
import { zones } from '../locate/tables.ts';
import { isPairable } from './pairing.ts';
import { getOutageStart, isTerminalOnline, TERMINAL_TIMEOUT_MS } from './queries.ts';
import type {
  TerminalDetail,
  TerminalListQuery,
  TerminalOptions,
  TerminalPage,
  TerminalView,
} from './schemas.ts';
import { terminalOutages, terminals, type Terminal } from './tables.ts';

const RECENT_OUTAGE_LIMIT = 10;

type TerminalRow = { terminal: Terminal } & Pick<TerminalView, 'zone' | 'room' | 'dormBuilding'>;

function selectTerminals(context: SchoolContext, condition: SQL | undefined) {
  return context.db
    .select({
      terminal: terminals,
      zone: { id: zones.id, name: zones.name },
      room: { id: rooms.id, name: rooms.name },
      dormBuilding: { id: dormBuildings.id, name: dormBuildings.name },
    })
    .from(terminals)
    .innerJoin(zones, eq(zones.id, terminals.zoneId))
    .leftJoin(rooms, eq(rooms.id, terminals.roomId))
    .leftJoin(dormBuildings, eq(dormBuildings.id, terminals.dormBuildingId))
    .where(and(eq(terminals.schoolId, context.school.id), condition));
}

function getStatus(terminal: Terminal): TerminalView['status'] {
  if (terminal.retiredAt) return 'retired';
  if (!terminal.lastSeenAt) return 'neverConnected';
  return isTerminalOnline(terminal) ? 'online' : 'offline';
}

function toTerminalView(context: SchoolContext, { terminal, ...locations }: TerminalRow): TerminalView {
  return {
    id: terminal.id,
    name: terminal.name,
    type: terminal.type,
    deviceKind: terminal.deviceKind,
    status: getStatus(terminal),
    lastSeenAt: terminal.lastSeenAt && getOutageStart(context, terminal),
    ...locations,
    merchantName: terminal.merchantName,
    canPair: isPairable(terminal),
  };
}

export async function getTerminalDetail(context: SchoolContext, terminalId: string): Promise<TerminalDetail> {
  const row = requireRow(await selectTerminals(context, eq(terminals.id, terminalId)), 'Terminal');
  const outages = await context.db
    .select({ startedAt: terminalOutages.startedAt, endedAt: terminalOutages.endedAt })
    .from(terminalOutages)
    .where(eq(terminalOutages.terminalId, terminalId))
    .orderBy(desc(terminalOutages.startedAt))
    .limit(RECENT_OUTAGE_LIMIT);
  return { ...toTerminalView(context, row), pairedAt: row.terminal.pairedAt, outages };
}

export async function listTerminals(context: SchoolContext, query: TerminalListQuery): Promise<TerminalPage> {
  const onlineSince = new Date(Date.now() - TERMINAL_TIMEOUT_MS);
  const onlineCondition = sql`coalesce(${gt(terminals.lastSeenAt, onlineSince)}, false)`;
  const activeCondition = isNull(terminals.retiredAt);
  const filterConditions = {
    active: activeCondition,
    offline: and(activeCondition, not(onlineCondition)),
    retired: isNotNull(terminals.retiredAt),
  };
  const rows = await selectTerminals(
    context,
    and(
      filterConditions[query.filter],
      query.search ? matchSubstring(terminals.name, query.search) : undefined,
      buildTextCursorCondition(query.cursor, terminals.name, terminals.id),
    ),
  )
    .orderBy(terminals.name, terminals.id)
    .limit(query.limit + 1);
  const counts = await context.db
    .select({ activeCount: count(), onlineCount: count(sql`nullif(${onlineCondition}, false)`) })
    .from(terminals)
    .where(and(eq(terminals.schoolId, context.school.id), activeCondition));

  const items = rows.map(row => toTerminalView(context, row));
  return { ...buildPage(items, query.limit, item => [item.name, item.id]), ...getOnlyRow(counts) };
}

/** Lists what a terminal can be assigned to. */
export async function getTerminalOptions({ db, school }: SchoolContext): Promise<TerminalOptions> {
  return {
    zones: await db
      .select({ id: zones.id, name: zones.name })
      .from(zones)
      .where(eq(zones.schoolId, school.id))
      .orderBy(zones.name),
    rooms: await db
      .select({ id: rooms.id, name: rooms.name, terminalId: terminals.id })
      .from(rooms)
      .leftJoin(terminals, eq(terminals.roomId, rooms.id))
      .where(eq(rooms.schoolId, school.id))
      .orderBy(rooms.name),
    dormBuildings: await db
      .select({ id: dormBuildings.id, name: dormBuildings.name })
      .from(dormBuildings)
      .where(eq(dormBuildings.schoolId, school.id))
      .orderBy(dormBuildings.name),
  };
}
