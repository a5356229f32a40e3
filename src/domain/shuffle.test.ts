import fc from 'fast-check';
import {
  createSeededRandomSource,
  PROPERTY_PARAMETERS,
} from '../../dev/testing/seededRandom';
import { drawInteger, shuffleValues } from './shuffle';

function createFixedSource(...values) {
  return () => values.shift();
}

it('draws again when a value would cause modulo bias', () => {
  const randomSource = createFixedSource(2 ** 32 - 1, 7);

  expect(drawInteger(3, randomSource)).toBe(1);
});

it('maps each sequence of draws to a different permutation', () => {
  const drawSequences = [0, 1, 2].flatMap(first =>
    [0, 1].map(second => [first, second]),
  );

  const permutations = drawSequences.map(draws =>
    shuffleValues(['a', 'b', 'c'], createFixedSource(...draws)).join(''),
  );

  expect(permutations.sort()).toEqual([
    'abc',
    'acb',
    'bac',
    'bca',
    'cab',
    'cba',
  ]);
});

it('returns a permutation without changing its input', () => {
  const property = fc.property(fc.array(fc.nat()), fc.nat(), (values, seed) => {
    const shuffled = shuffleValues(
      Object.freeze([...values]),
      createSeededRandomSource(seed),
    );

    expect(shuffled.sort()).toEqual([...values].sort());
  });

  fc.assert(property, PROPERTY_PARAMETERS);
});
