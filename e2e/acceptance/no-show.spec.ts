import { bookRoom, getBookingPath } from '../support/bookings';
import { expect, test } from '../support/fixtures';

test('a confirmed booking without a check-in becomes a no-show 15 minutes after its start', async ({
  campus,
  openApp,
  signInToApi,
  setClock,
}) => {
  const booking = await bookRoom(await signInToApi(campus.student), campus.rooms.P1);
  await setClock('2027-03-01T18:10+08:00');
  const page = await openApp(campus.student, getBookingPath(booking));
  await expect(page.getByText('Confirmed', { exact: true }).last()).toBeVisible();

  await setClock('2027-03-01T18:15+08:00');

  await expect(page.getByText('No-show', { exact: true })).toBeVisible();
});
