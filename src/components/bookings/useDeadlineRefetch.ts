import { useEffect } from 'react';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';

/** Covers the error of the estimated server clock. */
const CLOCK_MARGIN_MS = 1000;
/** `setTimeout` overflows at about 25 days, and a lab booking can be 30 days ahead. */
const MAX_DELAY_MS = 24 * 3_600_000;

/** Refetches at the next instant at which the server changes the status or the `can…` flags of one of `bookings`. */
export function useDeadlineRefetch(
  { refetch, dataUpdatedAt }: { refetch(): Promise<unknown>; dataUpdatedAt: number },
  bookings: Schema<'Booking'>[],
): void {
  const { getNow } = useFormatters();
  const nextDeadline = Math.min(
    ...bookings
      .flatMap(booking => [booking.checkInOpensAt, booking.startsAt, booking.checkInClosesAt, booking.endsAt])
      .map(deadline => Date.parse(deadline) + CLOCK_MARGIN_MS)
      .filter(deadline => deadline > getNow()),
  );

  useEffect(() => {
    if (nextDeadline === Infinity) return undefined;
    const timer = setTimeout(() => void refetch(), Math.min(nextDeadline - getNow(), MAX_DELAY_MS));
    return () => clearTimeout(timer);
  }, [nextDeadline, dataUpdatedAt, getNow, refetch]);
}
