import { useRefetchAt, type RefetchableQuery } from '../../services/query/useRefetchAt';
import type { Schema } from '../../types/api';

/** Refetches at the next instant at which the server changes the status or the `can…` flags of one of `bookings`. */
export function useDeadlineRefetch(query: RefetchableQuery, bookings: Schema<'Booking'>[]): void {
  useRefetchAt(
    query,
    bookings.flatMap(booking => [
      booking.checkInOpensAt,
      booking.startsAt,
      booking.checkInClosesAt,
      booking.endsAt,
    ]),
  );
}
