import { Unzip, UnzipInflate, type UnzipFile } from 'fflate';
import { ApiError } from '../../http/errors.ts';
import { iterateChunks } from './batches.ts';
import { createTooManyRowsError } from './errors.ts';
import { MAX_CELL_COUNT, MAX_HEADER_ROW_NUMBER, MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from './limits.ts';

/** DEFLATE expands by at most about 1,000, so one chunk unpacks to 4 MB or less. */
const CHUNK_BYTES = 4 * 1024;
/** The address of a cell that has content, such as `<c r="B7" t="s">` but not `<c r="B7" s="1"/>`. */
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s(?:[^<>]*\s)?r="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
/** Long enough to hold a tag that a chunk boundary splits. */
const OVERLAP_LENGTH = 200;

function createTooLargeError(message: string): ApiError {
  return new ApiError('ROSTER_UNPACKED_TOO_LARGE', message, { limit: MAX_UNPACKED_BYTES });
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((columnNumber, letter) => columnNumber * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Returns a function that takes one XML file in chunks, and throws once its cells extend too far. */
function createExtentChecker(): (chunk: Uint8Array) => void {
  let overlap = '';
  let columnCount = 0;
  return chunk => {
    const xml = overlap + Buffer.from(chunk).toString('latin1');
    overlap = xml.slice(-OVERLAP_LENGTH);
    for (const [, letters = '', digits] of xml.matchAll(FILLED_CELL_PATTERN)) {
      const rowNumber = Number(digits);
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
      if (rowNumber > MAX_ROW_COUNT + MAX_HEADER_ROW_NUMBER) throw createTooManyRowsError();
      if (rowNumber * columnCount > MAX_CELL_COUNT) {
        throw createTooLargeError(`A sheet spans more than ${MAX_CELL_COUNT} cells`);
      }
    }
  };
}

/** Unpacks the workbook without keeping it, to refuse an oversized one before the reader loads it whole. */
export async function assertWorkbookWithinLimits(content: Buffer): Promise<void> {
  let declaredBytes = 0;
  let unpackedBytes = 0;

  function assertSizeWithinLimit(): void {
    if (Math.max(declaredBytes, unpackedBytes) > MAX_UNPACKED_BYTES) {
      throw createTooLargeError(`The workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes`);
    }
  }

  function measureFile(file: UnzipFile): void {
    declaredBytes += file.originalSize ?? 0;
    assertSizeWithinLimit();
    const checkExtent = createExtentChecker();
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      assertSizeWithinLimit();
      checkExtent(chunk);
    };
    file.start();
  }

  const unzip = new Unzip(measureFile);
  unzip.register(UnzipInflate);
  for await (const chunk of iterateChunks(content, CHUNK_BYTES)) unzip.push(chunk);
  unzip.push(new Uint8Array(), true);
}
