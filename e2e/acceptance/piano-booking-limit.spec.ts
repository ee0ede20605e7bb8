import { expect, test } from '../support/fixtures';

test('a third future booking is refused with the limit message', async ({ campus, openApp, signInToApi }) => {
  const api = await signInToApi(campus.student);
  for (const date of ['2027-03-02', '2027-03-03']) {
    await api.post('/bookings', {
      idempotencyKey: date,
      roomId: campus.rooms.P1.id,
      date,
      startSlot: 0,
      endSlot: 1,
    });
  }

  const page = await openApp(campus.student, '/piano-rooms');
  await page.getByRole('button', { name: 'P1 18:00, Free' }).click();
  await page.getByRole('button', { name: 'Confirm booking' }).click();

  await expect(page.getByText('You can hold 2 bookings at a time.')).toBeVisible();
});
