import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

const ATTACHMENT = {
  name: '家长同意书.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

async function sendText(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('a notice with an attachment reaches a student live, and the teacher sees it read', async ({
  campus,
  openApp,
}) => {
  const studentPage = await openApp(campus.student, '/messages');
  await expect(studentPage.getByText('No notices yet')).toBeVisible();
  const teacherPage = await openApp(campus.teacher, '/compose-notice');

  await teacherPage.getByLabel('Title').fill('Museum trip');
  await teacherPage.getByRole('textbox', { name: 'Message' }).fill('Bring the signed form.');
  const fileChooser = teacherPage.waitForEvent('filechooser');
  await teacherPage.getByRole('button', { name: 'Add file' }).click();
  await (await fileChooser).setFiles(ATTACHMENT);
  await expect(teacherPage.getByText('1 KB')).toBeVisible();
  await teacherPage.getByRole('button', { name: 'Review and send' }).click();
  await expect(teacherPage.getByText('Send to 2 people?')).toBeVisible();
  await teacherPage.getByRole('button', { name: 'Send notice' }).click();
  await expect(teacherPage.getByText('Read by 0 of 2')).toBeVisible();

  await studentPage.getByText('Bring the signed form.').click();
  const downloadEvent = studentPage.waitForEvent('download');
  await studentPage.getByText(ATTACHMENT.name).click();

  expect(await readFile(await (await downloadEvent).path())).toEqual(ATTACHMENT.buffer);
  await expect(teacherPage.getByText('Read by 1 of 2')).toBeVisible();
});

test('a student and a teacher chat live', async ({ campus, openApp }) => {
  const teacherPage = await openApp(campus.teacher, '/messages?section=chats');
  await expect(teacherPage.getByText('No chats yet')).toBeVisible();
  const studentPage = await openApp(campus.student, '/new-chat');

  await studentPage.getByRole('button', { name: /Zhang Hui/ }).click();
  await sendText(studentPage, 'Should I come to first period?');
  await teacherPage.getByText('Should I come to first period?').click();
  await expect(studentPage.getByText(/^Read \d\d:\d\d$/)).toBeVisible();
  await sendText(teacherPage, 'Go to the clinic first.');

  await expect(studentPage.getByText('Go to the clinic first.')).toBeVisible();
});

test('a retry after a lost response does not duplicate the message', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const page = await openApp(campus.student, `/chat?userId=${campus.teacher.id}`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  // The history fails too, so that the app cannot learn from it that the message arrived.
  // It keeps the API's headers, because an aborted request puts the app offline, which blocks the retry.
  await page.route('**/messages/threads/*/messages*', async route =>
    route.fulfill({
      response: await route.fetch(),
      status: 500,
      json: { code: 'INTERNAL_ERROR', message: 'History is unavailable' },
    }),
  );
  await page.route(
    url => url.pathname === '/messages',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await sendText(page, 'Hello');
  await expect(page.getByText('Not sent')).toBeVisible();
  await expect(page.getByText(/Could not refresh/)).toBeVisible();
  const retryResponse = page.waitForResponse(response => response.request().method() === 'POST');
  await page.getByRole('button', { name: 'Try again' }).click();
  await retryResponse;

  const teacherApi = await signInToApi(campus.teacher);
  expect((await teacherApi.get(`/messages/threads/${campus.student.id}/messages`)).body.items).toHaveLength(
    1,
  );
});
