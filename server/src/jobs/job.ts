import type { SchoolContext } from '../context.ts';

/** Runs for every school each minute. It must be idempotent and catch up after downtime. */
export type Job = (context: SchoolContext) => Promise<void>;
