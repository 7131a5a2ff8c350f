import { createHash } from 'node:crypto';

export interface Random {
  /** From 0 up to, but not including, `limit`. */
  nextInteger(limit: number): number;
  nextBoolean(probability: number): boolean;
  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item;
  nextUuid(): string;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let counter = 0;
  const nextDigest = () => createHash('sha256').update(`${seed}:${counter++}`).digest();
  const nextFraction = () => nextDigest().readUInt32BE() / 2 ** 32;
  const nextInteger = (limit: number) => Math.floor(nextFraction() * limit);
  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem(items) {
      const item = items[nextInteger(items.length)];
      if (item === undefined) throw new Error('items is empty');
      return item;
    },
    nextUuid: () =>
      nextDigest()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5'),
  };
}
