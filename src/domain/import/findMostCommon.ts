/** Of equally common values, the first to reach that count wins. */
export function findMostCommon<Value>(
  values: readonly Value[],
): { value: Value; count: number } | undefined {
  const counts = new Map<Value, number>();
  let best: { value: Value; count: number } | undefined;
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    if (!best || count > best.count) best = { value, count };
  }
  return best;
}
