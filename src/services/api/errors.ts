import type { Schema } from '../../types/api';

/** The server refused the request. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: Schema<'ErrorBody'>;

  constructor(status: number, body: Schema<'ErrorBody'>) {
    super(`${body.code}: ${body.message}`);
    this.status = status;
    this.body = body;
  }
}

/** No response from the API arrived in time, so the outcome of a write is unknown. */
export class NetworkError extends Error {}

export function getErrorCode(error: unknown): Schema<'ErrorCode'> | undefined {
  return error instanceof ApiError ? error.body.code : undefined;
}

/** True when data that was fetched earlier must no longer be shown. */
export function isAccessWithdrawn(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Resolves an openapi-fetch call to its body, or rejects with an `ApiError`. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: Schema<'ErrorBody'>; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (response.ok) return data as Data;
  if (error?.code) throw new ApiError(response.status, error);
  throw new NetworkError(`Response with status ${response.status} has no error code`);
}
