import { screen } from '@testing-library/react-native';
import { createBookingFixture } from '../../../test/bookingFixture';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openForm() {
  const fixture = createBookingFixture();
  await renderApp(fixture.server, fixture.student, 'labs');
  await pressControl('Chemistry Lab 18:00, Free');
  await fillField('Purpose', 'Titration practice');
  return fixture;
}

test('sends a request and shows it as pending', async () => {
  const { server } = await openForm();
  await pressControl('1 h 30', 'radio');
  await fillField('Number of people', '6');

  await pressControl('Send request');

  await screen.findByText('Waiting for a teacher');
  expect(server.bookings).toMatchObject([
    { startSlot: 22, endSlot: 25, purpose: 'Titration practice', attendeeCount: 6 },
  ]);
});

test.each(['25', '0', '1.5'])('refuses %s people beside the field', async attendeeCount => {
  const { server } = await openForm();
  await fillField('Number of people', attendeeCount);

  await pressControl('Send request');

  expect(await screen.findByText('Enter a number from 1 to 24.')).toBeOnTheScreen();
  expect(server.bookings).toEqual([]);
});

test('keeps the purpose when the time is taken and another date is picked', async () => {
  const { server, bookLab } = await openForm();
  bookLab({}, server.createUser());
  await pressControl('Send request');
  await screen.findByText('Someone has just taken that time. Pick another.');

  await pressControl(/^Date/);
  await pressControl('Tomorrow', 'radio');
  await pressControl('Send request');

  await screen.findByText('Waiting for a teacher');
  expect(server.bookings.at(-1)).toMatchObject({ date: '2027-03-02', purpose: 'Titration practice' });
});

test('says that the school is closed on the picked date', async () => {
  const { server } = await openForm();
  server.closedDates.push('2027-03-02');

  await pressControl(/^Date/);
  await pressControl('Tomorrow', 'radio');

  expect(await screen.findByText('The school is closed that day. Pick another.')).toBeOnTheScreen();
});
