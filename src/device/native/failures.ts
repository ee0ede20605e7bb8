/** For a call whose failure gives the user nothing to act on, such as setting the badge. */
export function logFailure(error: unknown): void {
  console.warn('A native call failed', error);
}

/** The `code` with which a native module rejected, which on iOS is not always an `Error`. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
