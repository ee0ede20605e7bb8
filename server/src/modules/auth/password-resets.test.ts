import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';

async function createFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin');
  const user = await school.createUser();
  const requestReset = (overrides = {}) =>
    school.anonymous.post('/auth/forgot-password', {
      schoolCode: school.code,
      accountNo: user.accountNo,
      ...overrides,
    });
  const listRequesterIds = async () =>
    (await admin.get('/admin/password-reset-requests')).body.items.map(request => request.user.id);
  return { school, admin, user, requestReset, listRequesterIds };
}

test.each([
  ['a known account', {}],
  ['an unknown account', { accountNo: 'unknown' }],
  ['an unknown school', { schoolCode: 'UNKNOWN' }],
])('answers 204 for %s', async (_, overrides) => {
  const { requestReset } = await createFixture();
  expect((await requestReset(overrides)).status).toBe(204);
});

test('lists the request for the administrators', async () => {
  const { user, requestReset, listRequesterIds } = await createFixture();
  await requestReset();
  expect(await listRequesterIds()).toEqual([user.id]);
});

test('notifies the administrators once for repeated requests', async () => {
  const { school, admin, user, requestReset } = await createFixture();
  await requestReset();
  await requestReset();
  expect(await school.listNotifications(admin)).toMatchObject([
    { kind: 'passwordResetRequested', subjectId: user.id },
  ]);
});

test('files no request for a disabled user', async () => {
  const { school, requestReset, listRequesterIds } = await createFixture();
  const { accountNo } = await school.createUser('student', { status: 'disabled' });
  await requestReset({ accountNo });
  expect(await listRequesterIds()).toEqual([]);
});

test('issuing an activation code answers the request', async () => {
  const { admin, user, requestReset, listRequesterIds } = await createFixture();
  await requestReset();
  await admin.post(`/admin/users/${user.id}/activation-code`);
  expect(await listRequesterIds()).toEqual([]);
});

test('dismissing closes the request', async () => {
  const { admin, user, requestReset, listRequesterIds } = await createFixture();
  await requestReset();
  await admin.delete(`/admin/users/${user.id}/password-reset-request`);
  expect(await listRequesterIds()).toEqual([]);
});
