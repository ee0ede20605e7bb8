import { setImmediate } from 'node:timers/promises';
import { BATCH_SIZE } from './limits.ts';

/** Yields slices of `items`, and lets the event loop serve other requests between them. */
export async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await setImmediate();
  }
}

export async function* iterateChunks(content: Buffer, chunkBytes: number): AsyncGenerator<Buffer> {
  for (let start = 0; start < content.length; start += chunkBytes) {
    yield content.subarray(start, start + chunkBytes);
    await setImmediate();
  }
}
