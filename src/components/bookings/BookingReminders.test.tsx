import { screen, waitFor } from '@testing-library/react-native';
import { createBookingFixture, getBookingLink } from '../../../test/bookingFixture';
import { createSignedInDevice, launchApp, renderApp } from '../../../test/renderApp';

const listReminders = device =>
  device.notifications.scheduled.filter(({ channelId }) => channelId === 'bookings');

test('schedules a reminder for when check-in opens, for confirmed bookings only', async () => {
  const { server, student, bookRoom, bookLab } = createBookingFixture('16:50');
  bookLab({ date: '2027-03-02' });
  const booking = bookRoom();
  const device = await renderApp(server, student);

  await waitFor(() => expect(listReminders(device)).toHaveLength(1));

  const [reminder] = listReminders(device);
  expect(reminder).toMatchObject({
    title: 'Your booking starts at 18:00',
    data: { link: getBookingLink(booking) },
  });
  expect((reminder.at - Date.now()) / 60_000).toBeCloseTo(60, 0);
});

test('removes the reminder of a cancelled booking', async () => {
  const { server, student, bookRoom } = createBookingFixture();
  const booking = bookRoom();
  const device = await renderApp(server, student);
  await waitFor(() => expect(listReminders(device)).toHaveLength(1));

  booking.status = 'cancelled';
  server.publishChange(student.id, 'bookings');

  await waitFor(() => expect(listReminders(device)).toEqual([]));
});

test('schedules nothing while booking notifications are muted', async () => {
  const { server, student, bookRoom } = createBookingFixture();
  bookRoom();
  const device = await createSignedInDevice(server, student);
  await device.keyValueStorage.setItem('preferences', JSON.stringify({ mutedCategories: ['bookings'] }));

  launchApp(device, 'my-bookings');

  await screen.findByText('Piano room P1');
  expect(listReminders(device)).toEqual([]);
});
