import { definePageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getAvailability } from './availability.ts';
import { cancelBooking } from './cancel-booking.ts';
import { checkInManually, endBooking } from './check-in.ts';
import { createBooking } from './create-booking.ts';
import { getNoShowSummary } from './no-shows.ts';
import { getBooking, listBookings, listDayBookings } from './queries.ts';
import { BOOKING_ROLES, SUPERVISOR_ROLES } from './rules.ts';
import {
  availabilityQuerySchema,
  availabilitySchema,
  bookingListQuerySchema,
  bookingSchema,
  createBookingSchema,
  dayBookingListQuerySchema,
  noShowSummarySchema,
} from './schemas.ts';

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
    operationId: 'listDayBookings',
    summary: "List every user's bookings on a date",
    method: 'get',
    path: '/bookings/schedule',
    access: SUPERVISOR_ROLES,
    query: dayBookingListQuerySchema,
    response: definePageSchema(bookingSchema),
    handler: (context, { query }) => listDayBookings(context, query),
  }),
  defineRoute({
    operationId: 'getNoShowSummary',
    summary: "Get the caller's no-show count and the end of their piano block",
    method: 'get',
    path: '/bookings/no-shows',
    access: BOOKING_ROLES,
    response: noShowSummarySchema,
    handler: context => getNoShowSummary(context, context.actor.id),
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
  defineRoute({
    operationId: 'endBooking',
    summary: 'End a checked-in booking early and free its remaining slots',
    method: 'post',
    path: '/bookings/{id}/end',
    access: BOOKING_ROLES,
    params: idParamsSchema,
    response: bookingSchema,
    handler: (context, { params }) => endBooking(context, params.id),
  }),
  defineRoute({
    operationId: 'checkInManually',
    summary: 'Check a student in when the room has no working terminal',
    method: 'post',
    path: '/bookings/{id}/check-in',
    access: SUPERVISOR_ROLES,
    params: idParamsSchema,
    response: bookingSchema,
    handler: (context, { params }) => checkInManually(context, params.id),
  }),
];
