import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';

async function createFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin');
  const teacher = await school.createUser('teacher', { name: 'Zhang Hui' });
  const student = await school.createUser();
  const { id } = await school.createClass([teacher, student], { name: '10A' });
  return { school, admin, teacher, student, classPath: `/admin/classes/${id}` };
}

const listClassNames = async caller => (await caller.get('/classes')).body.items.map(item => item.name);

test('an administrator gets every class, by grade', async () => {
  const { admin } = await createFixture();
  await admin.post('/admin/classes', { name: '9C', grade: 9 });
  expect(await listClassNames(admin)).toEqual(['9C', '10A']);
});

test('a teacher gets only their own classes', async () => {
  const { school, teacher } = await createFixture();
  await school.createClass();
  expect(await listClassNames(teacher)).toEqual(['10A']);
});

test('a class reports its teachers and counts its active students', async () => {
  const { school, admin, classPath } = await createFixture();
  const disabledStudent = await school.createUser('student', { status: 'disabled' });
  await admin.put(`${classPath}/members/${disabledStudent.id}`);
  expect((await admin.get(classPath)).body).toMatchObject({ teacherNames: ['Zhang Hui'], studentCount: 1 });
});

test('a name in use is refused', async () => {
  const { admin } = await createFixture();
  expect((await admin.post('/admin/classes', { name: '10A', grade: 10 })).body.code).toBe('NAME_IN_USE');
});

test('an update changes the name and grade', async () => {
  const { admin, classPath } = await createFixture();
  expect((await admin.put(classPath, { name: '11A', grade: 11 })).body).toMatchObject({
    name: '11A',
    grade: 11,
  });
});

test('adding a member twice adds them once', async () => {
  const { school, admin, classPath } = await createFixture();
  const { id } = await school.createUser();
  await admin.put(`${classPath}/members/${id}`);
  await admin.put(`${classPath}/members/${id}`);
  expect((await admin.get(classPath)).body.studentCount).toBe(2);
});

test('an administrator cannot be a member', async () => {
  const { admin, classPath } = await createFixture();
  expect((await admin.put(`${classPath}/members/${admin.id}`)).status).toBe(422);
});

test("another school's user cannot be a member", async () => {
  const { admin, classPath } = await createFixture();
  const { id } = await (await createTestSchool()).createUser();
  expect((await admin.put(`${classPath}/members/${id}`)).status).toBe(404);
});

test('a class with students cannot be deleted', async () => {
  const { admin, classPath } = await createFixture();
  expect((await admin.delete(classPath)).body.code).toBe('CLASS_NOT_EMPTY');
});

test('a class can be deleted once its students are removed', async () => {
  const { admin, student, classPath } = await createFixture();
  await admin.delete(`${classPath}/members/${student.id}`);
  await admin.delete(classPath);
  expect(await listClassNames(admin)).toEqual([]);
});

test('class activation codes go only to members who have not activated', async () => {
  const { school, admin, classPath } = await createFixture();
  const newStudent = await school.createUser('student', { passwordHash: null });
  await admin.put(`${classPath}/members/${newStudent.id}`);
  const [worksheet] = await readExcelFile(
    (await admin.post(`${classPath}/activation-codes?language=en`)).body,
  );
  expect(worksheet.data.slice(1).map(([name]) => name)).toEqual([newStudent.name]);
});

test.each([
  ['get', ''],
  ['put', '', { name: 'Renamed', grade: 1 }],
  ['delete', ''],
  ['post', '/activation-codes?language=en'],
])(
  "%s /admin/classes/{id}%s does not find another school's class",
  async (method, suffix, body = undefined) => {
    const { classPath } = await createFixture();
    const foreignAdmin = await (await createTestSchool()).createUser('admin');
    expect((await foreignAdmin[method](classPath + suffix, body)).status).toBe(404);
  },
);
