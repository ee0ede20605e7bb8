import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { idempotencyKeys } from '../../db/tables.ts';
import { issueActivationCodes } from './activation-codes.ts';
import { activationCodes, biometricChallenges, sessions, signInFailures } from './tables.ts';

const countRows = (school, table) => db.$count(table, eq(table.schoolId, school.id));

test('purges expired sessions and keeps current ones', async () => {
  const school = await createTestSchool();
  const [idleUser] = [await school.createUser(), await school.createUser()];
  await db
    .update(sessions)
    .set({ expiresAt: new Date(0) })
    .where(eq(sessions.userId, idleUser.id));
  await school.runJobs();
  expect(await countRows(school, sessions)).toBe(1);
});

test.each([
  ['2027-03-15T08:59+08:00', 1],
  ['2027-03-15T09:00+08:00', 0],
])('at %s, %i activation codes of 1 March remain', async (time, expectedCount) => {
  const school = await createTestSchool();
  await issueActivationCodes(school.getContext(), [(await school.createUser()).id]);
  school.setTime(time);
  await school.runJobs();
  expect(await countRows(school, activationCodes)).toBe(expectedCount);
});

test('purges expired challenges', async () => {
  const school = await createTestSchool();
  const user = await school.createUser();
  const sessionId = (await user.get('/me/sessions')).body.items[0].id;
  await school.insert(biometricChallenges, { challenge: sessionId, sessionId, expiresAt: new Date(0) });
  await school.runJobs();
  expect(await countRows(school, biometricChallenges)).toBe(0);
});

test.each([
  ['2027-03-08T09:00+08:00', 1],
  ['2027-03-08T09:01+08:00', 0],
])('at %s, %i idempotency keys of 1 March remain', async (time, expectedCount) => {
  const school = await createTestSchool();
  const createdAt = school.getContext().now;
  await school.insert(idempotencyKeys, { callerId: school.id, key: 'key', requestHash: 'hash', createdAt });
  school.setTime(time);
  await school.runJobs();
  expect(await countRows(school, idempotencyKeys)).toBe(expectedCount);
});

test('purges sign-in failures after 7 days, also those of an unknown school code', async () => {
  const school = await createTestSchool();
  for (const schoolCode of [school.code, `NOT-${school.code}`]) {
    await school.anonymous.post('/auth/login', { schoolCode, accountNo: school.code, password: 'wrong' });
  }
  school.setTime('2027-03-08T09:01+08:00');
  await school.runJobs();
  expect(await db.$count(signInFailures, eq(signInFailures.accountNo, school.code))).toBe(0);
});
