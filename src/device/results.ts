/** The user or a device policy refused a permission. Offer `links.openSettings`. */
export interface Denied {
  status: 'denied';
}

/** The user dismissed a system dialog, or the caller aborted. Show no error. */
export interface Cancelled {
  status: 'cancelled';
}

export interface Failed {
  status: 'failed';
  error: unknown;
}

export const DENIED: Denied = { status: 'denied' };
export const CANCELLED: Cancelled = { status: 'cancelled' };

export function createFailure(error: unknown): Failed {
  return { status: 'failed', error };
}
