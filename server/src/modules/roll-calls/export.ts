import type { UserContext } from '../../context.ts';
import type { FileDownload } from '../../http/file-download.ts';
import type { Language } from '../../http/schemas.ts';
import { formatLocalDateTime, getLocalDate } from '../../utils/school-time.ts';
import { buildSpreadsheet } from '../../utils/spreadsheet.ts';
import { getRollCallReport, selectEntries } from './report.ts';
import type { RollCallTotals } from './schemas.ts';

const ENGLISH_LABELS = {
  title: 'Roll call',
  overviewHeaders: ['Type', 'Scope', 'Started', 'Started by', 'Ended', 'Ended by', 'Instructions'],
  classesTitle: 'Classes',
  classHeaders: [
    'Class',
    'Students',
    'Safe (self-reported)',
    'Safe (marked by staff)',
    'Needs help',
    'On approved leave',
    'Unaccounted',
    'Prompt received',
  ],
  studentsTitle: 'Students',
  studentHeaders: ['Name', 'ID', 'Class', 'Status', 'Time', 'Marked by', 'Own answer', 'Prompt received'],
  total: 'Total',
  noClass: 'No class',
  emergency: 'Emergency',
  drill: 'Drill',
  safe: 'Safe',
  needsHelp: 'Needs help',
  onLeave: 'On approved leave',
  unaccounted: 'Unaccounted',
};

const LABELS: Record<Language, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  zh: {
    title: '紧急点名',
    overviewHeaders: ['类型', '范围', '开始时间', '发起人', '结束时间', '结束人', '说明'],
    classesTitle: '班级',
    classHeaders: [
      '班级',
      '学生数',
      '安全（本人报告）',
      '安全（教职工标记）',
      '需要帮助',
      '已请假',
      '未确认',
      '已收到提醒',
    ],
    studentsTitle: '学生',
    studentHeaders: ['姓名', '学号', '班级', '状态', '时间', '标记人', '本人回复', '收到提醒时间'],
    total: '合计',
    noClass: '未分班',
    emergency: '紧急情况',
    drill: '演练',
    safe: '安全',
    needsHelp: '需要帮助',
    onLeave: '已请假',
    unaccounted: '未确认',
  },
};

function toTotalsRow(label: string, totals: RollCallTotals): (string | number)[] {
  const { studentCount, safeSelfReported, safeStaffMarked, needsHelp, onLeave, unaccounted, received } =
    totals;
  return [label, studentCount, safeSelfReported, safeStaffMarked, needsHelp, onLeave, unaccounted, received];
}

/** Exports the caller's own students; all of them for an administrator. */
export async function exportRollCall(
  context: UserContext,
  rollCallId: string,
  language: Language,
): Promise<FileDownload> {
  const report = await getRollCallReport(context, rollCallId);
  const entries = await selectEntries(context, report);
  const labels = LABELS[language];
  const { timezone } = context.school;
  const formatTime = (instant: Date | null): string | null =>
    instant && formatLocalDateTime(instant, timezone);

  const overviewRow = [
    labels[report.kind],
    report.buildingName ?? context.school.name,
    formatTime(report.startedAt),
    report.startedByName,
    formatTime(report.endedAt),
    report.endedByName,
    report.message,
  ];
  const classRows = report.classes.map(({ className, totals }) =>
    toTotalsRow(className ?? labels.noClass, totals),
  );
  const studentRows = entries.map(entry => [
    entry.name,
    entry.accountNo,
    entry.classNames.join(', '),
    labels[entry.status],
    formatTime(entry.statusChangedAt),
    entry.markedByName,
    entry.answer && labels[entry.answer],
    formatTime(entry.receivedAt),
  ]);
  return buildSpreadsheet(`${labels.title} ${getLocalDate(report.startedAt, timezone)}`, [
    { name: labels.title, headers: labels.overviewHeaders, rows: [overviewRow] },
    {
      name: labels.classesTitle,
      headers: labels.classHeaders,
      rows: [...classRows, toTotalsRow(labels.total, report.totals)],
    },
    { name: labels.studentsTitle, headers: labels.studentHeaders, rows: studentRows },
  ]);
}
