import type { Cell } from '../../utils/xlsx.ts';
import { MAX_HEADER_ROW_NUMBER } from './limits.ts';
import { rosterFieldSchema, type RosterField } from './schemas.ts';

export interface Header {
  rowIndex: number;
  /** A field can have several columns, such as "Student ID" and "Staff ID". */
  columnIndexes: Map<RosterField, number[]>;
  columnCount: number;
  ignoredHeaders: string[];
}

/** The first name in each language is the template's. */
export const HEADER_NAMES: Record<RosterField, Record<'en' | 'zh', [string, ...string[]]>> = {
  accountNo: {
    en: [
      'Account number',
      'Account no',
      'Account',
      'Student ID',
      'Student number',
      'Student no',
      'Staff ID',
      'Staff number',
    ],
    zh: ['账号', '帐号', '学号', '工号', '学工号', '学号/工号', '教工号'],
  },
  name: { en: ['Name', 'Full name', 'Student name'], zh: ['姓名', '名字', '学生姓名'] },
  role: { en: ['Role'], zh: ['角色', '身份'] },
  classes: { en: ['Classes', 'Class', 'Class name'], zh: ['班级', '班级名称', '所在班级'] },
  grade: { en: ['Grade', 'Year group'], zh: ['年级'] },
  phone: {
    en: ['Phone', 'Phone number', 'Mobile', 'Mobile number', 'Telephone'],
    zh: ['手机号', '手机号码', '手机', '电话', '电话号码', '联系电话'],
  },
  building: { en: ['Building', 'Dorm building', 'Dorm'], zh: ['宿舍楼', '楼栋', '楼号'] },
  room: {
    en: ['Room', 'Dorm room', 'Room number', 'Room no'],
    zh: ['房间', '房间号', '宿舍号', '寝室', '寝室号'],
  },
  bed: { en: ['Bed', 'Bed number', 'Bed no'], zh: ['床位', '床号', '床位号'] },
  cardNo: { en: ['Card number', 'Card no', 'Card'], zh: ['卡号', '一卡通号', '一卡通卡号', '校园卡号'] },
};

/** Ignores letter case, character width, spaces, punctuation and a remark in brackets. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, '');
}

const FIELDS_BY_LABEL = new Map(
  rosterFieldSchema.options.flatMap(field =>
    Object.values(HEADER_NAMES[field]).flatMap(names =>
      names.map(name => [normalizeLabel(name), field] as const),
    ),
  ),
);

export function findField(cell: Cell | undefined): RosterField | undefined {
  return typeof cell === 'string' ? FIELDS_BY_LABEL.get(normalizeLabel(cell)) : undefined;
}

/** Finds the first row that names the account number and one other field. Rows above it are a title. */
export function findHeader(rows: Cell[][]): Header | undefined {
  for (const [rowIndex, cells] of rows.slice(0, MAX_HEADER_ROW_NUMBER).entries()) {
    const columnIndexes = new Map<RosterField, number[]>();
    const ignoredHeaders: string[] = [];
    cells.forEach((cell, columnIndex) => {
      const field = findField(cell);
      if (field) columnIndexes.set(field, [...(columnIndexes.get(field) ?? []), columnIndex]);
      else if (typeof cell === 'string' && cell.trim()) ignoredHeaders.push(cell);
    });
    if (columnIndexes.has('accountNo') && columnIndexes.size > 1) {
      return { rowIndex, columnIndexes, columnCount: cells.length, ignoredHeaders };
    }
  }
  return undefined;
}

/** 0 is A, 25 is Z and 26 is AA. */
export function formatColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : formatColumnLetter(Math.floor(columnIndex / 26) - 1) + letter;
}
