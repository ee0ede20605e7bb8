import { pipeline } from 'node:stream/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { ApiError } from '../../http/errors.ts';
import type { Sheet } from '../../utils/xlsx.ts';
import { iterateChunks } from './batches.ts';
import { createHeaderMissingError, createTooManyRowsError } from './errors.ts';
import { findHeader } from './headers.ts';
import { MAX_HEADER_ROW_NUMBER, MAX_ROW_COUNT } from './limits.ts';
import type { Encoding } from './schemas.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 32 * 1024;
const MAX_RECORD_BYTES = 16 * 1024;
/** Excel's last row. A sheet saved as CSV can have empty rows down to it. */
const MAX_RECORD_COUNT = 1_048_576;
const BLANK_ROW: string[] = [];

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_RECORD_BYTES,
};

function decodeText(content: Buffer, encoding: Encoding): string {
  const text = legacyHookDecode(content, encoding);
  // U+FFFD replaces an invalid byte sequence; NUL comes from UTF-16 that has no byte order mark.
  if (/[\uFFFD\0]/.test(text)) {
    throw new ApiError('ROSTER_ENCODING_INVALID', `The file is not valid ${encoding}; choose its encoding`);
  }
  return text;
}

/** The delimiter is the one that makes a header of one of the first rows. */
function findDelimiter(text: string): string {
  const start = text.slice(0, MAX_RECORD_BYTES / 4);
  const delimiter = DELIMITERS.find(candidate =>
    findHeader(
      parseSync(start, {
        ...PARSER_OPTIONS,
        delimiter: candidate,
        to: MAX_HEADER_ROW_NUMBER,
        skip_records_with_error: true,
      }),
    ),
  );
  if (!delimiter) throw createHeaderMissingError();
  return delimiter;
}

export async function readCsv(content: Buffer, encoding: Encoding): Promise<Sheet> {
  const text = decodeText(content, encoding);
  const parser = parse({ ...PARSER_OPTIONS, delimiter: findDelimiter(text) });
  const rows: string[][] = [];
  let filledRowCount = 0;

  parser.on('data', (cells: string[]) => {
    const isBlank = cells.every(cell => cell === '');
    rows.push(isBlank ? BLANK_ROW : cells);
    if (!isBlank) filledRowCount += 1;
    if (filledRowCount > MAX_ROW_COUNT + MAX_HEADER_ROW_NUMBER || rows.length > MAX_RECORD_COUNT) {
      parser.destroy(createTooManyRowsError());
    }
  });
  await pipeline(iterateChunks(Buffer.from(text), CHUNK_BYTES), parser);
  return { name: '', rows };
}
