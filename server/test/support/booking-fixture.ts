import { randomUUID } from 'node:crypto';
import { createTestSchool } from './test-school.ts';

/** A class, an administrator, a lab, and a piano room with a terminal. Bookings default to today, 18:00–19:00. */
export async function createBookingFixture(schoolOptions = {}) {
  const school = await createTestSchool(schoolOptions);
  const [student, otherStudent, teacher, admin, room, lab] = await Promise.all([
    school.createUser(),
    school.createUser(),
    school.createUser('teacher'),
    school.createUser('admin'),
    school.createRoom(),
    school.createRoom({ kind: 'lab', capacity: 24 }),
  ]);
  await school.createClass([student, teacher]);
  const terminal = await school.createTerminal({ roomId: room.id });
  const slotRange = { roomId: room.id, date: '2027-03-01', startSlot: 22, endSlot: 24 };

  const bookRoom = (user, overrides = {}) =>
    user.post('/bookings', { idempotencyKey: randomUUID(), ...slotRange, ...overrides });
  const bookLab = (user, overrides = {}) =>
    bookRoom(user, { roomId: lab.id, purpose: 'Titration practice', attendeeCount: 6, ...overrides });
  const reserveLesson = (user, overrides = {}) =>
    user.post('/lessons', {
      idempotencyKey: randomUUID(),
      ...slotRange,
      title: 'Grade 5 piano',
      skippedDates: [],
      ...overrides,
    });
  const getUserContext = user => ({ ...school.getContext(), actor: user });

  return {
    school,
    student,
    otherStudent,
    teacher,
    admin,
    room,
    lab,
    terminal,
    slotRange,
    bookRoom,
    bookLab,
    reserveLesson,
    getUserContext,
  };
}
