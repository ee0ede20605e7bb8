import { fireEvent, screen } from '@testing-library/react-native';
import { createBookingFixture, getBookingLink } from '../../../test/bookingFixture';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openWeeklyLesson() {
  const fixture = createBookingFixture();
  fixture.bookRoom({ date: '2027-03-08' });
  await renderApp(fixture.server, fixture.teacher, 'piano-rooms');
  await pressControl('P1 18:00, Free');
  await fillField('Lesson name', 'Grade 5 piano');
  fireEvent(screen.getByLabelText('Repeat weekly'), 'valueChange', true);
  await screen.findByText('1 date is not free and will be left out.');
  return fixture;
}

test('names a conflicting date before saving', async () => {
  const { server } = await openWeeklyLesson();

  expect(screen.getByText('Mon 8 Mar')).toBeOnTheScreen();
  expect(server.requests).not.toContain('POST /lessons');
});

test('reserves the free weeks only', async () => {
  const { server } = await openWeeklyLesson();

  await pressControl('Reserve 3 lessons');

  await screen.findByText('Weekly until Mon 22 Mar');
  const lessons = server.bookings.filter(booking => booking.isLesson);
  expect(lessons.map(lesson => lesson.date)).toEqual(['2027-03-01', '2027-03-15', '2027-03-22']);
});

test('cancels a lesson with its later weeks', async () => {
  const { server, teacher, bookRoom } = createBookingFixture();
  const lessons = ['2027-03-01', '2027-03-08'].map(date =>
    bookRoom({ date, isLesson: true, purpose: 'Grade 5 piano', repeatUntil: '2027-03-08' }, teacher),
  );
  await renderApp(server, teacher, getBookingLink(lessons[0]));

  await pressControl('Cancel lesson');
  await pressControl('This and later weeks', 'radio');
  await pressControl('Cancel lesson');

  await screen.findAllByText('Cancelled');
  expect(lessons[1].status).toBe('cancelled');
});
