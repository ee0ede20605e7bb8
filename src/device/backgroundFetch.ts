import type { Denied, Failed } from './results';

export type BackgroundTask = () => Promise<void>;

/**
 * The system runs the task at most every 15 minutes. After Android has terminated the app, it runs
 * the headless task that `index.js` registers instead.
 */
export interface BackgroundFetch {
  /** Replaces the previous task. */
  start(task: BackgroundTask): Promise<{ status: 'started' } | Denied | Failed>;
  /** Never rejects. */
  stop(): Promise<void>;
}
