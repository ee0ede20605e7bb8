import { bookRoom, getBookingPath } from './support/bookings';
import { expect, test } from './support/fixtures';

test("a lab request appears live in the teacher's Approvals and is approved", async ({ campus, openApp }) => {
  const teacherPage = await openApp(campus.teacher);
  await teacherPage.getByRole('tab', { name: /^Approvals/ }).click();
  await expect(teacherPage.getByText('All caught up').last()).toBeVisible();
  const studentPage = await openApp(campus.student, '/labs');
  await studentPage.getByRole('button', { name: 'Chemistry Lab 2 14:00, Free' }).click();
  await studentPage.getByLabel('Purpose').fill('Titration practice');
  await studentPage.getByRole('button', { name: 'Send request' }).click();

  await expect(teacherPage.getByRole('tab', { name: 'Approvals, 1 new' })).toBeVisible();
  await teacherPage.getByRole('button', { name: 'Approve · Lin Yue' }).click();

  await expect(studentPage.getByText('Approved by Zhang Hui')).toBeVisible();
});

test('a teacher approves a leave request and a lab booking at once', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const studentApi = await signInToApi(campus.student);
  await bookRoom(studentApi, campus.rooms.lab, { purpose: 'Titration practice' });
  const { body: request } = await studentApi.post('/oa/requests', {
    idempotencyKey: 'K1',
    type: 'leave',
    startsAt: '2027-03-05T17:00:00+08:00',
    endsAt: '2027-03-07T18:00:00+08:00',
    reason: 'Family wedding',
  });
  const page = await openApp(campus.teacher);
  await page.getByRole('tab', { name: /^Approvals/ }).click();

  await page.getByRole('button', { name: 'Select several' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Approve 2' }).click();

  await expect(page.getByText('2 approved')).toBeVisible();
  expect((await studentApi.get(`/oa/requests/${request.id}`)).body.status).toBe('approved');
});

test('a teacher checks a student in where there is no terminal', async ({
  campus,
  openApp,
  signInToApi,
  setClock,
}) => {
  const booking = await bookRoom(await signInToApi(campus.student), campus.rooms.P2);
  await setClock('2027-03-01T17:55+08:00');
  const studentPage = await openApp(campus.student, getBookingPath(booking));
  const teacherPage = await openApp(campus.teacher, '/piano-rooms');

  await teacherPage.getByRole('button', { name: /^Who has booked/ }).click();
  await teacherPage.getByRole('button', { name: 'Check in Lin Yue' }).click();
  await teacherPage.getByRole('button', { name: 'Check in', exact: true }).click();

  await expect(studentPage.getByText('Checked in by Zhang Hui')).toBeVisible();
});

test("a teacher's weekly lesson shows as taken a week later", async ({ campus, openApp }) => {
  const teacherPage = await openApp(campus.teacher, '/piano-rooms');
  await teacherPage.getByRole('button', { name: 'P1 18:00, Free' }).click();
  await teacherPage.getByLabel('Lesson name').fill('Grade 5 piano');
  await teacherPage.getByRole('switch', { name: 'Repeat weekly' }).click();
  await teacherPage.getByRole('button', { name: 'Reserve 4 lessons' }).click();
  await expect(teacherPage.getByText('Weekly until Mon 22 Mar')).toBeVisible();

  const studentPage = await openApp(campus.student, '/piano-rooms');
  await studentPage.getByRole('radio', { name: 'Mon 8 Mar' }).click();

  await expect(studentPage.getByRole('button', { name: 'P1 18:00, Taken' })).toBeDisabled();
});

test("closing a room cancels a student's booking", async ({ campus, openApp, signInToApi }) => {
  const booking = await bookRoom(await signInToApi(campus.student), campus.rooms.P1);
  const studentPage = await openApp(campus.student, getBookingPath(booking));
  const adminPage = await openApp(campus.admin, '/admin-rooms');
  await adminPage.getByRole('button', { name: /^P1/ }).click();

  await adminPage.getByRole('switch', { name: 'Open for booking' }).click();
  await expect(adminPage.getByText('Lin Yue')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Close room' }).click();

  await expect(studentPage.getByText('The room was closed.')).toBeVisible();
});
