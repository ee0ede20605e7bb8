import { screen } from '@testing-library/react-native';
import { createBookingFixture } from '../bookingFixture';
import { fillField, pressControl, renderApp } from '../renderApp';

async function openRejection() {
  const { server, student, teacher, bookLab } = createBookingFixture();
  const booking = bookLab();
  await renderApp(server, teacher);
  await pressControl(/^Approvals/, 'tab');
  await pressControl('Reject · Lin Yue');
  return { server, student, booking };
}

test('a rejection without a comment is blocked', async () => {
  const { booking } = await openRejection();
  await fillField('Comment', '  ');

  await pressControl('Reject request');

  expect(await screen.findByText('Say why you are rejecting it.')).toBeOnTheScreen();
  expect(booking.status).toBe('pending');
});

test('a rejection with a comment rejects the booking and notifies the student', async () => {
  const { server, student, booking } = await openRejection();
  await fillField('Comment', 'No supervisor that evening');

  await pressControl('Reject request');

  await screen.findByText('All caught up');
  expect(booking).toMatchObject({ status: 'rejected', comment: 'No supervisor that evening' });
  expect(server.push.sends).toMatchObject([{ userId: student.id, payload: { kind: 'labBookingRejected' } }]);
});
