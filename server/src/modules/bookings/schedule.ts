import type { SchoolContext } from '../../context.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { addCalendarDays, getLocalDate } from '../../utils/school-time.ts';
import { getSlotStart } from './rules.ts';
import type { SlotRange } from './schemas.ts';
import type { BookingRow } from './tables.ts';

export type Schedule = Pick<BookingRow, 'roomId' | 'date' | 'startSlot' | 'endSlot' | 'startsAt' | 'endsAt'>;

export function buildSchedule(
  { school }: SchoolContext,
  { roomId, date, startSlot, endSlot }: SlotRange,
): Schedule {
  return {
    roomId,
    date,
    startSlot,
    endSlot,
    startsAt: getSlotStart(date, startSlot, school.timezone),
    endsAt: getSlotStart(date, endSlot, school.timezone),
  };
}

export function assertValidSchedule(
  context: SchoolContext,
  { date, startSlot, endSlot, startsAt }: Schedule,
  { maxSlotCount, maxDaysAhead }: { maxSlotCount: number; maxDaysAhead: number },
): void {
  if (endSlot <= startSlot || endSlot - startSlot > maxSlotCount) {
    throw createFieldError('endSlot', `Expected 1 to ${maxSlotCount} slots after startSlot`);
  }
  if (date > addCalendarDays(getLocalDate(context.now, context.school.timezone), maxDaysAhead)) {
    throw new ApiError('BOOKING_TOO_FAR_AHEAD', `date is more than ${maxDaysAhead} days ahead`, {
      limit: maxDaysAhead,
    });
  }
  if (startsAt <= context.now) throw new ApiError('SLOT_IN_PAST', 'startSlot has already started');
}
