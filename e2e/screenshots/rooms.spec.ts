import { captureScreen, expect, test } from '../support/screenshots';

test('room management', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin-rooms');
  await expect(page.getByText('Biology Lab')).toBeVisible();
  await captureScreen(page, 'rooms-list');

  await page.getByRole('button', { name: /^Biology Lab/ }).click();
  await expect(page.getByLabel('Capacity')).toBeVisible();
  await captureScreen(page, 'rooms-form');

  await page.getByRole('switch', { name: 'Open for booking' }).click();
  await expect(page.getByRole('button', { name: 'Close room' })).toBeVisible();
  await captureScreen(page, 'rooms-close');
});

test('no rooms', async ({ campus, openApp, signInToApi }) => {
  const api = await signInToApi(campus.admin);
  await api.put(`/rooms/${campus.rooms.lab.id}`, { ...campus.rooms.lab, kind: 'piano' });
  const page = await openApp(campus.admin, '/labs');
  await expect(page.getByRole('button', { name: 'Add room' })).toBeVisible();
  await captureScreen(page, 'rooms-empty');
});
