import { startNightCheckIn } from './support/dorm';
import { expect, test } from './support/fixtures';

test("a student's leave is approved by the teacher and reaches the dorm manager's roster", async ({
  campus,
  openApp,
  signInToApi,
}) => {
  await startNightCheckIn(campus, signInToApi);
  const managerPage = await openApp(campus.dormManager, '/dorm-roster');
  const rosterRow = managerPage.getByRole('button', { name: /Lin Yue/ });
  await expect(rosterRow).toContainText('Not yet');

  const studentPage = await openApp(campus.student, '/oa-requests');
  await studentPage.getByRole('button', { name: 'New request' }).click();
  await studentPage.getByLabel('From').fill('2027-03-01T17:00');
  await studentPage.getByLabel('Until').fill('2027-03-02T08:00');
  await studentPage.getByLabel('Reason').fill('Family wedding');
  await expect(studentPage.getByText('Zhang Hui')).toBeVisible();
  await studentPage.getByRole('button', { name: 'Send request' }).click();
  await expect(studentPage.getByText('Approval trail')).toBeVisible();

  const teacherPage = await openApp(campus.teacher);
  await teacherPage.getByRole('tab', { name: /Approvals/ }).click();
  await teacherPage.getByRole('button', { name: /^Approve\b/ }).click();

  await expect(studentPage.getByText('Approved by Zhang Hui')).toBeVisible();
  await expect(rosterRow).toContainText('On leave');
});

test("a dorm manager's late return reaches the student's screen", async ({
  campus,
  openApp,
  setClock,
  signInToApi,
}) => {
  await startNightCheckIn(campus, signInToApi);
  await setClock('2027-03-01T23:45+08:00');
  const studentPage = await openApp(campus.student, '/dorm');
  await expect(studentPage.getByText('You are marked absent')).toBeVisible();

  const managerPage = await openApp(campus.dormManager, '/dorm-roster');
  await managerPage.getByRole('button', { name: /Lin Yue/ }).click();
  await managerPage.getByLabel('Note (optional)').fill('The bus was delayed');
  await managerPage.getByRole('button', { name: 'Record late return' }).click();

  await expect(studentPage.getByText('You are checked in')).toBeVisible();
});

test('an administrator adds a building and gives a student a bed', async ({ campus, openApp }) => {
  const page = await openApp(campus.admin, '/admin-dorms');
  await page.getByRole('button', { name: 'Add building' }).click();
  await page.getByLabel('Building name').fill('Oak Hall');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add rooms' }).click();
  await page.getByLabel('First room number').fill('201');
  await page.getByRole('button', { name: 'Add room', exact: true }).click();
  await page.getByRole('button', { name: 'Free bed Bed 2' }).click();
  await page.getByRole('button', { name: /Omar Khan/ }).click();
  await page.getByRole('button', { name: 'Assign bed' }).click();
  await expect(page.getByText('Bed 2 · Class 11B')).toBeVisible();

  const studentPage = await openApp(campus.otherStudent, '/dorm');
  await expect(studentPage.getByText('Room 201 · Bed 2')).toBeVisible();
});
