import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { addCalendarDays } from '../../src/utils/formatters';
import { Refusal } from './core';

export function getSchedule(date, startSlot, endSlot) {
  const getTime = (slot, extraMinutes = 0) =>
    new Date(Date.parse(`${date}T07:00+08:00`) + (slot * 30 + extraMinutes) * 60_000).toISOString();
  return {
    startsAt: getTime(startSlot),
    endsAt: getTime(endSlot),
    checkInOpensAt: getTime(startSlot, -10),
    checkInClosesAt: getTime(startSlot, 15),
  };
}

export const isActiveBooking = ({ status }) => ['pending', 'confirmed', 'checkedIn'].includes(status);

export function registerRoomRoutes(server) {
  server.rooms = [];
  server.closedDates = [];
  const getRoom = id => server.rooms.find(room => room.id === id);
  const listRoomBookings = id =>
    server.bookings.filter(booking => booking.room.id === id && isActiveBooking(booking));

  server.findSlotBooking = (roomId, date, slot) =>
    listRoomBookings(roomId).find(
      booking => booking.date === date && booking.startSlot <= slot && slot < booking.endSlot,
    );

  server.createRoom = (overrides = {}): Schema<'AdminRoom'> => {
    server.rooms.push({
      id: randomUUID(),
      kind: 'piano',
      name: 'P1',
      location: 'Music Building 2F',
      capacity: 2,
      open: true,
      terminal: { id: randomUUID(), name: 'P1 door' },
      terminalStatus: 'online',
      ...overrides,
    });
    return server.rooms.at(-1);
  };

  server.route('GET', '/rooms/availability', ({ user, query: { kind, date } }): Schema<'Availability'> => {
    const today = server.now.toISOString().slice(0, 10);
    const slots = Array.from({ length: 30 }, (_, slot) => getSchedule(date, slot, slot + 1));
    const noShows = server.getNoShowSummary(user);
    const getRoomSlot = booking => {
      if (!booking) return { state: 'available' };
      return booking.holder.id === user.id
        ? { state: 'ownBooking', bookingId: booking.id }
        : { state: 'reserved' };
    };
    return {
      date,
      slots,
      bookableDates: Array.from({ length: 8 }, (_, day) => addCalendarDays(today, day)),
      rooms: server.rooms
        .filter(room => room.kind === kind)
        .map(room => ({
          ...room,
          slots: slots.map((_, slot) => getRoomSlot(server.findSlotBooking(room.id, date, slot))),
        })),
      maxSlotCount: 4,
      maxBookingCount: 2,
      heldBookingCount: server.countHeldBookings(user),
      maxPurposeLength: 200,
      isSchoolClosed: server.closedDates.includes(date),
      noShows,
      canBook: user.role === 'student' && !noShows.blockedUntil,
      canReserveLesson: user.role !== 'student',
      lastLessonDate: addCalendarDays(today, 182),
    };
  });
  server.route('GET', '/rooms', () => ({ items: server.rooms, maxCapacity: 500 }));
  server.route('POST', '/rooms', ({ body }) => {
    if (server.rooms.some(room => room.name === body.name)) throw new Refusal(409, 'NAME_IN_USE');
    return server.createRoom({ ...body, terminal: null, terminalStatus: 'none' });
  });
  server.route('PUT', '/rooms/:id', ({ params, body }) => Object.assign(getRoom(params.id), body));
  server.route('GET', '/rooms/:id/affected-bookings', ({ user, params }) => {
    const items = listRoomBookings(params.id).map(booking => server.viewBooking(user, booking));
    return { items, totalCount: items.length };
  });
  server.route('POST', '/rooms/:id/close', ({ params, body }) => {
    const bookings = listRoomBookings(params.id);
    if (bookings.length > body.expectedBookingCount) throw new Refusal(409, 'ROOM_BOOKINGS_CHANGED');
    bookings.forEach(booking => Object.assign(booking, { status: 'cancelled', cancelReason: 'roomClosed' }));
    return Object.assign(getRoom(params.id), { open: false });
  });
  server.route('POST', '/rooms/:id/open', ({ params }) => Object.assign(getRoom(params.id), { open: true }));
}
