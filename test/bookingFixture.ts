import { createFakeServer } from './fake-server';

/** A student, a teacher, P1 and a lab. Bookings default to the student, on 1 March 2027 from 18:00 to 19:00. */
export function createBookingFixture(localTime = '09:00') {
  const server = createFakeServer({ time: `2027-03-01T${localTime}+08:00` });
  const student = server.createUser('student', { name: 'Lin Yue' });
  const teacher = server.createUser('teacher', { name: 'Zhang Hui' });
  const room = server.createRoom();
  const lab = server.createRoom({ kind: 'lab', name: 'Chemistry Lab', capacity: 24 });

  const bookRoom = (fields = {}, holder = student) =>
    server.insertBooking(holder, {
      roomId: room.id,
      date: '2027-03-01',
      startSlot: 22,
      endSlot: 24,
      ...fields,
    });
  const bookLab = (fields = {}, holder = student) =>
    bookRoom({ roomId: lab.id, purpose: 'Titration practice', attendeeCount: 6, ...fields }, holder);
  return { server, student, teacher, room, lab, bookRoom, bookLab };
}

export const getBookingLink = booking => `booking-detail?bookingId=${booking.id}`;
