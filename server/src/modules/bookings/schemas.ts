import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.ts';
import { dateSchema, idempotencyKeySchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { SLOT_COUNT } from './rules.ts';
import { BOOKING_STATUSES, ROOM_KINDS } from './tables.ts';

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
    canBook: z.boolean(),
  })
  .openapi('Availability');
export type Availability = z.output<typeof availabilitySchema>;

export const createBookingSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  roomId: idSchema,
  date: dateSchema,
  startSlot: z
    .number()
    .int()
    .min(0)
    .max(SLOT_COUNT - 1),
  endSlot: z.number().int().min(1).max(SLOT_COUNT).describe('Exclusive.'),
});
export type CreateBookingRequest = z.output<typeof createBookingSchema>;

export const bookingSchema = z
  .object({
    id: idSchema,
    room: roomSchema,
    date: dateSchema,
    ...scheduleShape,
    status: z.enum(BOOKING_STATUSES).openapi('BookingStatus'),
    createdAt: timestampSchema,
    canCancel: z.boolean(),
  })
  .openapi('Booking');
export type Booking = z.output<typeof bookingSchema>;

export const bookingListQuerySchema = pageQuerySchema.extend({ period: z.enum(['upcoming', 'past']) });
export type BookingListQuery = z.output<typeof bookingListQuerySchema>;
