import { fireEvent, screen } from '@testing-library/react-native';
import { createBookingFixture } from '../../../test/bookingFixture';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openRooms() {
  const fixture = createBookingFixture();
  await renderApp(fixture.server, fixture.server.createUser('admin'), 'admin-rooms');
  return fixture;
}

async function addRoom(name) {
  await pressControl('Add room');
  await fillField('Name', name);
  await fillField('Location', 'Music Building 3F');
  await fillField('Capacity', '4');
  await pressControl('Save');
}

async function openCloseSheet() {
  await pressControl(/^P1/);
  fireEvent(await screen.findByLabelText('Open for booking'), 'valueChange', false);
  await screen.findByRole('button', { name: 'Close room' });
}

test('shows an added room in the list', async () => {
  await openRooms();

  await addRoom('P2');

  expect(await screen.findByText('Music Building 3F · 4 places')).toBeOnTheScreen();
});

test('reports a duplicate name and keeps the input', async () => {
  await openRooms();

  await addRoom('P1');

  await screen.findByText('That name is already in use.');
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Music Building 3F');
});

test('shows the affected bookings before it closes a room', async () => {
  const { room, bookRoom } = await openRooms();
  bookRoom();

  await openCloseSheet();

  expect(screen.getByText('Lin Yue')).toBeOnTheScreen();
  expect(room.open).toBe(true);
});

test('closes a room after the confirmation', async () => {
  await openRooms();
  await openCloseSheet();

  await pressControl('Close room');

  expect(await screen.findByText('Nobody can book this room')).toBeOnTheScreen();
});

test('shows a booking that was made after the list was shown', async () => {
  const { bookRoom } = await openRooms();
  await openCloseSheet();
  bookRoom();

  await pressControl('Close room');

  await screen.findByText('More bookings have been made. Check the list and try again.');
  expect(await screen.findByText('Lin Yue')).toBeOnTheScreen();
});

test("opens a room's terminal", async () => {
  const { server, room } = await openRooms();
  room.terminal.id = server.createTerminal().view.id;
  await pressControl(/^P1/);

  await pressControl(/^P1 door/);

  expect(await screen.findByRole('button', { name: 'Replace key' })).toBeOnTheScreen();
});

test('offers to register a terminal for a room without one', async () => {
  await openRooms();
  await addRoom('P2');
  await pressControl(/^P2/);

  await pressControl(/^No terminal/);

  expect(await screen.findByRole('button', { name: 'Register terminal' })).toBeOnTheScreen();
});
