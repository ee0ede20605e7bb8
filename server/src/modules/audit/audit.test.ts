import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';

async function createFixture() {
  const school = await createTestSchool({ time: '2027-03-01T23:59+08:00' });
  const admin = await school.createUser('admin', { name: 'Gao Lan' });
  const otherAdmin = await school.createUser('admin', { name: 'Sun Rui' });
  await admin.post('/admin/classes', { name: '10A', grade: 10 });
  school.setTime('2027-03-02T00:00+08:00');
  await otherAdmin.post('/admin/users', { accountNo: '1', name: 'Lin Yue', role: 'student' });
  const listActions = async query =>
    (await admin.get(`/admin/audit-entries?${query}`)).body.items.map(entry => entry.action);
  return { school, admin, listActions };
}

test('lists who changed what, newest first', async () => {
  const { admin } = await createFixture();
  expect((await admin.get('/admin/audit-entries')).body.items).toMatchObject([
    { action: 'userCreated', actorName: 'Sun Rui', subjectName: 'Lin Yue' },
    { action: 'classCreated', actorName: 'Gao Lan', subjectName: '10A' },
  ]);
});

test.each([
  ['action=classCreated', ['classCreated']],
  ['search=yue', ['userCreated']],
  ['search=gao', ['classCreated']],
  ['startDate=2027-03-02', ['userCreated']],
  ['endDate=2027-03-01', ['classCreated']],
])('filters by %s', async (query, expectedActions) => {
  const { listActions } = await createFixture();
  expect(await listActions(query)).toEqual(expectedActions);
});

test('continues after the cursor', async () => {
  const { admin, listActions } = await createFixture();
  const { nextCursor } = (await admin.get('/admin/audit-entries?limit=1')).body;
  expect(await listActions(`cursor=${nextCursor}`)).toEqual(['classCreated']);
});

test("omits another school's entries", async () => {
  await createFixture();
  const foreignAdmin = await (await createTestSchool()).createUser('admin');
  expect((await foreignAdmin.get('/admin/audit-entries')).body.items).toEqual([]);
});
