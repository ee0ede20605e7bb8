import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server';
import { launchApp, pressControl, renderApp } from '../renderApp';

async function launchOfflineWithCachedRooms() {
  const server = createFakeServer();
  server.createRoom();
  const device = await renderApp(server, server.createUser(), 'piano-rooms');
  await waitFor(() => expect(device.keyValueStorage.items.get('queries')).toContain('bookableDates'));
  screen.unmount();
  device.connectivity.setConnected(false);
  launchApp(device, 'piano-rooms');
  return server;
}

test('an offline launch shows the cached rooms with a timestamp', async () => {
  await launchOfflineWithCachedRooms();

  expect(await screen.findByRole('button', { name: 'P1 18:00, Free' })).toBeOnTheScreen();
  expect(screen.getByText(/You are offline. Last updated 0[89]:\d\d/)).toBeOnTheScreen();
});

test('booking while offline is blocked with a toast', async () => {
  const server = await launchOfflineWithCachedRooms();

  await pressControl('P1 18:00, Free');
  await pressControl('Confirm booking');

  expect(await screen.findByText('You need a connection to book a room.')).toBeOnTheScreen();
  expect(server.bookings).toEqual([]);
});
