const SAMPLE_SIZE = 301;

/**
 * The median of `valueAt(0…count - 1)`, from an even sample when there are many. NaN values are
 * left out, and the result is NaN when that leaves none.
 */
export function sampledMedian(count: number, valueAt: (index: number) => number): number {
  const values: number[] = [];
  const stride = Math.max(1, count / SAMPLE_SIZE);
  for (let at = 0; at < count; at += stride) {
    const value = valueAt(Math.floor(at));
    if (!Number.isNaN(value)) values.push(value);
  }
  return Float64Array.from(values).sort()[values.length >> 1] ?? NaN;
}
