import { setOffline } from '../support/fixtures';
import { captureScreen, expect, test } from '../support/screenshots';

test('received notices', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/messages');
  await expect(page.getByText('End-of-term exam timetable')).toBeVisible();
  await captureScreen(page, 'notices-list');

  await page.getByText('End-of-term exam timetable').click();
  await expect(page.getByRole('button', { name: 'View Seating plan.png' })).toBeVisible();
  await captureScreen(page, 'notices-detail');

  await page.getByRole('button', { name: 'View Seating plan.png' }).click();
  await captureScreen(page, 'notices-image');
});

test('sent notices', async ({ demo, openApp }) => {
  const page = await openApp(demo.teacher, '/messages?section=sent');
  await expect(page.getByText('Science fair entries close Friday')).toBeVisible();
  await captureScreen(page, 'notices-sent');

  await page.getByText('Science fair entries close Friday').click();
  await expect(page.getByRole('button', { name: 'See who has not' })).toBeVisible();
  await captureScreen(page, 'notices-delivery');

  await page.getByRole('button', { name: 'See who has not' }).click();
  await expect(page.getByText(/^2026\d+ · Class/).first()).toBeVisible();
  await captureScreen(page, 'notices-unread-recipients');
});

test('withdrawn notice', async ({ demo, openApp }) => {
  const page = await openApp(demo.teacher, '/messages?section=sent');
  await page.getByText('Science fair entries close Friday').click();
  await page.getByRole('button', { name: 'Withdraw notice' }).click();
  await expect(page.getByText('Withdraw this notice?')).toBeVisible();
  await page.getByRole('button', { name: 'Withdraw notice' }).last().click();
  await expect(page.getByText('You withdrew this notice')).toBeVisible();
  await captureScreen(page, 'notices-withdrawn');
});

test('new notice', async ({ demo, openApp }) => {
  const page = await openApp(demo.teacher, '/compose-notice');
  await page.getByRole('checkbox', { name: 'Class 10A' }).click();
  await page.getByLabel('Title').fill('Museum trip on Friday');
  await page.getByRole('textbox', { name: 'Message' }).fill('The bus leaves from the east gate at 08:15.');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'Consent form.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n') });
  await expect(page.getByText('1 KB')).toBeVisible();
  await captureScreen(page, 'notices-compose');

  await page.getByRole('button', { name: 'Review and send' }).click();
  await expect(page.getByText('Send to 36 people?')).toBeVisible();
  await captureScreen(page, 'notices-confirmation');
});

test('chat list', async ({ demo, openApp }) => {
  const page = await openApp(demo.teacher, '/messages?section=chats');
  await expect(page.getByText('Could I hand in the lab report')).toBeVisible();
  await captureScreen(page, 'chat-list');

  await page.getByRole('button', { name: 'New chat' }).click();
  await page
    .getByRole('button', { name: /2026\d+ · Class/ })
    .first()
    .waitFor();
  await captureScreen(page, 'chat-contacts');

  await page
    .getByRole('button', { name: /2026\d+ · Class/ })
    .first()
    .click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat-empty');
});

test('chat', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/messages?section=chats');
  await page.getByText('Meet me at the east gate').click();
  await expect(page.getByText('Have you chosen a topic')).toBeVisible();
  await captureScreen(page, 'chat');

  await page.route('**/messages', route => route.abort());
  await page.getByRole('textbox', { name: 'Message' }).fill('Thank you, see you there.');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'chat-failed');
});
