import { bookRoom, getBookingPath } from '../support/bookings';
import { expect, test } from '../support/fixtures';

test('a rejection needs a comment, and then reaches the student', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const studentApi = await signInToApi(campus.student);
  const booking = await bookRoom(studentApi, campus.rooms.lab, { purpose: 'Titration practice' });
  const studentPage = await openApp(campus.student, getBookingPath(booking));
  const teacherPage = await openApp(campus.teacher);
  await teacherPage.getByRole('tab', { name: /^Approvals/ }).click();
  await teacherPage.getByRole('button', { name: 'Reject · Lin Yue' }).click();

  await teacherPage.getByRole('button', { name: 'Reject request' }).click();
  await expect(teacherPage.getByText('Say why you are rejecting it.')).toBeVisible();
  await expect(studentPage.getByText('Waiting for a teacher')).toBeVisible();

  await teacherPage.getByLabel('Comment').fill('No supervisor that evening');
  await teacherPage.getByRole('button', { name: 'Reject request' }).click();

  await expect(studentPage.getByText('Rejected by Zhang Hui')).toBeVisible();
  await expect(studentPage.getByText('“No supervisor that evening”')).toBeVisible();
  expect((await studentApi.get('/notifications')).body.items).toMatchObject([{ kind: 'labBookingRejected' }]);
});
