import { screen } from '@testing-library/react-native';
import { createBookingFixture, getBookingLink } from '../../../test/bookingFixture';
import { pressControl, renderApp } from '../../../test/renderApp';

test('disables check-in until 10 minutes before the start', async () => {
  const { server, student, bookRoom } = createBookingFixture('17:40');
  await renderApp(server, student, getBookingLink(bookRoom()));

  expect(await screen.findByRole('button', { name: 'Scan door code' })).toBeDisabled();
  expect(screen.getByText('Check-in opens at 17:50 and closes at 18:15.')).toBeOnTheScreen();
});

test('enables check-in when it opens, without a refresh', async () => {
  const { server, student, bookRoom } = createBookingFixture('17:49:58');
  await renderApp(server, student, getBookingLink(bookRoom()));
  await screen.findByText(/^Check-in opens at/);

  server.setTime('2027-03-01T17:50+08:00');

  await screen.findByText('Check-in is open. You have until 18:15.');
  expect(screen.getByRole('button', { name: 'Scan door code' })).toBeEnabled();
});

test('reports an offline terminal before any scan', async () => {
  const { server, student, room, bookRoom } = createBookingFixture('17:55');
  room.terminalStatus = 'offline';
  await renderApp(server, student, getBookingLink(bookRoom()));

  expect(await screen.findByText('Terminal unavailable, ask staff')).toBeOnTheScreen();
});

test('offers no scan in a room without a terminal', async () => {
  const { server, student, room, bookRoom } = createBookingFixture('17:55');
  room.terminalStatus = 'none';
  await renderApp(server, student, getBookingLink(bookRoom()));

  await screen.findByText(/Ask a teacher to check you in/);
  expect(screen.queryByRole('button', { name: 'Scan door code' })).toBeNull();
});

test('offers no tap at a terminal without a beacon', async () => {
  const { server, student, bookRoom } = createBookingFixture('17:55');
  await renderApp(server, student, getBookingLink(bookRoom({ hasBeacon: false })));

  await screen.findByRole('button', { name: 'Scan door code' });
  expect(screen.queryByRole('button', { name: 'Tap near the door' })).toBeNull();
});

test('offers no second unlock at a terminal without a lock', async () => {
  const { server, student, bookRoom } = createBookingFixture('18:20');
  await renderApp(server, student, getBookingLink(bookRoom({ status: 'checkedIn', hasDoorLock: false })));

  await screen.findByText(/^You are checked in/);
  expect(screen.queryByRole('button', { name: 'Scan to unlock again' })).toBeNull();
});

test('ends a checked-in booking early after a confirmation', async () => {
  const { server, student, bookRoom } = createBookingFixture('18:20');
  await renderApp(server, student, getBookingLink(bookRoom({ status: 'checkedIn' })));

  await pressControl('End early');
  await pressControl('End now');

  expect(await screen.findByText('Ended early')).toBeOnTheScreen();
});

test('cancels a booking after a confirmation', async () => {
  const { server, student, bookRoom } = createBookingFixture();
  await renderApp(server, student, getBookingLink(bookRoom()));

  await pressControl('Cancel booking');
  await screen.findByText('Cancel this booking?');
  await pressControl('Cancel booking');

  expect(await screen.findAllByText('Cancelled')).toHaveLength(2);
});

test('says why a no-show does not count', async () => {
  const { server, student, bookRoom } = createBookingFixture('18:20');
  await renderApp(
    server,
    student,
    getBookingLink(bookRoom({ status: 'noShow', noShowExcuse: 'terminalOutage' })),
  );

  expect(await screen.findByText('This no-show does not count: the terminal was offline.')).toBeOnTheScreen();
});

test('says that a lab request expired', async () => {
  const { server, student, bookLab } = createBookingFixture('18:20');
  await renderApp(server, student, getBookingLink(bookLab({ status: 'rejected' })));

  expect(await screen.findByText('Not decided in time')).toBeOnTheScreen();
});

test('lets a teacher approve a lab booking', async () => {
  const { server, teacher, bookLab } = createBookingFixture();
  await renderApp(server, teacher, getBookingLink(bookLab()));

  await pressControl('Approve');

  expect(await screen.findByText('Approved by Zhang Hui')).toBeOnTheScreen();
});
