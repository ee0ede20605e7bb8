import type { UserContext } from '../../context.ts';
import type { FileDownload } from '../../http/file-download.ts';
import type { Language } from '../../http/schemas.ts';
import { getLocalDate, getLocalTime } from '../../utils/school-time.ts';
import { buildSpreadsheet, type Worksheet } from '../../utils/spreadsheet.ts';
import { recordAudit } from '../audit/service.ts';
import { getOwnClass } from '../classes/list-classes.ts';
import { listRoster, type RosterEntry } from './roster.ts';
import type { ExportQuery, StudentHealthStatus } from './schemas.ts';
import type { Symptom } from './tables.ts';

interface ExportLabels {
  title: string;
  headers: string[];
  statuses: Record<StudentHealthStatus, string>;
  symptoms: Record<Symptom, string>;
  listSeparator: string;
  withLocation: string;
  withoutLocation: string;
}

const LABELS: Record<Language, ExportLabels> = {
  en: {
    title: 'Health check-in',
    headers: ['Class', 'Student ID', 'Name', 'Status', 'Temperature (°C)', 'Symptoms', 'Time', 'Location'],
    statuses: { flagged: 'Flagged', pending: 'Not checked in', onLeave: 'On leave', well: 'Well' },
    symptoms: {
      cough: 'Cough',
      soreThroat: 'Sore throat',
      headache: 'Headache',
      runnyNose: 'Runny nose',
      fatigue: 'Tiredness',
      nausea: 'Nausea',
      shortnessOfBreath: 'Short of breath',
    },
    listSeparator: ', ',
    withLocation: 'Attached',
    withoutLocation: 'No location',
  },
  zh: {
    title: '健康打卡',
    headers: ['班级', '学号', '姓名', '状态', '体温（°C）', '症状', '时间', '位置'],
    statuses: { flagged: '异常', pending: '未打卡', onLeave: '请假', well: '正常' },
    symptoms: {
      cough: '咳嗽',
      soreThroat: '咽痛',
      headache: '头痛',
      runnyNose: '流鼻涕',
      fatigue: '乏力',
      nausea: '恶心',
      shortnessOfBreath: '呼吸困难',
    },
    listSeparator: '、',
    withLocation: '已附位置',
    withoutLocation: '无位置',
  },
};

function buildRow(
  { className, student }: RosterEntry,
  labels: ExportLabels,
  timezone: string,
): Worksheet['rows'][number] {
  const { accountNo, name, status, checkIn } = student;
  const studentCells = [className, accountNo, name, labels.statuses[status]];
  if (!checkIn) return studentCells;
  return [
    ...studentCells,
    checkIn.tempC,
    checkIn.symptoms.map(symptom => labels.symptoms[symptom]).join(labels.listSeparator),
    getLocalTime(checkIn.updatedAt, timezone),
    checkIn.hasLocation ? labels.withLocation : labels.withoutLocation,
  ];
}

export async function exportHealth(context: UserContext, query: ExportQuery): Promise<FileDownload> {
  const { school } = context;
  const { classId, date = getLocalDate(context.now, school.timezone) } = query;
  const scope = classId ? await getOwnClass(context, classId) : { name: school.name };
  const roster = await listRoster(context, date, classId);
  await recordAudit(context, 'healthExported', scope, { date });

  const labels = LABELS[query.language];
  const rows = roster.map(entry => buildRow(entry, labels, school.timezone));
  return buildSpreadsheet(`${labels.title} ${date}`, [{ name: date, headers: labels.headers, rows }]);
}
