import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';

async function createFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin', { name: 'Gao Lan' });
  const teacher = await school.createUser('teacher', { name: 'Zhang Hui' });
  const student = await school.createUser('student', { name: 'Lin Yue', accountNo: '20260142' });
  await school.createUser('student', { name: 'Omar Khan' });
  await school.createUser('student', { name: 'Tom Baker', status: 'disabled' });
  const schoolClass = await school.createClass([teacher, student]);
  return { admin, teacher, student, schoolClass };
}

const listNames = async (caller, query = '') =>
  (await caller.get(`/users?${query}`)).body.items.map(user => user.name);

test('an administrator gets every active user by name', async () => {
  const { admin } = await createFixture();
  expect(await listNames(admin)).toEqual(['Gao Lan', 'Lin Yue', 'Omar Khan', 'Zhang Hui']);
});

test('a teacher gets only their own students', async () => {
  const { teacher } = await createFixture();
  expect(await listNames(teacher)).toEqual(['Lin Yue']);
});

test('a student is forbidden', async () => {
  const { student } = await createFixture();
  expect((await student.get('/users')).status).toBe(403);
});

test.each([
  ['search=yue', ['Lin Yue']],
  ['search=20260142', ['Lin Yue']],
  ['search=%25', []],
  ['role=teacher', ['Zhang Hui']],
])('filters by %s', async (query, expectedNames) => {
  const { admin } = await createFixture();
  expect(await listNames(admin, query)).toEqual(expectedNames);
});

test('filters by class', async () => {
  const { admin, schoolClass } = await createFixture();
  expect(await listNames(admin, `classId=${schoolClass.id}`)).toEqual(['Lin Yue', 'Zhang Hui']);
});

test('continues after the cursor', async () => {
  const { admin } = await createFixture();
  const { nextCursor } = (await admin.get('/users?limit=2')).body;
  expect(await listNames(admin, `cursor=${nextCursor}`)).toEqual(['Omar Khan', 'Zhang Hui']);
});
