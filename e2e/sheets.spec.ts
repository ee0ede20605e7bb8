import { bookRoom } from './support/bookings';
import { expect, test } from './support/fixtures';

async function openRejectSheet({ campus, openApp, signInToApi }) {
  await bookRoom(await signInToApi(campus.student), campus.rooms.lab, { purpose: 'Titration practice' });
  const page = await openApp(campus.teacher, '/approvals');
  await page.getByRole('button', { name: 'Reject · Lin Yue' }).click();
  await page.getByLabel('Comment').click();
  return page;
}

const pressBackdrop = page => page.mouse.click(195, 20);

test('a press on the backdrop closes an empty sheet', async ({ campus, openApp, signInToApi }) => {
  const page = await openRejectSheet({ campus, openApp, signInToApi });

  await pressBackdrop(page);

  await expect(page.getByLabel('Comment')).toBeHidden();
});

test('a press on the backdrop keeps a typed comment', async ({ campus, openApp, signInToApi }) => {
  const page = await openRejectSheet({ campus, openApp, signInToApi });
  await page.getByLabel('Comment').fill('No supervisor');

  await pressBackdrop(page);
  await page.getByRole('button', { name: 'Reject request' }).click();

  await expect(page.getByText('All caught up')).toBeVisible();
});
