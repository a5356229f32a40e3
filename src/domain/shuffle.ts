/** Returns a uniformly distributed unsigned 32-bit integer on each call. */
export type RandomSource = () => number;

const UINT32_RANGE = 2 ** 32;

/** Returns an integer in [0, bound). Rejection sampling avoids modulo bias. */
export function drawInteger(bound: number, randomSource: RandomSource): number {
  const unbiasedRange = UINT32_RANGE - (UINT32_RANGE % bound);
  let value = randomSource();
  while (value >= unbiasedRange) {
    value = randomSource();
  }
  return value % bound;
}

/** Returns a Fisher–Yates shuffle of `values`. */
export function shuffleValues<T>(
  values: readonly T[],
  randomSource: RandomSource,
): T[] {
  const shuffled = values.slice();
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = drawInteger(index + 1, randomSource);
    const value = shuffled[index] as T;
    shuffled[index] = shuffled[swapIndex] as T;
    shuffled[swapIndex] = value;
  }
  return shuffled;
}
