import { and, eq } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import type { FileDownload } from '../../http/file-download.ts';
import type { Language } from '../../http/schemas.ts';
import { getLocalDate } from '../../utils/school-time.ts';
import { buildSpreadsheet, type Worksheet } from '../../utils/spreadsheet.ts';
import { userSummaryColumns } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import type { IssuedActivationCode } from './activation-codes.ts';

const MAX_WORKSHEET_NAME_LENGTH = 31;

const LABELS = {
  en: {
    fileName: 'Activation codes',
    staff: 'Staff',
    noClass: 'No class',
    headers: ['Name', 'Class', 'School code', 'Account number', 'Activation code', 'Expires'],
  },
  zh: {
    fileName: '激活码',
    staff: '教职工',
    noClass: '未分班',
    headers: ['姓名', '班级', '学校代码', '账号', '激活码', '到期日'],
  },
};

/** Returns a name that Excel accepts and that differs, ignoring case, from the names in `worksheets`. */
function buildWorksheetName(groupName: string, worksheets: Worksheet[]): string {
  const baseName = groupName.replace(/[[\]:*?/\\']/g, '-');
  const usedNames = new Set(worksheets.map(worksheet => worksheet.name.toLowerCase()));
  for (let attempt = 1; ; attempt++) {
    const suffix = attempt === 1 ? '' : ` (${attempt})`;
    const name = baseName.slice(0, MAX_WORKSHEET_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNames.has(name.toLowerCase())) return name;
  }
}

/**
 * Builds one worksheet per class, so that each class's codes print separately. A student is listed under
 * their first class. Staff have a worksheet of their own, which keeps their codes off a class's printout.
 */
export async function buildActivationCodeSpreadsheet(
  context: SchoolContext,
  issuedCodes: IssuedActivationCode[],
  language: Language,
): Promise<FileDownload> {
  const labels = LABELS[language];
  const codesByUserId = new Map(issuedCodes.map(issuedCode => [issuedCode.userId, issuedCode]));
  const recipients = await context.db
    .select(userSummaryColumns)
    .from(users)
    .where(and(eq(users.schoolId, context.school.id), matchAnyId(users.id, [...codesByUserId.keys()])))
    .orderBy(users.accountNo);

  const rowsByGroup = new Map<string, Worksheet['rows']>();
  for (const { id, name, role, accountNo, classNames } of recipients) {
    const issuedCode = codesByUserId.get(id);
    if (!issuedCode) continue;
    const groupName = role === 'student' ? (classNames[0] ?? labels.noClass) : labels.staff;
    const expiryDate = getLocalDate(issuedCode.expiresAt, context.school.timezone);
    const rows = rowsByGroup.get(groupName) ?? [];
    rows.push([name, classNames.join(', '), context.school.code, accountNo, issuedCode.code, expiryDate]);
    rowsByGroup.set(groupName, rows);
  }
  // A workbook needs at least one worksheet.
  if (rowsByGroup.size === 0) rowsByGroup.set(labels.fileName, []);

  const worksheets: Worksheet[] = [];
  const groups = [...rowsByGroup].sort(([left], [right]) =>
    left.localeCompare(right, language, { numeric: true }),
  );
  for (const [groupName, rows] of groups) {
    worksheets.push({ name: buildWorksheetName(groupName, worksheets), headers: labels.headers, rows });
  }
  return buildSpreadsheet(labels.fileName, worksheets);
}
