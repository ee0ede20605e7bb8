import { subDays } from 'date-fns';
import type { SchoolContext } from '../../src/context.ts';
import { hashPassword } from '../../src/modules/auth/passwords.ts';
import { classes, classMembers } from '../../src/modules/classes/tables.ts';
import { users, type Role, type User } from '../../src/modules/users/tables.ts';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './credentials.ts';
import { getItem, getSeededInteger, pickSeededItem } from './random.ts';
import type { DemoUsers } from './types.ts';

const CLASS_CODES = ['10A', '10B', '10C', '11A', '11B', '11C', '12A', '12B'];
const CLASS_SIZE = 35;

/** Pairs of first and second name parts, with the separator between them. */
const NAME_STYLES = [
  [
    'Wang Li Zhou Wu Xu Sun Hu Zhu He Luo Tang Feng Song Deng',
    'Min Fang Jie Hao Xin Lei Ting Yan Bo Jun Qing Rui',
    ' ',
  ],
  [
    'Ana Omar Tom Hana Ida Leo Maya Noah Sofia Arjun Emma Lucas',
    'Silva Khan Baker Park Novak Rossi Patel Evans Sato Meyer',
    ' ',
  ],
  ['王 李 张 刘 陈 杨 黄 赵 周 吴', '子涵 雨桐 浩然 欣怡 宇轩 思琪 梓睿 诗涵 俊杰 若曦', ''],
] as const;

/** Returns a name that is not in `usedNames`, and adds it. */
function generateName(accountNo: string, usedNames: Set<string>): string {
  const demoAccount = Object.values(DEMO_ACCOUNTS).find(account => account.accountNo === accountNo);
  if (demoAccount) return demoAccount.name;
  for (let attempt = 0; ; attempt++) {
    const seed = accountNo + '+'.repeat(attempt);
    const [firstParts, secondParts, separator] = pickSeededItem(seed, NAME_STYLES);
    const name = [firstParts, secondParts]
      .map(parts => pickSeededItem(parts + seed, parts.split(' ')))
      .join(separator);
    if (usedNames.has(name)) continue;
    usedNames.add(name);
    return name;
  }
}

function listAccountNumbers(prefix: string, firstNumber: number, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}${firstNumber + index}`);
}

export async function seedUsers({ db, school, now }: SchoolContext): Promise<DemoUsers> {
  const schoolId = school.id;
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const usedNames = new Set<string>();
  const insertUsers = (role: Role, accountNumbers: string[]): Promise<User[]> => {
    const rows = accountNumbers.map(accountNo => ({
      schoolId,
      role,
      accountNo,
      passwordHash,
      name: generateName(accountNo, usedNames),
      phone: `138${1000 + getSeededInteger(accountNo, 9000)}${accountNo.slice(-4)}`,
      createdAt: subDays(now, 200),
    }));
    return db.insert(users).values(rows).returning();
  };

  const students = await insertUsers(
    'student',
    listAccountNumbers('', 20260107, CLASS_CODES.length * CLASS_SIZE),
  );
  const teachers = await insertUsers('teacher', listAccountNumbers('T', 1001, 16));
  const dormManagers = await insertUsers('dormManager', listAccountNumbers('D', 2001, 2));
  const admins = await insertUsers('admin', listAccountNumbers('A', 3001, 2));
  const student = getItem(
    students.filter(user => user.accountNo === DEMO_ACCOUNTS.student.accountNo),
    0,
  );
  const orderedStudents = [student, ...students.filter(user => user !== student)];
  const teacher = getItem(teachers, 0);

  const classRows = await db
    .insert(classes)
    .values(CLASS_CODES.map(code => ({ schoolId, name: `Class ${code}`, grade: parseInt(code, 10) })))
    .returning();
  const demoClasses = classRows.map((classRow, index) => ({
    ...classRow,
    students: orderedStudents.slice(index * CLASS_SIZE, (index + 1) * CLASS_SIZE),
    teachers: [index < 2 ? teacher : getItem(teachers, index), getItem(teachers, index + CLASS_CODES.length)],
  }));
  await db.insert(classMembers).values(
    demoClasses.flatMap(demoClass =>
      [...demoClass.students, ...demoClass.teachers].map(user => ({
        schoolId,
        classId: demoClass.id,
        userId: user.id,
      })),
    ),
  );

  return {
    accounts: {
      student,
      classmate: getItem(students, 0),
      teacher,
      dormManager: getItem(dormManagers, 0),
      admin: getItem(admins, 0),
    },
    students: orderedStudents,
    staff: [...teachers, ...dormManagers, ...admins],
    classes: demoClasses,
  };
}
