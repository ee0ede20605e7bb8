import { randomUUID } from 'node:crypto';

/** Books `room` on 1 March 2027 from 18:00 to 19:00 through `api`, and returns the booking. */
export async function bookRoom(api, room, overrides = {}) {
  const { body } = await api.post('/bookings', {
    idempotencyKey: randomUUID(),
    roomId: room.id,
    date: '2027-03-01',
    startSlot: 22,
    endSlot: 24,
    ...overrides,
  });
  return body;
}

export const getBookingPath = booking => `/booking-detail?bookingId=${booking.id}`;
