import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import type { UserContext } from '../../context.ts';
import type { FileDownload } from '../../http/file-download.ts';
import { buildSpreadsheet } from '../../utils/spreadsheet.ts';
import { buildScopeCondition, resolveRosterScope } from './roster-access.ts';
import { buildRosterSource } from './roster-source.ts';
import { listRosterRooms } from './roster.ts';
import type { RosterExportQuery } from './schemas.ts';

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

export async function exportRoster(context: UserContext, query: RosterExportQuery): Promise<FileDownload> {
  const { title, headers, lateReturn, statuses } = LABELS[query.language];
  const night = await resolveRosterScope(context, query);
  const roster = buildRosterSource(context, night);
  const rooms = await listRosterRooms(context, night, roster, buildScopeCondition(context, roster, query));
  const timezone = tz(context.school.timezone);

  const rows = rooms.flatMap(({ buildingName, roomName, entries }) =>
    entries.map(entry => [
      buildingName,
      roomName,
      entry.bed,
      entry.student.name,
      entry.student.accountNo,
      entry.student.classNames.join(', '),
      entry.isLate ? lateReturn : statuses[entry.status],
      entry.at && format(entry.at, 'yyyy-MM-dd HH:mm', { in: timezone }),
      entry.markedBy?.name ?? null,
      entry.previousStatus && statuses[entry.previousStatus],
      entry.note,
    ]),
  );
  return buildSpreadsheet(`${title} ${night.date}`, [{ name: night.date, headers, rows }]);
}
