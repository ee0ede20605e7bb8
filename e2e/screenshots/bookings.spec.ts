import { bookRoom, getBookingPath } from '../support/bookings';
import { setOffline } from '../support/fixtures';
import { captureScreen, expect, test } from '../support/screenshots';

test('piano rooms', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/piano-rooms');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(page.getByRole('button', { name: 'P1 18:00, Free' })).toBeVisible();
  await captureScreen(page, 'bookings-piano-rooms');

  await page.getByRole('button', { name: 'P1 18:00, Free' }).click();
  await page.getByRole('radio', { name: '1 h', exact: true }).click();
  await captureScreen(page, 'bookings-confirmation');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await captureScreen(page, 'bookings-offline');
});

test('my bookings', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/my-bookings');
  await expect(page.getByText('Robotics Workshop').last()).toBeVisible();
  await captureScreen(page, 'bookings-mine');

  await page
    .getByRole('button', { name: /^Physics Lab 1/ })
    .last()
    .click();
  await expect(page.getByText(/^Approved by/)).toBeVisible();
  await captureScreen(page, 'bookings-lab-approved');
});

test('check-in and no-shows', async ({ campus, openApp, signInToApi, setClock }) => {
  const api = await signInToApi(campus.student);
  const booking = await bookRoom(api, campus.rooms.P1);
  await setClock('2027-03-01T17:52+08:00');
  const page = await openApp(campus.student, getBookingPath(booking));
  await expect(page.getByText('Progress')).toBeVisible();
  await captureScreen(page, 'bookings-detail');

  await setClock('2027-03-01T18:16+08:00');
  await expect(page.getByText('Check-in missed')).toBeVisible();
  await captureScreen(page, 'bookings-no-show');
});

test('a refused booking', async ({ campus, openApp, signInToApi }) => {
  const api = await signInToApi(campus.student);
  await bookRoom(api, campus.rooms.P1);
  await bookRoom(api, campus.rooms.P1, { date: '2027-03-02' });
  const page = await openApp(campus.student, '/piano-rooms');
  await page.getByRole('button', { name: 'P1 12:00, Free' }).click();
  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await expect(page.getByText(/^You can hold 2 bookings/)).toBeVisible();
  await captureScreen(page, 'bookings-refused');
});

test('a manual check-in', async ({ campus, openApp, signInToApi, setClock }) => {
  const booking = await bookRoom(await signInToApi(campus.student), campus.rooms.P2);
  await setClock('2027-03-01T17:52+08:00');
  const page = await openApp(campus.student, getBookingPath(booking));
  await expect(page.getByText(/^This room has no terminal/)).toBeVisible();
  await captureScreen(page, 'bookings-no-terminal');

  await (await signInToApi(campus.teacher)).post(`/bookings/${booking.id}/check-in`);
  await expect(page.getByRole('button', { name: 'End early' })).toBeVisible();
  await captureScreen(page, 'bookings-checked-in');
});

test('labs', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/labs');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(page.getByRole('button', { name: 'Biology Lab 09:00, Taken' })).toBeVisible();
  await captureScreen(page, 'bookings-labs');

  await page.getByRole('button', { name: 'Biology Lab 14:00, Free' }).click();
  await page.getByRole('radio', { name: '2 h', exact: true }).click();
  await page.getByLabel('Purpose').fill('Preparing slides for the cell biology project.');
  await captureScreen(page, 'bookings-lab-form');
});

test('lessons', async ({ demo, openApp }) => {
  const page = await openApp(demo.teacher, '/piano-rooms');
  await expect(page.getByRole('button', { name: 'P1 18:00, Free' })).toBeVisible();
  await captureScreen(page, 'bookings-staff-rooms');

  await page.getByRole('button', { name: 'P1 18:00, Free' }).click();
  await page.getByLabel('Lesson name').fill('Grade 5 piano');
  await page.getByRole('button', { name: /^Time/ }).click();
  await captureScreen(page, 'bookings-start-time');
});

test('lesson with a conflict', async ({ campus, openApp, signInToApi }) => {
  await bookRoom(await signInToApi(campus.student), campus.rooms.P1, { date: '2027-03-08' });
  const page = await openApp(campus.teacher, '/piano-rooms');
  await page.getByRole('button', { name: 'P1 18:00, Free' }).click();
  await page.getByLabel('Lesson name').fill('Grade 5 piano');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await expect(page.getByRole('button', { name: 'Reserve 3 lessons' })).toBeEnabled();
  await captureScreen(page, 'bookings-lesson-form');
});

test("the day's bookings", async ({ campus, openApp, signInToApi, setClock }) => {
  await bookRoom(await signInToApi(campus.student), campus.rooms.P2);
  await bookRoom(await signInToApi(campus.classmate), campus.rooms.P1, { startSlot: 25, endSlot: 27 });
  await bookRoom(await signInToApi(campus.otherStudent), campus.rooms.P1, { startSlot: 16, endSlot: 18 });
  await setClock('2027-03-01T17:52+08:00');
  const page = await openApp(campus.teacher, '/day-bookings?kind=piano&date=2027-03-01');
  await expect(page.getByRole('button', { name: 'Check in Lin Yue' })).toBeVisible();
  await captureScreen(page, 'bookings-day-list');
});
