import type { RandomSource } from '../domain/shuffle';

/** On a phone, react-native-get-random-values defines this global. */
declare const crypto: { getRandomValues(array: Uint32Array): void };

/** Values are fetched in blocks, because each `getRandomValues` is a native call. */
const BLOCK_LENGTH = 1024;

export function createRandomSource(): RandomSource {
  const block = new Uint32Array(BLOCK_LENGTH);
  let index = BLOCK_LENGTH;
  return () => {
    if (index === BLOCK_LENGTH) {
      crypto.getRandomValues(block);
      index = 0;
    }
    return block[index++] as number;
  };
}
