import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { Refusal } from './core';
import { registerLessonRoutes } from './lessons';
import { getSchedule, isActiveBooking, registerRoomRoutes } from './rooms';

const BOOKING_DEFAULTS = {
  isLesson: false,
  repeatUntil: null,
  purpose: null,
  attendeeCount: 1,
  approverName: null,
  comment: null,
  decidedAt: null,
  checkedInAt: null,
  checkedInByName: null,
  completedAt: null,
  noShowExcuse: null,
  cancelReason: null,
  hasDoorLock: true,
  hasBeacon: true,
};

export function registerBookingsRoutes(server) {
  server.bookings = [];
  const hasPassed = timestamp => Date.parse(timestamp) <= server.now;

  server.getBooking = id => {
    const booking = server.bookings.find(candidate => candidate.id === id);
    if (!booking) throw new Refusal(404, 'NOT_FOUND');
    return booking;
  };

  server.viewBooking = (user, booking): Schema<'Booking'> => {
    const { status, room } = booking;
    const isOwn = booking.holder.id === user.id;
    const isCheckInOpen = status === 'confirmed' && hasPassed(booking.checkInOpensAt);
    return {
      ...booking,
      isOwn,
      terminalStatus: room.terminalStatus,
      canCancel: isOwn && isActiveBooking(booking) && !hasPassed(booking.startsAt),
      canCheckIn: isOwn && (isCheckInOpen || status === 'checkedIn'),
      canCheckInManually: !isOwn && isCheckInOpen && room.terminalStatus !== 'online',
      canEnd: isOwn && status === 'checkedIn',
      canDecide: !isOwn && status === 'pending',
    };
  };

  /** Stores a booking without checking a rule. `fields` can set any property, such as `status`. */
  server.insertBooking = (holder, { roomId, date, startSlot, endSlot, ...fields }) => {
    const room = server.rooms.find(({ id }) => id === roomId);
    server.bookings.push({
      ...BOOKING_DEFAULTS,
      ...getSchedule(date, startSlot, endSlot),
      id: randomUUID(),
      holder,
      room,
      date,
      startSlot,
      endSlot,
      status: room.kind === 'lab' ? 'pending' : 'confirmed',
      createdAt: server.now.toISOString(),
      ...fields,
    });
    return server.bookings.at(-1);
  };

  server.countHeldBookings = user =>
    server.bookings.filter(booking => booking.holder.id === user.id && isActiveBooking(booking)).length;

  server.createBooking = (holder, request) => {
    if (server.closedDates.includes(request.date)) throw new Refusal(409, 'ROOM_CLOSED');
    if (server.countHeldBookings(holder) >= 2) throw new Refusal(409, 'BOOKING_LIMIT_EXCEEDED', { limit: 2 });
    if (server.findSlotBooking(request.roomId, request.date, request.startSlot))
      throw new Refusal(409, 'SLOT_CONFLICT');
    return server.insertBooking(holder, request);
  };

  server.getNoShowSummary = (user): Schema<'NoShowSummary'> => {
    const noShows = server.bookings.filter(
      ({ holder, status, noShowExcuse }) => holder.id === user.id && status === 'noShow' && !noShowExcuse,
    );
    const blockedUntil =
      noShows.length < 3
        ? null
        : new Date(Date.parse(noShows.at(-1).checkInClosesAt) + 7 * 86_400_000).toISOString();
    return { count: noShows.length, limit: 3, periodDays: 30, blockDays: 7, blockedUntil };
  };

  server.jobs.push(() => {
    for (const booking of server.bookings) {
      if (booking.status === 'confirmed' && hasPassed(booking.checkInClosesAt)) {
        booking.status = 'noShow';
        server.publishChange(booking.holder.id, 'bookings');
      }
    }
  });

  const buildPage = (user, isIncluded) => ({
    items: server.bookings.filter(isIncluded).map(booking => server.viewBooking(user, booking)),
    nextCursor: null,
  });
  const registerAction = (action, getChanges) =>
    server.route('POST', `/bookings/:id/${action}`, ({ user, params }) =>
      server.viewBooking(
        user,
        Object.assign(server.getBooking(params.id), getChanges(user, server.now.toISOString())),
      ),
    );

  server.route('POST', '/bookings', ({ user, body }) =>
    server.viewBooking(user, server.createBooking(user, body)),
  );
  server.route('GET', '/bookings', ({ user, query }) =>
    buildPage(
      user,
      booking => booking.holder.id === user.id && isActiveBooking(booking) === (query.period === 'upcoming'),
    ),
  );
  server.route('GET', '/bookings/:id', ({ user, params }) =>
    server.viewBooking(user, server.getBooking(params.id)),
  );
  server.route('GET', '/bookings/no-shows', ({ user }) => server.getNoShowSummary(user));
  server.route('GET', '/bookings/schedule', ({ user, query }) =>
    buildPage(user, booking => booking.date === query.date && booking.room.kind === query.kind),
  );
  registerAction('cancel', () => ({ status: 'cancelled', cancelReason: 'holder' }));
  registerAction('end', (_, now) => ({ status: 'completed', completedAt: now }));
  registerAction('check-in', (user, now) => ({
    status: 'checkedIn',
    checkedInAt: now,
    checkedInByName: user.name,
  }));
  registerRoomRoutes(server);
  registerLessonRoutes(server);
}
