import { useEffect } from 'react';
import { useFormatters } from '../../utils/useFormatters';

/** Covers the error of the estimated server clock. */
const CLOCK_MARGIN_MS = 1000;
/** `setTimeout` overflows at about 25 days, and a deadline can be further ahead. */
const MAX_DELAY_MS = 24 * 3_600_000;

export interface RefetchableQuery {
  refetch(): Promise<unknown>;
  dataUpdatedAt: number;
}

/** Refetches at each future instant in `deadlines`, for a response that changes with time and without an event. */
export function useRefetchAt({ refetch, dataUpdatedAt }: RefetchableQuery, deadlines: string[]): void {
  const { getNow } = useFormatters();
  const nextDeadline = Math.min(
    ...deadlines
      .map(deadline => Date.parse(deadline) + CLOCK_MARGIN_MS)
      .filter(deadline => deadline > getNow()),
  );

  useEffect(() => {
    if (nextDeadline === Infinity) return undefined;
    const timer = setTimeout(() => void refetch(), Math.min(nextDeadline - getNow(), MAX_DELAY_MS));
    return () => clearTimeout(timer);
  }, [nextDeadline, dataUpdatedAt, getNow, refetch]);
}
