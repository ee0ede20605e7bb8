import { screen } from '@testing-library/react-native';
import { createBookingFixture } from '../../../test/bookingFixture';
import { createFakeServer } from '../../../test/fake-server';
import { pressControl, renderApp } from '../../../test/renderApp';

test('shows a blocked student when the block ends', async () => {
  const { server, student, bookRoom } = createBookingFixture();
  ['2027-02-24', '2027-02-25', '2027-02-26'].forEach(date => bookRoom({ date, status: 'noShow' }));
  await renderApp(server, student, 'piano-rooms');

  expect(
    await screen.findByText('3 no-shows in 30 days. Piano booking is blocked until Fri 5 Mar 18:15.'),
  ).toBeOnTheScreen();
});

test('keeps the refusal in the sheet when a closure removes the rooms', async () => {
  const { server, student } = createBookingFixture();
  await renderApp(server, student, 'piano-rooms');
  await pressControl('P1 18:00, Free');
  server.closedDates.push('2027-03-01');

  await pressControl('Confirm booking');

  await screen.findByText('School closed');
  expect(screen.getByText('This room is closed on that day.')).toBeOnTheScreen();
});

test('offers "Add room" to an administrator of a school without rooms', async () => {
  const server = createFakeServer();
  await renderApp(server, server.createUser('admin'), 'piano-rooms');

  await pressControl('Add room');

  expect(await screen.findByLabelText('Capacity')).toBeOnTheScreen();
});

test('does not offer "Add room" to a student', async () => {
  const server = createFakeServer();
  await renderApp(server, server.createUser(), 'piano-rooms');

  await screen.findByText('No rooms yet');
  expect(screen.queryByRole('button', { name: 'Add room' })).toBeNull();
});

test("lets a teacher check a student in from the day's list while the terminal is offline", async () => {
  const { server, teacher, room, bookRoom } = createBookingFixture('18:00');
  room.terminalStatus = 'offline';
  const booking = bookRoom();
  await renderApp(server, teacher, 'piano-rooms');

  await pressControl(/^Who has booked/);
  await pressControl('Check in Lin Yue');
  await screen.findByText('Check in Lin Yue?');
  await pressControl('Check in');

  await screen.findByText('Checked in');
  expect(booking.checkedInByName).toBe('Zhang Hui');
});
