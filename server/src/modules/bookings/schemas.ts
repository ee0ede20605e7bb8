import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  dateSchema,
  defineNullable,
  defineTextSchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';
import { MAX_PURPOSE_LENGTH, MAX_ROOM_CAPACITY, SLOT_COUNT } from './rules.ts';
import { BOOKING_STATUSES, CANCEL_REASONS, NO_SHOW_EXCUSES, ROOM_KINDS } from './tables.ts';

export const roomKindSchema = z.enum(ROOM_KINDS).openapi('RoomKind');

export const roomSchema = z
  .object({
    id: idSchema,
    kind: roomKindSchema,
    name: z.string(),
    location: z.string(),
    capacity: z.number().int(),
    open: z.boolean(),
  })
  .openapi('Room');

export const terminalStatusSchema = z.enum(['online', 'offline', 'none']).openapi('RoomTerminalStatus');

export const roomStatusSchema = z
  .object({
    roomName: z.string(),
    state: z.enum(['available', 'reserved', 'inUse', 'closed']),
    until: timestampSchema.nullable().describe('When the state next changes, if that is today.'),
  })
  .openapi('RoomStatus');
export type RoomStatus = z.output<typeof roomStatusSchema>;

export const noShowSummarySchema = z
  .object({
    count: z.number().int().describe('No-shows without an excuse in the last `periodDays` days.'),
    limit: z.number().int(),
    periodDays: z.number().int(),
    blockDays: z.number().int(),
    blockedUntil: timestampSchema.nullable(),
  })
  .openapi('NoShowSummary');
export type NoShowSummary = z.output<typeof noShowSummarySchema>;

const scheduleShape = {
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  checkInOpensAt: timestampSchema,
  checkInClosesAt: timestampSchema,
};

export const availabilityQuerySchema = z.object({
  kind: roomKindSchema,
  date: dateSchema.optional().describe("Defaults to today in the school's timezone."),
});
export type AvailabilityQuery = z.output<typeof availabilityQuerySchema>;

const roomSlotSchema = z.object({
  state: z.enum(['available', 'ownBooking', 'reserved']).openapi('SlotState'),
  bookingId: idSchema.optional().describe("Present only for the caller's own booking."),
});
export type RoomSlot = z.output<typeof roomSlotSchema>;

export const availabilitySchema = z
  .object({
    date: dateSchema,
    bookableDates: z.array(dateSchema),
    slots: z.array(z.object(scheduleShape).openapi('Slot')),
    rooms: z.array(
      z.object({ ...roomSchema.shape, slots: z.array(roomSlotSchema) }).openapi('RoomAvailability'),
    ),
    maxSlotCount: z.number().int(),
    maxBookingCount: z.number().int(),
    heldBookingCount: z.number().int(),
    maxPurposeLength: z.number().int(),
    isSchoolClosed: z.boolean(),
    noShows: noShowSummarySchema,
    canBook: z.boolean(),
    canReserveLesson: z.boolean(),
    lastLessonDate: dateSchema,
  })
  .openapi('Availability');
export type Availability = z.output<typeof availabilitySchema>;

export const slotRangeSchema = z.object({
  roomId: idSchema,
  date: dateSchema,
  startSlot: z
    .number()
    .int()
    .min(0)
    .max(SLOT_COUNT - 1),
  endSlot: z.number().int().min(1).max(SLOT_COUNT).describe('Exclusive.'),
});
export type SlotRange = z.output<typeof slotRangeSchema>;

export const createBookingSchema = slotRangeSchema.extend({
  idempotencyKey: idempotencyKeySchema,
  purpose: defineTextSchema(MAX_PURPOSE_LENGTH).optional().describe('Required for a lab.'),
  attendeeCount: z.number().int().min(1).max(MAX_ROOM_CAPACITY).optional().describe('Defaults to 1.'),
});
export type CreateBookingRequest = z.output<typeof createBookingSchema>;

export const bookingSchema = z
  .object({
    id: idSchema,
    room: roomSchema,
    date: dateSchema,
    ...scheduleShape,
    status: z.enum(BOOKING_STATUSES).openapi('BookingStatus'),
    holder: userSummarySchema,
    isOwn: z.boolean(),
    isLesson: z.boolean(),
    repeatUntil: dateSchema.nullable().describe('The last date of a weekly lesson.'),
    purpose: z.string().nullable(),
    attendeeCount: z.number().int(),
    approverName: z.string().nullable(),
    comment: z.string().nullable(),
    decidedAt: timestampSchema.nullable(),
    checkedInAt: timestampSchema.nullable(),
    checkedInByName: z.string().nullable().describe('The staff member who made a manual check-in.'),
    completedAt: timestampSchema.nullable(),
    noShowExcuse: defineNullable(z.enum(NO_SHOW_EXCUSES).openapi('NoShowExcuse')),
    cancelReason: defineNullable(z.enum(CANCEL_REASONS).openapi('CancelReason')),
    terminalStatus: terminalStatusSchema,
    hasDoorLock: z.boolean().describe("A scan unlocks the room's door."),
    hasBeacon: z.boolean().describe("The room's terminal advertises its code over Bluetooth."),
    createdAt: timestampSchema,
    canCancel: z.boolean(),
    canCheckIn: z.boolean().describe('The caller can scan now, to check in or to unlock again.'),
    canCheckInManually: z.boolean(),
    canEnd: z.boolean(),
    canDecide: z.boolean(),
  })
  .openapi('Booking');
export type Booking = z.output<typeof bookingSchema>;

export const bookingListQuerySchema = pageQuerySchema.extend({ period: z.enum(['upcoming', 'past']) });
export type BookingListQuery = z.output<typeof bookingListQuerySchema>;

export const dayBookingListQuerySchema = pageQuerySchema.extend({
  kind: roomKindSchema,
  date: dateSchema,
});
export type DayBookingListQuery = z.output<typeof dayBookingListQuerySchema>;

export const affectedBookingsSchema = z
  .object({
    totalCount: z.number().int(),
    items: z.array(bookingSchema).describe('The earliest 50.'),
  })
  .openapi('AffectedBookings');
export type AffectedBookings = z.output<typeof affectedBookingsSchema>;

export const noShowSchema = z
  .object({ bookingId: idSchema, roomName: z.string(), startsAt: timestampSchema })
  .openapi('NoShow');
export type NoShow = z.output<typeof noShowSchema>;
