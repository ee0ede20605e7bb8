export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
/** The header must be within this many rows of the top of a sheet. */
export const MAX_HEADER_ROW_NUMBER = 30;
/** Rows times columns of one sheet, because the .xlsx reader pads every row to the widest. */
export const MAX_CELL_COUNT = 5_000_000;
export const MAX_CLASSES_PER_USER = 50;

/** Rows processed between two turns of the event loop, and written by one statement. */
export const BATCH_SIZE = 1000;

export const PREVIEW_RETENTION_DAYS = 1;
/** As long as an activation code is valid. */
export const APPLIED_RETENTION_DAYS = 14;
/** An import that reports no progress for this long was interrupted, and can be applied again. */
export const PROGRESS_TIMEOUT_MS = 60_000;
