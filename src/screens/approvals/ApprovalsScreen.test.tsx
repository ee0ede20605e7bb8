import { screen } from '@testing-library/react-native';
import { mockBackButton } from '../../../test/backButton';
import { createBookingFixture } from '../../../test/bookingFixture';
import { pressControl, renderApp } from '../../../test/renderApp';

async function openApprovals() {
  const { server, teacher, bookLab } = createBookingFixture();
  const bookings = [
    bookLab(),
    bookLab({ date: '2027-03-02' }, server.createUser('student', { name: 'Chen Wei' })),
  ];
  await renderApp(server, teacher);
  await pressControl(/^Approvals/, 'tab');
  await screen.findByRole('tab', { name: 'All 2' });
  await screen.findByText('Chen Wei');
  return { server, bookings };
}

test('removes an approved booking from the list and the count', async () => {
  const { bookings } = await openApprovals();

  await pressControl('Approve · Lin Yue');

  await screen.findByRole('tab', { name: 'All 1' });
  expect(bookings.map(booking => booking.status)).toEqual(['confirmed', 'pending']);
});

test('keeps a refusal visible after its card has left the list', async () => {
  const { bookings } = await openApprovals();
  bookings[0].status = 'rejected';

  await pressControl('Approve · Lin Yue');

  await screen.findByRole('tab', { name: 'All 1' });
  expect(screen.getByText('This has already been decided.')).toBeOnTheScreen();
});

test('filters by kind', async () => {
  await openApprovals();

  await pressControl('Requests', 'tab');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('approves only the selected items', async () => {
  const { bookings } = await openApprovals();
  await pressControl('Select several');
  await pressControl(/Chen Wei/, 'checkbox');

  await pressControl('Approve 1');

  await screen.findByRole('tab', { name: 'All 1' });
  expect(bookings.map(booking => booking.status)).toEqual(['pending', 'confirmed']);
});

test('reports the items of a batch that were already decided', async () => {
  const { bookings } = await openApprovals();
  await pressControl('Select several');
  await pressControl('Select all');
  bookings[0].status = 'cancelled';

  await pressControl('Approve 2');

  expect(await screen.findByText('1 approved. 1 was no longer waiting for you.')).toBeOnTheScreen();
});

test('lists a decision in the history', async () => {
  await openApprovals();
  await pressControl('Approve · Lin Yue');
  await screen.findByRole('tab', { name: 'All 1' });

  await pressControl('History');

  expect(await screen.findByRole('button', { name: /Approved/ })).toHaveTextContent(/Lin Yue/);
});

test("ends the selection with Android's back button", async () => {
  const pressBack = mockBackButton();
  await openApprovals();
  await pressControl('Select several');

  await pressBack();

  expect(await screen.findByRole('button', { name: 'Approve · Lin Yue' })).toBeOnTheScreen();
});
