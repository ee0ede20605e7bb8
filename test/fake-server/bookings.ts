import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '../../src/utils/formatters';
import { Refusal } from './core';

function getSchedule(date, startSlot, endSlot) {
  const getTime = (slot, extraMinutes = 0) =>
    new Date(Date.parse(`${date}T07:00+08:00`) + (slot * 30 + extraMinutes) * 60_000).toISOString();
  return {
    startsAt: getTime(startSlot),
    endsAt: getTime(endSlot),
    checkInOpensAt: getTime(startSlot, -10),
    checkInClosesAt: getTime(startSlot, 15),
  };
}

export function registerBookingsRoutes(server) {
  server.rooms = [];
  server.bookings = [];
  const listHeldBookings = user => server.bookings.filter(booking => booking.holder.id === user.id);
  const findBooking = (roomId, date, slot) =>
    server.bookings.find(
      booking =>
        booking.room.id === roomId &&
        booking.date === date &&
        booking.startSlot <= slot &&
        slot < booking.endSlot,
    );

  server.createRoom = (overrides = {}) => {
    const room = {
      id: randomUUID(),
      kind: 'piano',
      name: 'P1',
      location: 'Music Building 2F',
      capacity: 2,
      open: true,
      ...overrides,
    };
    server.rooms.push(room);
    return room;
  };

  server.createBooking = (holder, { roomId, date, startSlot, endSlot }) => {
    if (listHeldBookings(holder).length >= 2) throw new Refusal(409, 'BOOKING_LIMIT_EXCEEDED', { limit: 2 });
    if (findBooking(roomId, date, startSlot)) throw new Refusal(409, 'SLOT_CONFLICT');
    const room = server.rooms.find(({ id }) => id === roomId);
    const booking = {
      id: randomUUID(),
      holder,
      room,
      date,
      startSlot,
      endSlot,
      status: 'confirmed',
      canCancel: true,
      ...getSchedule(date, startSlot, endSlot),
    };
    server.bookings.push(booking);
    return booking;
  };

  server.route('GET', '/rooms/availability', ({ user, query: { kind, date } }) => {
    const slots = Array.from({ length: 30 }, (_, slot) => getSchedule(date, slot, slot + 1));
    const getRoomSlot = booking => {
      if (!booking) return { state: 'available' };
      return booking.holder.id === user.id
        ? { state: 'ownBooking', bookingId: booking.id }
        : { state: 'reserved' };
    };
    return {
      date,
      slots,
      bookableDates: Array.from({ length: 8 }, (_, day) =>
        addCalendarDays(server.now.toISOString().slice(0, 10), day),
      ),
      rooms: server.rooms
        .filter(room => room.kind === kind)
        .map(room => ({
          ...room,
          slots: slots.map((_, slot) => getRoomSlot(findBooking(room.id, date, slot))),
        })),
      maxSlotCount: 4,
      maxBookingCount: 2,
      heldBookingCount: listHeldBookings(user).length,
      canBook: user.role === 'student',
    };
  });
  server.route('POST', '/bookings', ({ user, body }) => server.createBooking(user, body));
  server.route('GET', '/bookings/:id', ({ params }) => server.bookings.find(({ id }) => id === params.id));
}
