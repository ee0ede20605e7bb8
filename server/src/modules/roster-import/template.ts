import writeExcelFile from 'write-excel-file/node';
import { FileDownload } from '../../http/file-download.ts';
import type { Language } from '../../http/schemas.ts';
import { XLSX_MEDIA_TYPE } from '../../utils/spreadsheet.ts';
import { ROLE_NAMES } from './cell-values.ts';
import { HEADER_NAMES } from './headers.ts';
import { rosterFieldSchema, type RosterField } from './schemas.ts';

const PREFORMATTED_ROW_COUNT = 2000;

function listRoleNames(language: Language, separator: string): string {
  return (['student', 'teacher', 'dormManager'] as const)
    .map(role => ROLE_NAMES[role][language][0])
    .join(separator);
}

interface TemplateText {
  fileName: string;
  rosterSheet: string;
  guideSheet: string;
  guide: Record<RosterField, string>;
}

const TEXTS: Record<Language, TemplateText> = {
  en: {
    fileName: 'Roster template',
    rosterSheet: 'Roster',
    guideSheet: 'Guide',
    guide: {
      accountNo: 'Required. The student or staff ID used to sign in. Keep the column formatted as Text.',
      name: 'Required for a new person.',
      role: `Required for a new person: ${listRoleNames('en', ', ')}.`,
      classes: 'Students and teachers. Separate several with a semicolon. Replaces their current classes.',
      grade: 'The grade of the class, such as 10. Required for a new class.',
      phone: 'Optional.',
      building: 'Students only, together with the room and the bed.',
      room: 'Such as 304. Missing buildings and rooms are created.',
      bed: 'A number from 1.',
      cardNo: 'Optional. An existing card number is never replaced.',
    },
  },
  zh: {
    fileName: '名单模板',
    rosterSheet: '名单',
    guideSheet: '填写说明',
    guide: {
      accountNo: '必填。用于登录的学号或工号。请保持该列为“文本”格式。',
      name: '新增人员必填。',
      role: `新增人员必填：${listRoleNames('zh', '、')}。`,
      classes: '学生和教师填写，多个班级用分号分隔。将替换其现有班级。',
      grade: '班级所在年级，如 10 或 高一。新建班级必填。',
      phone: '选填。',
      building: '仅学生填写，需同时填写房间和床位。',
      room: '如 304。不存在的宿舍楼和房间会自动创建。',
      bed: '从 1 开始的数字。',
      cardNo: '选填。已有卡号不会被替换。',
    },
  },
};

/** The empty rows are formatted as text, so that Excel keeps leading zeros and does not read `10-1` as a date. */
export async function buildTemplate(language: Language): Promise<FileDownload> {
  const texts = TEXTS[language];
  const fields = rosterFieldSchema.options;
  const buildHeaderCell = (field: RosterField) => ({
    value: HEADER_NAMES[field][language][0],
    fontWeight: 'bold' as const,
  });
  const textRow = fields.map(() => ({ type: String, format: '@' }));

  const workbook = writeExcelFile([
    {
      sheet: texts.rosterSheet,
      stickyRowsCount: 1,
      columns: fields.map(() => ({ width: 18 })),
      data: [fields.map(buildHeaderCell), ...Array.from({ length: PREFORMATTED_ROW_COUNT }, () => textRow)],
    },
    {
      sheet: texts.guideSheet,
      columns: [{ width: 18 }, { width: 90 }],
      data: fields.map(field => [buildHeaderCell(field), texts.guide[field]]),
    },
  ]);
  return new FileDownload(`${texts.fileName}.xlsx`, XLSX_MEDIA_TYPE, await workbook.toBuffer());
}
