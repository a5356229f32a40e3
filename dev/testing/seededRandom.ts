import type { RandomSource } from '../../src/domain/shuffle';

const UINT32_RANGE = 2 ** 32;
const DEFAULT_RUN_COUNT = 300;

/** The parameters of every `fc.assert`. A failure prints the seed and path that replay it. */
export const PROPERTY_PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? DEFAULT_RUN_COUNT),
};

/** Returns the high 32 bits of a 64-bit linear congruential generator. */
export function createSeededRandomSource(seed = 1): RandomSource {
  let state = BigInt(seed);
  return () => {
    state = BigInt.asUintN(
      64,
      state * 6364136223846793005n + 1442695040888963407n,
    );
    return Number(state / BigInt(UINT32_RANGE));
  };
}

/** Makes shuffles, UUIDs and jitter repeatable until `jest.restoreAllMocks()`. */
export function seedGlobalRandomness(seed: number): void {
  const randomSource = createSeededRandomSource(seed);
  const drawHex = () => randomSource().toString(16).padStart(8, '0');
  jest
    .spyOn(Math, 'random')
    .mockImplementation(() => randomSource() / UINT32_RANGE);
  jest
    .spyOn(crypto, 'randomUUID')
    .mockImplementation(() => `${drawHex()}-0000-4000-8000-0000${drawHex()}`);
  jest.spyOn(crypto, 'getRandomValues').mockImplementation(array => {
    const values = array as Uint32Array;
    values.set(values.map(randomSource));
    return array;
  });
}
