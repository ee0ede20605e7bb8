import { captureScreen, expect, test } from '../support/screenshots';

const EVENING = '2027-01-11T22:50+08:00';

test('resident', async ({ demo, openApp, setClock }) => {
  await setClock(EVENING);
  const page = await openApp(demo.student, '/dorm');
  await expect(page.getByText('Earlier nights')).toBeVisible();
  await captureScreen(page, 'dorm-resident');
});

test('night roster', async ({ demo, openApp, setClock, signInToApi }) => {
  await setClock(EVENING);
  const api = await signInToApi(demo.dormManager);
  const { body: buildings } = await api.get('/dorm/buildings');
  const buildingId = buildings.items.find(building => building.name === 'Maple Hall').id;
  const { body: roster } = await api.get(`/dorm/roster?buildingId=${buildingId}&filter=needsAttention`);
  const studentIds = roster.items.slice(1, 24).flatMap(room => room.entries.map(entry => entry.student.id));
  await api.post('/dorm/marks', { date: roster.date, studentIds, status: 'checkedIn' });

  const page = await openApp(demo.dormManager, `/dorm-roster?buildingId=${buildingId}`);
  await expect(page.getByText('Room 101')).toBeVisible();
  await captureScreen(page, 'dorm-roster');

  await page.getByRole('button', { name: 'Mark room' }).first().click();
  await captureScreen(page, 'dorm-roster-mark-room');

  await page.goto(`/dorm-roster?buildingId=${buildingId}&date=2027-01-10`);
  await page.getByRole('button', { name: /Late return/ }).click();
  await captureScreen(page, 'dorm-roster-record');
});

test("teacher's roster", async ({ demo, openApp }) => {
  const page = await openApp(demo.teacher, '/dorm-roster?date=2027-01-10');
  await expect(page.getByText('Maple Hall · Room 101')).toBeVisible();
  await captureScreen(page, 'dorm-roster-teacher');
});

test('dorm administration', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin-dorms');
  const buildingCard = page.getByRole('button', { name: /Maple Hall/ });
  await expect(buildingCard).toBeVisible();
  await captureScreen(page, 'dorm-admin-buildings');

  await buildingCard.click();
  await expect(page.getByText('Room 101')).toBeVisible();
  await captureScreen(page, 'dorm-admin-building');

  await page.getByRole('button', { name: 'Add rooms' }).click();
  await page.getByLabel('First room number').fill('401');
  await page.getByLabel('Number of rooms').fill('10');
  await captureScreen(page, 'dorm-admin-add-rooms');

  await page.reload();
  await buildingCard.click();
  await expect(page.getByLabel('Building name')).toBeVisible();
  await captureScreen(page, 'dorm-admin-building-form');
});
