import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server';
import { pressControl, renderApp } from '../renderApp';

function createFixture() {
  const server = createFakeServer();
  const request = { roomId: server.createRoom().id, date: '2027-03-01', startSlot: 22, endSlot: 23 };
  return { server, bookAsOtherStudent: () => server.createBooking(server.createUser(), request) };
}

test("another student's slot shows as taken", async () => {
  const { server, bookAsOtherStudent } = createFixture();
  bookAsOtherStudent();
  await renderApp(server, server.createUser(), 'piano-rooms');

  expect(await screen.findByRole('button', { name: 'P1 18:00, Taken' })).toBeDisabled();
});

test('a refusal stays in the sheet while the grid refreshes', async () => {
  const { server, bookAsOtherStudent } = createFixture();
  await renderApp(server, server.createUser(), 'piano-rooms');
  await pressControl('P1 18:00, Free');
  bookAsOtherStudent();

  await pressControl('Confirm booking');

  await screen.findByLabelText('P1 18:00, Taken', { includeHiddenElements: true });
  expect(screen.getByText('Someone has just taken that time. Pick another.')).toBeOnTheScreen();
});
