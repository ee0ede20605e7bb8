import { definePageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getAvailability } from './availability.ts';
import { cancelBooking } from './cancel-booking.ts';
import { createBooking } from './create-booking.ts';
import { getBooking, listBookings } from './queries.ts';
import {
  availabilityQuerySchema,
  availabilitySchema,
  bookingListQuerySchema,
  bookingSchema,
  createBookingSchema,
} from './schemas.ts';

const BOOKING_ROLES = ['student', 'teacher', 'admin'] as const;

export const bookingRoutes = [
  defineRoute({
    operationId: 'getAvailability',
    summary: 'List rooms with the state of each slot on a date',
    method: 'get',
    path: '/rooms/availability',
    access: BOOKING_ROLES,
    query: availabilityQuerySchema,
    response: availabilitySchema,
    handler: (context, { query }) => getAvailability(context, query),
  }),
  defineRoute({
    operationId: 'createBooking',
    summary: 'Book a room',
    method: 'post',
    path: '/bookings',
    access: ['student'],
    body: createBookingSchema,
    response: bookingSchema,
    status: 201,
    handler: (context, { body }) => createBooking(context, body),
  }),
  defineRoute({
    operationId: 'listBookings',
    summary: "List the caller's upcoming or past bookings",
    method: 'get',
    path: '/bookings',
    access: BOOKING_ROLES,
    query: bookingListQuerySchema,
    response: definePageSchema(bookingSchema),
    handler: (context, { query }) => listBookings(context, query),
  }),
  defineRoute({
    operationId: 'getBooking',
    summary: 'Get a booking',
    method: 'get',
    path: '/bookings/{id}',
    access: BOOKING_ROLES,
    params: idParamsSchema,
    response: bookingSchema,
    handler: (context, { params }) => getBooking(context, params.id),
  }),
  defineRoute({
    operationId: 'cancelBooking',
    summary: 'Cancel a booking before it starts',
    method: 'post',
    path: '/bookings/{id}/cancel',
    access: BOOKING_ROLES,
    params: idParamsSchema,
    response: bookingSchema,
    handler: (context, { params }) => cancelBooking(context, params.id),
  }),
];
