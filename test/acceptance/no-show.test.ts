import { screen } from '@testing-library/react-native';
import { createBookingFixture, getBookingLink } from '../bookingFixture';
import { renderApp } from '../renderApp';

test('a confirmed booking without a check-in becomes a no-show 15 minutes after its start', async () => {
  const { server, student, bookRoom } = createBookingFixture('18:14');
  await renderApp(server, student, getBookingLink(bookRoom()));
  await screen.findByText('Confirmed');

  server.setTime('2027-03-01T18:15+08:00');

  expect(await screen.findByText('No-show')).toBeOnTheScreen();
  expect(await screen.findByText(/^1 no-show in the last 30 days/)).toBeOnTheScreen();
});
