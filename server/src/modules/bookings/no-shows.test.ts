import { expect, test } from 'vitest';
import { createBookingFixture } from '../../../test/support/booking-fixture.ts';
import { terminalOutages } from '../terminals/tables.ts';
import { recordUnavailableScan } from './check-in.ts';
import { waiveNoShow } from './no-shows.ts';

async function createFixture() {
  const fixture = await createBookingFixture();
  const { school, student, bookRoom } = fixture;

  /** Books 18:00 on `date` and sets the clock to its check-in deadline. Does not run the jobs. */
  async function missBooking(date, overrides = {}) {
    school.setTime(`${date}T09:00+08:00`);
    const { body } = await bookRoom(student, { date, ...overrides });
    school.setTime(`${date}T18:15+08:00`);
    return body;
  }
  async function getSummaryAfterJobs() {
    await school.runJobs();
    return (await student.get('/bookings/no-shows')).body;
  }
  async function missThreeBookings() {
    await missBooking('2027-03-01');
    await missBooking('2027-03-02');
    return missBooking('2027-03-03');
  }
  return { ...fixture, missBooking, missThreeBookings, getSummaryAfterJobs };
}

test('records exactly one no-show however often the job runs', async () => {
  const { school, student, missBooking, getSummaryAfterJobs } = await createFixture();
  await missBooking('2027-03-01');
  await Promise.all([school.runJobs(), school.runJobs()]);
  expect((await getSummaryAfterJobs()).count).toBe(1);
  expect(await school.listNotifications(student)).toMatchObject([{ kind: 'bookingNoShow' }]);
});

test('keeps a booking confirmed until 15 minutes after its start', async () => {
  const { school, student, bookRoom } = await createFixture();
  const { body } = await bookRoom(student);
  school.setTime('2027-03-01T18:14:59+08:00');
  await school.runJobs();
  expect((await student.get(`/bookings/${body.id}`)).body.status).toBe('confirmed');
});

test('reports a no-show while the job worker is stopped', async () => {
  const { student, missBooking } = await createFixture();
  const booking = await missBooking('2027-03-01');
  expect((await student.get(`/bookings/${booking.id}`)).body.status).toBe('noShow');
});

test('frees the remaining slots while the job worker is stopped', async () => {
  const { otherStudent, bookRoom, missBooking } = await createFixture();
  await missBooking('2027-03-01');
  const availability = await otherStudent.get('/rooms/availability?kind=piano');
  expect(availability.body.rooms[0].slots[23].state).toBe('available');
  expect((await bookRoom(otherStudent, { startSlot: 23 })).status).toBe(201);
});

test('blocks piano booking for 7 days after the third no-show', async () => {
  const { student, bookRoom, missThreeBookings } = await createFixture();
  await missThreeBookings();
  expect(await bookRoom(student, { date: '2027-03-04' })).toMatchObject({
    status: 409,
    body: { code: 'BOOKING_BLOCKED', blockedUntil: '2027-03-10T10:15:00.000Z' },
  });
});

test('tells the student of the block', async () => {
  const { school, student, missThreeBookings } = await createFixture();
  await missThreeBookings();
  await school.runJobs();
  expect((await school.listNotifications(student)).at(-1).kind).toBe('pianoBookingBlocked');
});

test('lifts the block after 7 days', async () => {
  const { school, student, bookRoom, missThreeBookings } = await createFixture();
  await missThreeBookings();
  school.setTime('2027-03-10T18:15+08:00');
  expect((await bookRoom(student, { date: '2027-03-11' })).status).toBe(201);
});

test('keeps the block when its first no-show becomes older than 30 days', async () => {
  const { school, missBooking, getSummaryAfterJobs } = await createFixture();
  for (const date of ['2027-03-01', '2027-03-28', '2027-03-29']) await missBooking(date);
  school.setTime('2027-04-03T09:00+08:00');
  expect(await getSummaryAfterJobs()).toMatchObject({ count: 2, blockedUntil: '2027-04-05T10:15:00.000Z' });
});

test('does not block for three no-shows that span more than 30 days', async () => {
  const { missBooking, getSummaryAfterJobs } = await createFixture();
  for (const date of ['2027-03-01', '2027-03-15', '2027-04-01']) await missBooking(date);
  expect(await getSummaryAfterJobs()).toMatchObject({ count: 2, blockedUntil: null });
});

test('allows a lab booking during the block', async () => {
  const { student, bookLab, missThreeBookings } = await createFixture();
  await missThreeBookings();
  expect((await bookLab(student, { date: '2027-03-04' })).status).toBe(201);
});

test('lifts the block when a no-show is waived', async () => {
  const { school, admin, getUserContext, missThreeBookings, getSummaryAfterJobs } = await createFixture();
  const booking = await missThreeBookings();
  await school.runJobs();
  await waiveNoShow(getUserContext(admin), booking.id);
  expect(await getSummaryAfterJobs()).toMatchObject({ count: 2, blockedUntil: null });
});

test.each([
  ['does not count a no-show when an outage overlaps the check-in window', '18:05', 0],
  ['counts a no-show when an outage ended before check-in opened', '17:45', 1],
])('%s', async (_, endTime, expectedCount) => {
  const { school, terminal, missBooking, getSummaryAfterJobs } = await createFixture();
  await school.insert(terminalOutages, {
    terminalId: terminal.id,
    startedAt: new Date('2027-03-01T17:00+08:00'),
    endedAt: new Date(`2027-03-01T${endTime}+08:00`),
  });
  await missBooking('2027-03-01');
  expect((await getSummaryAfterJobs()).count).toBe(expectedCount);
});

test('does not count a no-show after a scan that the terminal did not answer', async () => {
  const { student, getUserContext, missBooking, getSummaryAfterJobs } = await createFixture();
  const booking = await missBooking('2027-03-01');
  await recordUnavailableScan(getUserContext(student), booking.id);
  expect((await getSummaryAfterJobs()).count).toBe(0);
});

test('does not count a no-show in a room without a terminal', async () => {
  const { school, student, missBooking, getSummaryAfterJobs } = await createFixture();
  const booking = await missBooking('2027-03-01', { roomId: (await school.createRoom()).id });
  expect((await getSummaryAfterJobs()).count).toBe(0);
  expect((await student.get(`/bookings/${booking.id}`)).body.noShowExcuse).toBe('noTerminal');
});
