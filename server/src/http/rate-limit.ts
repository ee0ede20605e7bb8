import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from './errors.ts';

/**
 * Returns a function that counts one call for `key` and throws RATE_LIMITED past `limit` calls per window.
 * Counts are per process. The key is an account or a terminal, never an address: a campus shares one.
 */
export function defineRateLimit(limit: number, windowSeconds: number): (key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: limit, duration: windowSeconds });
  return async key => {
    try {
      await limiter.consume(key);
    } catch {
      throw new ApiError('RATE_LIMITED', `More than ${limit} calls in ${windowSeconds} s`, { limit });
    }
  };
}
