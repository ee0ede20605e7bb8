import pLimit from 'p-limit';

/** A process holds one parsed roster in memory at a time; further previews and imports wait. */
export const runExclusively = pLimit(1);
