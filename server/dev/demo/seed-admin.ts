import { subHours, subMinutes } from 'date-fns';
import { createClosure } from '../../src/modules/admin/closures.ts';
import { createUser } from '../../src/modules/admin/edit-user.ts';
import { disableUser, issueActivationCode } from '../../src/modules/admin/user-access.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { passwordResetRequests } from '../../src/modules/auth/tables.ts';
import { addCalendarDays } from '../../src/utils/school-time.ts';
import { getItem } from './random.ts';
import type { DemoSchool } from './types.ts';

const TRANSFER_STUDENTS = [
  { accountNo: '20260401', name: 'Aisha Rahman', phone: '13855010401' },
  { accountNo: '20260402', name: '何子墨', phone: '13855010402' },
];

export async function seedAdmin(demo: DemoSchool): Promise<void> {
  const { context, accounts, today } = demo;
  const getAdminContext = (hoursAgo: number) =>
    demo.getUserContext(accounts.admin, subHours(context.now, hoursAgo));
  const lastClass = getItem(demo.classes, demo.classes.length - 1);

  await createClosure(getAdminContext(75), {
    name: 'Half-term holiday',
    startDate: addCalendarDays(today, 24),
    endDate: addCalendarDays(today, 30),
  });

  const leaver = await createUser(getAdminContext(900), {
    accountNo: 'T1090',
    name: 'Peter Novak',
    role: 'teacher',
  });
  await disableUser(getAdminContext(50), leaver.id);

  for (const [index, student] of TRANSFER_STUDENTS.entries()) {
    const user = await createUser(getAdminContext(28 - index), {
      ...student,
      role: 'student',
      classIds: [lastClass.id],
    });
    await issueActivationCode(getAdminContext(3 - index), user.id);
  }

  await context.db.insert(passwordResetRequests).values(
    lastClass.students.slice(0, 2).map((student, index) => ({
      schoolId: context.school.id,
      userId: student.id,
      requestedAt: subMinutes(context.now, 12 + index * 95),
    })),
  );

  await createSession(context, accounts.student.id, 'iPad');
}
