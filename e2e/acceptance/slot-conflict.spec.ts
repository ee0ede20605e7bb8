import { expect, test } from '../support/fixtures';

test("another student's slot shows as taken, and a direct call for it is refused", async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const request = {
    idempotencyKey: 'K1',
    roomId: campus.rooms.P1.id,
    date: '2027-03-01',
    startSlot: 22,
    endSlot: 23,
  };
  await (await signInToApi(campus.classmate)).post('/bookings', request);

  const page = await openApp(campus.student, '/piano-rooms');
  const response = await (await signInToApi(campus.student)).post('/bookings', request);

  await expect(page.getByRole('button', { name: 'P1 18:00, Taken' })).toBeDisabled();
  expect(response).toMatchObject({ status: 409, body: { code: 'SLOT_CONFLICT' } });
});
