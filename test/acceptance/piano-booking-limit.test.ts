import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server';
import { pressControl, renderApp } from '../renderApp';

test('a third future booking is refused with the limit message', async () => {
  const server = createFakeServer();
  const [student, room] = [server.createUser(), server.createRoom()];
  for (const date of ['2027-03-02', '2027-03-03'])
    server.createBooking(student, { roomId: room.id, date, startSlot: 0, endSlot: 1 });
  await renderApp(server, student, 'piano-rooms');

  await pressControl('P1 18:00, Free');
  await pressControl('Confirm booking');

  expect(await screen.findByText(/You can hold 2 bookings at a time/)).toBeOnTheScreen();
});
