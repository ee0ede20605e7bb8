import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import type { FileDownload } from '../../http/file-download.ts';
import { getLocalDate, getLocalTime } from '../../utils/school-time.ts';
import { buildSpreadsheet } from '../../utils/spreadsheet.ts';
import { buildScopeCondition, resolveRosterScope } from './roster-access.ts';
import { buildRosterSource } from './roster-source.ts';
import { listRosterRooms } from './roster.ts';
import type { Night } from './rules.ts';
import type { RosterExportQuery, RosterRoom, RosterScope } from './schemas.ts';
import { dormBuildings } from './tables.ts';

const LABELS = {
  en: {
    title: 'Night roster',
    headers: [
      'Building',
      'Room',
      'Bed',
      'Name',
      'Account number',
      'Class',
      'Status',
      'Time',
      'Marked by',
      'Previous status',
      'Note',
    ],
    lateReturn: 'Late return',
    statuses: {
      checkedIn: 'Checked in',
      absent: 'Absent',
      leave: 'On leave',
      pending: 'Not yet',
      notRequired: 'Not required',
    },
  },
  zh: {
    title: '查寝名单',
    headers: ['楼栋', '房间', '床位', '姓名', '学号', '班级', '状态', '时间', '标记人', '原状态', '备注'],
    lateReturn: '晚归',
    statuses: {
      checkedIn: '已归寝',
      absent: '未归',
      leave: '请假',
      pending: '未签到',
      notRequired: '无需签到',
    },
  },
};

/** Reads one building at a time, because decoding a whole school's rows would block the event loop. */
async function listAllRooms(context: UserContext, night: Night, scope: RosterScope): Promise<RosterRoom[]> {
  const roster = buildRosterSource(context, night);
  const scopeCondition = buildScopeCondition(context, roster, scope);
  const buildings = await context.db
    .select({ id: dormBuildings.id })
    .from(roster)
    .innerJoin(dormBuildings, eq(dormBuildings.id, roster.buildingId))
    .where(scopeCondition)
    .groupBy(dormBuildings.id)
    .orderBy(dormBuildings.name);
  const rooms: RosterRoom[] = [];
  for (const { id } of buildings) {
    rooms.push(
      ...(await listRosterRooms(context, night, roster, and(scopeCondition, eq(roster.buildingId, id)))),
    );
  }
  return rooms;
}

export async function exportRoster(context: UserContext, query: RosterExportQuery): Promise<FileDownload> {
  const { title, headers, lateReturn, statuses } = LABELS[query.language];
  const night = await resolveRosterScope(context, query);
  const rooms = await listAllRooms(context, night, query);
  const { timezone } = context.school;

  const rows = rooms.flatMap(({ buildingName, roomName, entries }) =>
    entries.map(entry => [
      buildingName,
      roomName,
      entry.bed,
      entry.student.name,
      entry.student.accountNo,
      entry.student.classNames.join(', '),
      entry.isLate ? lateReturn : statuses[entry.status],
      entry.at && `${getLocalDate(entry.at, timezone)} ${getLocalTime(entry.at, timezone)}`,
      entry.markedBy?.name ?? null,
      entry.previousStatus && statuses[entry.previousStatus],
      entry.note,
    ]),
  );
  return buildSpreadsheet(`${title} ${night.date}`, [{ name: night.date, headers, rows }]);
}
