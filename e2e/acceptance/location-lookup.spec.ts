import { issueCard, postAsTerminal } from '../support/cards';
import { expect, test } from '../support/fixtures';

test("a teacher's search does not find a student of another class", async ({ campus, openApp }) => {
  const page = await openApp(campus.teacher, '/locate');

  await page.getByLabel('Search by name or student ID').fill(campus.otherStudent.name);

  await expect(page.getByText('No student found')).toBeVisible();
});

test("a teacher sees their own student's last zone, and the student sees the lookup", async ({
  server,
  campus,
  openApp,
  signInToApi,
}) => {
  await issueCard(await signInToApi(campus.admin), campus.student, 'C-0142');
  await postAsTerminal(server, campus.terminals.reader, 'detections', {
    detections: [{ cardNo: 'C-0142', at: '2027-03-01T08:46:00+08:00' }],
  });
  const teacherPage = await openApp(campus.teacher, '/locate');
  const studentPage = await openApp(campus.student, '/locate-lookups');

  await teacherPage.getByLabel('Search by name or student ID').fill('lin');
  await teacherPage.getByRole('button', { name: /Lin Yue/ }).click();
  await teacherPage.getByRole('combobox').selectOption({ label: 'Missing from class' });
  await teacherPage.getByRole('button', { name: 'Show last location' }).click();

  await expect(teacherPage.getByText('Library, 2nd floor')).toBeVisible();
  await expect(teacherPage.getByText('08:46 · East entrance reader')).toBeVisible();
  await expect(studentPage.getByText('Teacher · Missing from class')).toHaveCount(1);
});

test('each opening of a result is a new logged lookup', async ({ campus, openApp, signInToApi }) => {
  const page = await openApp(campus.teacher, '/locate');

  for (let openingCount = 0; openingCount < 2; openingCount += 1) {
    await page.getByRole('button', { name: /Lin Yue/ }).click();
    await page.getByRole('combobox').selectOption({ label: 'Emergency' });
    await page.getByRole('button', { name: 'Show last location' }).click();
    await expect(page.getByText('Never detected')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).last().click();
  }

  const { body: lookups } = await (await signInToApi(campus.student)).get('/me/locate-lookups');
  expect(lookups.items).toHaveLength(2);
});
