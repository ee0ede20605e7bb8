import type { z } from 'zod';
import { cardNoSchema } from '../card/schemas.ts';
import { classNameSchema, gradeSchema } from '../classes/schemas.ts';
import { bedNumberSchema, buildingNameSchema, roomNameSchema } from '../dorm/schemas.ts';
import { accountNoSchema, phoneSchema, userNameSchema } from '../users/schemas.ts';
import { ALL_ROLES, type Role } from '../users/tables.ts';
import { normalizeLabel } from './headers.ts';
import { MAX_CLASSES_PER_USER } from './limits.ts';
import type { RosterField, RowErrorCode } from './schemas.ts';

export interface RowValues extends Record<RosterField, unknown> {
  accountNo: string;
  name: string;
  role: Role;
  classes: string[];
  grade: number;
  phone: string;
  building: string;
  room: string;
  bed: number;
  cardNo: string;
}

type ParseResult<Value> = { value: Value } | { errorCode: RowErrorCode };

export const ROLE_NAMES: Record<Role, Record<'en' | 'zh', [string, ...string[]]>> = {
  student: { en: ['Student', 'Pupil'], zh: ['学生'] },
  teacher: { en: ['Teacher', 'Class teacher'], zh: ['教师', '老师', '班主任'] },
  dormManager: { en: ['Dorm manager', 'Dormitory manager'], zh: ['宿管', '宿舍管理员', '宿管员'] },
  admin: { en: ['Administrator', 'Admin'], zh: ['管理员'] },
};

const ROLES_BY_LABEL = new Map(
  ALL_ROLES.flatMap(role =>
    Object.values(ROLE_NAMES[role]).flatMap(names =>
      names.map(name => [normalizeLabel(name), role] as const),
    ),
  ),
);

/** Grades 1 to 12. */
const CHINESE_GRADE_NAMES = [
  ...['一', '二', '三', '四', '五', '六'].map(numeral => [numeral]),
  ['七', '初一'],
  ['八', '初二'],
  ['九', '初三'],
  ['十', '高一'],
  ['十一', '高二'],
  ['十二', '高三'],
];

/** What a spreadsheet makes of digits: `2.02401E+11`, `1234.0` or `1,234`. */
const FORMATTED_NUMBER_PATTERN =
  /^(\d([.,]\d+)?e[+-]\d+|\d[.,]\d+e\d+|\d+[.,]0+|\d{1,3}(,\d{3})+([.,]\d+)?)$/i;
/** Format and control characters, except the joiners with which Arabic and Indic scripts spell names. */
const INVISIBLE_PATTERN = /(?!\s|(?<=\P{ASCII})\p{Join_Control})[\p{Cf}\p{Cc}\p{Surrogate}]/gu;
const CLASS_SEPARATOR_PATTERN = /[,;|，；、\n]/;

/** Removes invisible characters, and the `="0012"` or `'0012` with which an export keeps leading zeros. */
export function cleanCell(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+])/, '$1')
    .normalize('NFC');
}

const collapseSpaces = (text: string): string => text.replace(/\s+/g, ' ');

/** The key by which names match: letter case, character width and repeated spaces are ignored. */
export function foldName(name: string): string {
  return collapseSpaces(name.normalize('NFKC').toLowerCase());
}

function parseWithSchema<Value>(schema: z.ZodType<Value>, input: unknown): ParseResult<Value> {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  const isTooLong = typeof input === 'string' && result.error.issues.some(issue => issue.code === 'too_big');
  return { errorCode: isTooLong ? 'tooLong' : 'invalid' };
}

function parseIdentifier(schema: z.ZodType<string>, text: string): ParseResult<string> {
  const identifier = collapseSpaces(text.normalize('NFKC'));
  return FORMATTED_NUMBER_PATTERN.test(identifier)
    ? { errorCode: 'numberFormat' }
    : parseWithSchema(schema, identifier);
}

/** Accepts `3`, `03`, `3.0`, `Grade 3`, `Bed 3`, `3年级` and `3号床`. */
function parseInteger(text: string): number | undefined {
  const digits = /^(?:grade|year|bed)? ?(\d+)(?:[.,]0{1,2})? ?(?:年级|级|号床|号|床)?$/.exec(
    foldName(text),
  )?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function parseGrade(text: string): ParseResult<number> {
  const gradeIndex = CHINESE_GRADE_NAMES.findIndex(names => names.includes(text.replace(/年级$/, '')));
  return parseWithSchema(gradeSchema, gradeIndex === -1 ? parseInteger(text) : gradeIndex + 1);
}

function parseRole(text: string): ParseResult<Role> {
  const role = ROLES_BY_LABEL.get(normalizeLabel(text));
  return role ? { value: role } : { errorCode: 'invalid' };
}

function parseClasses(text: string): ParseResult<string[]> {
  const names = text
    .split(CLASS_SEPARATOR_PATTERN)
    .map(name => collapseSpaces(name).trim())
    .filter(Boolean);
  if (names.length === 0) return { errorCode: 'invalid' };
  const isTooLong =
    names.length > MAX_CLASSES_PER_USER || names.some(name => !classNameSchema.safeParse(name).success);
  return isTooLong ? { errorCode: 'tooLong' } : { value: names };
}

/** Each parser takes a cleaned cell that is not blank. */
export const CELL_PARSERS: { [Field in RosterField]: (text: string) => ParseResult<RowValues[Field]> } = {
  accountNo: text => parseIdentifier(accountNoSchema, text),
  name: text => parseWithSchema(userNameSchema, collapseSpaces(text)),
  role: parseRole,
  classes: parseClasses,
  grade: parseGrade,
  phone: text => parseIdentifier(phoneSchema, text),
  building: text => parseWithSchema(buildingNameSchema, collapseSpaces(text)),
  room: text => parseIdentifier(roomNameSchema, text),
  bed: text => parseWithSchema(bedNumberSchema, parseInteger(text)),
  cardNo: text => parseIdentifier(cardNoSchema, text),
};
