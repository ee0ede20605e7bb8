import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';
import { findBed } from '../dorm/queries.ts';

const NEW_USER = { accountNo: '001234', name: 'Lin Yue', role: 'student' };

async function createFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin');
  const student = await school.createUser('student', { phone: '13812340142' });
  const schoolClass = await school.createClass([student], { name: '10A' });
  const updateStudent = changes => admin.patch(`/admin/users/${student.id}`, changes);
  return { school, admin, student, schoolClass, updateStudent };
}

test('a new user is in their classes and not activated', async () => {
  const { admin, schoolClass } = await createFixture();
  const { body } = await admin.post('/admin/users', { ...NEW_USER, classIds: [schoolClass.id] });
  expect(body).toMatchObject({ ...NEW_USER, classNames: ['10A'], status: 'notActivated' });
});

test('creation refuses an account number in use', async () => {
  const { admin, student } = await createFixture();
  const { body } = await admin.post('/admin/users', { ...NEW_USER, accountNo: student.accountNo });
  expect(body.code).toBe('ACCOUNT_NO_IN_USE');
});

test('an update refuses an account number in use', async () => {
  const { admin, updateStudent } = await createFixture();
  expect((await updateStudent({ accountNo: admin.accountNo })).body.code).toBe('ACCOUNT_NO_IN_USE');
});

test('an update keeps omitted fields and masks the phone number', async () => {
  const { updateStudent } = await createFixture();
  const { body } = await updateStudent({ name: 'Lin Yu' });
  expect(body).toMatchObject({ name: 'Lin Yu', phoneMasked: '138 **** 0142', classNames: ['10A'] });
});

test('a null phone removes the number', async () => {
  const { updateStudent } = await createFixture();
  expect((await updateStudent({ phone: null })).body.phoneMasked).toBeNull();
});

test('classIds replaces the classes', async () => {
  const { school, updateStudent } = await createFixture();
  const { id } = await school.createClass([], { name: '11B' });
  expect((await updateStudent({ classIds: [id] })).body.classNames).toEqual(['11B']);
});

test("another school's class is not found", async () => {
  const { updateStudent } = await createFixture();
  const { id } = await (await createTestSchool()).createClass();
  expect((await updateStudent({ classIds: [id] })).status).toBe(404);
});

test('a dorm manager cannot have classes', async () => {
  const { schoolClass, updateStudent } = await createFixture();
  expect((await updateStudent({ role: 'dormManager', classIds: [schoolClass.id] })).status).toBe(422);
});

test("a role change closes the user's sockets", async () => {
  const { school, student, updateStudent } = await createFixture();
  await updateStudent({ role: 'teacher' });
  expect(school.events.disconnected).toEqual([`user:${student.id}`]);
});

test('a student who becomes a teacher does not teach their former class', async () => {
  const { updateStudent } = await createFixture();
  expect((await updateStudent({ role: 'teacher' })).body.classNames).toEqual([]);
});

test('a role change releases the bed', async () => {
  const { school, student, updateStudent } = await createFixture();
  await school.createDorm({ residents: [student] });
  await updateStudent({ role: 'teacher' });
  expect(await findBed(school.getContext(), student.id)).toBeUndefined();
});

test('the last administrator cannot be demoted', async () => {
  const { admin } = await createFixture();
  expect((await admin.patch(`/admin/users/${admin.id}`, { role: 'teacher' })).body.code).toBe('LAST_ADMIN');
});

test('the audit entry names the changed fields and not their values', async () => {
  const { admin, student, updateStudent } = await createFixture();
  await updateStudent({ name: student.name, phone: '13900001111', classIds: [] });
  const { items } = (await admin.get('/admin/audit-entries')).body;
  expect(items.map(entry => entry.details)).toEqual([{ changedFields: 'phone,classes' }]);
});

test('an update without changes writes no audit entry', async () => {
  const { admin, updateStudent } = await createFixture();
  await updateStudent({});
  expect((await admin.get('/admin/audit-entries')).body.items).toEqual([]);
});
