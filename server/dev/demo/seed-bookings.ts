import { randomUUID } from 'node:crypto';
import { addMinutes, subDays, subMinutes } from 'date-fns';
import { closeOverdueBookings } from '../../src/modules/bookings/deadlines.ts';
import { createBooking } from '../../src/modules/bookings/create-booking.ts';
import { decideLabBooking } from '../../src/modules/bookings/lab-decisions.ts';
import { createLesson } from '../../src/modules/bookings/lessons.ts';
import { buildSchedule } from '../../src/modules/bookings/schedule.ts';
import type { CreateBookingRequest, SlotRange } from '../../src/modules/bookings/schemas.ts';
import { occupySlots } from '../../src/modules/bookings/slots.ts';
import { bookings } from '../../src/modules/bookings/tables.ts';
import type { User } from '../../src/modules/users/tables.ts';
import { addCalendarDays } from '../../src/utils/school-time.ts';
import { getItem, getSeededInteger } from './random.ts';
import type { DemoSchool } from './types.ts';

/** P1 stays free at 18:00 (slot 22). */
const BUSY_SLOTS = [2, 8, 10, 16, 19, 25];

function buildSlotRange(
  demo: DemoSchool,
  roomName: string,
  dayOffset: number,
  startSlot: number,
  slotCount = 2,
): SlotRange {
  const room = getItem(
    demo.rooms.filter(({ name }) => name === roomName),
    0,
  );
  return {
    roomId: room.id,
    date: addCalendarDays(demo.today, dayOffset),
    startSlot,
    endSlot: startSlot + slotCount,
  };
}

/** A booking that has started is checked in, so that the first job run records no no-shows. */
function buildPianoBooking(demo: DemoSchool, user: User, slotRange: SlotRange): typeof bookings.$inferInsert {
  const { school, now } = demo.context;
  const schedule = buildSchedule(demo.context, slotRange);
  const hasStarted = schedule.startsAt <= now;
  return {
    ...schedule,
    schoolId: school.id,
    userId: user.id,
    status: hasStarted ? 'checkedIn' : 'confirmed',
    checkedInAt: hasStarted ? addMinutes(schedule.startsAt, -4) : null,
    createdAt: subDays(hasStarted ? schedule.startsAt : now, 1),
  };
}

async function seedPianoBookings(demo: DemoSchool): Promise<void> {
  const { student } = demo.accounts;
  const otherStudents = demo.students.slice(2);
  const slotRanges = [0, 1, 2, 3, 4, 5, 6].flatMap(dayOffset =>
    demo.rooms
      .filter(room => room.kind === 'piano')
      .flatMap(({ name }) =>
        BUSY_SLOTS.filter(slot => getSeededInteger(`${name}${dayOffset}:${slot}`, 9) >= dayOffset).map(slot =>
          buildSlotRange(demo, name, dayOffset, slot),
        ),
      ),
  );
  const rows = await demo.context.db
    .insert(bookings)
    .values([
      ...slotRanges.map((slotRange, index) =>
        buildPianoBooking(demo, getItem(otherStudents, index), slotRange),
      ),
      buildPianoBooking(demo, student, buildSlotRange(demo, 'P1', 1, 13)),
      buildPianoBooking(demo, student, buildSlotRange(demo, 'P1', -2, 22)),
      buildPianoBooking(demo, student, buildSlotRange(demo, 'P3', -5, 20, 3)),
      {
        ...buildPianoBooking(demo, student, buildSlotRange(demo, 'P2', -9, 24)),
        status: 'noShow',
        checkedInAt: null,
      },
    ])
    .returning();
  await occupySlots(
    demo.context,
    rows.filter(booking => booking.status !== 'noShow'),
  );
  await closeOverdueBookings(demo.context);
}

async function seedLabBookings(demo: DemoSchool): Promise<void> {
  const { student, classmate, teacher } = demo.accounts;
  const { now } = demo.context;
  const bookLab = (user: User, ageMinutes: number, request: Omit<CreateBookingRequest, 'idempotencyKey'>) =>
    createBooking(demo.getUserContext(user, subMinutes(now, ageMinutes)), {
      ...request,
      idempotencyKey: randomUUID(),
    });

  const approvedBooking = await bookLab(student, 2900, {
    ...buildSlotRange(demo, 'Physics Lab 1', 4, 18, 3),
    purpose: 'Measuring the speed of sound for our group report.',
    attendeeCount: 4,
  });
  await decideLabBooking(demo.getUserContext(teacher, subMinutes(now, 2700)), approvedBooking.id, {
    decision: 'approved',
    comment: 'Collect the oscilloscope from the prep room first.',
  });
  const rejectedBooking = await bookLab(classmate, 1700, {
    ...buildSlotRange(demo, 'Chemistry Lab 2', 1, 26, 4),
    purpose: 'Titration practice.',
    attendeeCount: 2,
  });
  await decideLabBooking(demo.getUserContext(teacher, subMinutes(now, 1500)), rejectedBooking.id, {
    decision: 'rejected',
    comment: 'No technician is in after 20:00. Please choose an afternoon.',
  });
  await bookLab(classmate, 12, {
    ...buildSlotRange(demo, 'Chemistry Lab 2', 2, 14, 4),
    purpose: 'Titration practice for the science fair.',
    attendeeCount: 6,
  });
  await bookLab(student, 190, {
    ...buildSlotRange(demo, 'Robotics Workshop', 3, 19, 4),
    purpose: 'Testing the line follower before the regional round.',
    attendeeCount: 5,
  });
}

async function seedLessons(demo: DemoSchool): Promise<void> {
  const lessons = [
    { title: 'Grade 10 biology practical', ...buildSlotRange(demo, 'Biology Lab', 1, 4, 3) },
    { title: 'Grade 10 chemistry practical', ...buildSlotRange(demo, 'Chemistry Lab 2', 1, 13, 4) },
    { title: 'Mechanics experiments', ...buildSlotRange(demo, 'Physics Lab 1', 1, 8, 3) },
    { title: 'Choir accompaniment', ...buildSlotRange(demo, 'P4', 2, 5) },
  ];
  for (const lesson of lessons) {
    await createLesson(demo.getUserContext(demo.accounts.teacher), {
      ...lesson,
      idempotencyKey: randomUUID(),
      repeatUntil: addCalendarDays(lesson.date, 28),
      skippedDates: [],
    });
  }
}

export async function seedBookings(demo: DemoSchool): Promise<void> {
  await seedPianoBookings(demo);
  await seedLabBookings(demo);
  await seedLessons(demo);
}
