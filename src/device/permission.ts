/** `undetermined` can still be requested; `denied` changes only in Settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system dialog unless the user has already decided. */
  request(): Promise<'granted' | 'denied'>;
}
