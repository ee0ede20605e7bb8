import { randomUUID } from 'node:crypto';
import { expect, scanPayload, test } from './support/terminals';

const CHECK_IN_TIME = '2027-03-01T17:55+08:00';

async function bookRoom(studentApi, room) {
  const request = {
    idempotencyKey: randomUUID(),
    roomId: room.id,
    date: '2027-03-01',
    startSlot: 22,
    endSlot: 24,
  };
  return (await studentApi.post('/bookings', request)).body;
}

test('a student books a room, scans its door, and completes the booking', async ({
  campus,
  openApp,
  setClock,
  simulator,
}) => {
  await simulator.startTerminal(campus.terminals.door);
  const page = await openApp(campus.student, '/piano-rooms');
  await simulator.connectPage(page);
  await page.getByRole('button', { name: 'P1 18:00, Free' }).click();
  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await expect(page.getByRole('button', { name: 'Scan door code' })).toBeDisabled();

  await setClock(CHECK_IN_TIME);
  await page.reload();
  await page.getByRole('button', { name: 'Scan door code' }).click();
  await page.getByLabel('Point the camera at').selectOption('P1 door');
  await expect(page.getByRole('heading', { name: 'Door unlocked' })).toBeVisible();
  expect(simulator.getTerminal(campus.terminals.door.id).unlockCount).toBe(1);

  await page.getByRole('button', { name: 'Done' }).click();
  await setClock('2027-03-01T18:31+08:00');
  await expect(page.getByText('Completed', { exact: true })).toBeVisible();
});

test('a student unlocks the door by tapping near it', async ({
  campus,
  openApp,
  setClock,
  signInToApi,
  simulator,
}) => {
  await simulator.startTerminal(campus.terminals.door);
  await bookRoom(await signInToApi(campus.student), campus.rooms.P1);
  await setClock(CHECK_IN_TIME);
  const page = await openApp(campus.student, '/check-in?method=scan');
  await simulator.connectPage(page);

  await page.getByRole('button', { name: 'Tap near the door' }).click();
  await expect(page.getByRole('heading', { name: 'Door unlocked' })).toBeVisible();
});

test('a door that has lost power checks nobody in', async ({
  campus,
  openApp,
  setClock,
  signInToApi,
  simulator,
}) => {
  const { door } = campus.terminals;
  const studentApi = await signInToApi(campus.student);
  const booking = await bookRoom(studentApi, campus.rooms.P1);
  await setClock(CHECK_IN_TIME);
  const page = await openApp(campus.student, '/check-in?method=scan');
  await page.getByTestId('code-scanner').waitFor();
  await simulator.startTerminal(door);
  const { qrPayload } = simulator.getTerminal(door.id).heartbeat;

  simulator.setPowered(door.id, false);
  await scanPayload(page, qrPayload);
  await expect(page.getByRole('heading', { name: 'Terminal unavailable, ask staff' })).toBeVisible();
  expect((await studentApi.get(`/bookings/${booking.id}`)).body.status).toBe('confirmed');
});
