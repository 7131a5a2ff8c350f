/** Returns the length of the prefix of `items` for which `isLeading` holds, by binary search. */
export function countLeading<Item extends object>(
  items: readonly Item[],
  isLeading: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item && isLeading(item)) low = middle + 1;
    else high = middle;
  }
  return low;
}
