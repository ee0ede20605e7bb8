import { createHash } from 'node:crypto';

/** Returns an integer from 0 to `bound - 1` that depends only on `seed`, so that the demo school is repeatable. */
export function getSeededInteger(seed: string, bound: number): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() % bound;
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('Expected a non-empty array');
  return item;
}

export function pickSeededItem<Item>(seed: string, items: readonly Item[]): Item {
  return getItem(items, getSeededInteger(seed, items.length));
}
