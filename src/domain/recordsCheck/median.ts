/** Returns the lower of the two middle values for an even count, and undefined for no values. */
export function findMedian(values: readonly number[]): number | undefined {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) / 2)];
}
