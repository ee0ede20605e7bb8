import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { createBooking } from '../../src/modules/bookings/create-booking.ts';
import { addCalendarDays } from '../../src/utils/school-time.ts';
import { getItem, getSeededInteger } from './random.ts';
import type { DemoSchool } from './types.ts';

/** P1 stays free at 18:00 (slot 22). */
const BUSY_SLOTS = [2, 8, 10, 16, 19, 25];

export async function seedBookings(demo: DemoSchool): Promise<void> {
  const pianoRooms = demo.rooms.filter(room => room.kind === 'piano');
  const otherStudents = demo.students.slice(2);
  const bookedAt = subDays(demo.context.now, 1);
  let bookingCount = 0;

  for (let day = 0; day < 7; day++) {
    const date = addCalendarDays(demo.today, day);
    for (const room of pianoRooms) {
      for (const startSlot of BUSY_SLOTS.filter(
        slot => getSeededInteger(`${room.name}${day}:${slot}`, 9) >= day,
      )) {
        await createBooking(demo.getUserContext(getItem(otherStudents, bookingCount++), bookedAt), {
          idempotencyKey: randomUUID(),
          roomId: room.id,
          date,
          startSlot,
          endSlot: startSlot + 2,
        });
      }
    }
  }

  await createBooking(demo.getUserContext(demo.accounts.student), {
    idempotencyKey: randomUUID(),
    roomId: getItem(pianoRooms, 0).id,
    date: addCalendarDays(demo.today, 1),
    startSlot: 13,
    endSlot: 15,
  });
}
