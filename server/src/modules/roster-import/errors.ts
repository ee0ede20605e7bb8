import { ApiError } from '../../http/errors.ts';
import { MAX_HEADER_ROW_NUMBER, MAX_ROW_COUNT } from './limits.ts';

export function createTooManyRowsError(): ApiError {
  return new ApiError('ROSTER_TOO_MANY_ROWS', `The file has more than ${MAX_ROW_COUNT} rows`, {
    limit: MAX_ROW_COUNT,
  });
}

export function createHeaderMissingError(): ApiError {
  return new ApiError(
    'ROSTER_HEADER_MISSING',
    `None of the first ${MAX_HEADER_ROW_NUMBER} rows has an "Account number" header and one other known header`,
  );
}

/** Reports a parser's error as ROSTER_UNREADABLE. */
export function rethrowAsUnreadable(error: unknown): never {
  if (error instanceof ApiError) throw error;
  const reason = error instanceof Error ? error.message : String(error);
  throw new ApiError(
    'ROSTER_UNREADABLE',
    `The file is not a valid CSV or .xlsx file: ${reason.slice(0, 200)}`,
  );
}
