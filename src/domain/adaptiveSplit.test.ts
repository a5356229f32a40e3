import fc from 'fast-check';
import { PROPERTY_PARAMETERS } from '../../dev/testing/seededRandom';
import { splitQuestionCount } from './adaptiveSplit';

function splitByWeight(weights, count) {
  const pools = weights.map(weight => ({ weight, availableCount: 100 }));
  return splitQuestionCount(pools, count).map(
    allocation => allocation.allocatedCount,
  );
}

function sumField(records, fieldName) {
  return records.reduce((total, record) => total + record[fieldName], 0);
}

it('splits the count in proportion to weight', () => {
  expect(splitByWeight([0.9, 0.3], 20)).toEqual([15, 5]);
});

it('gives each subject one question before any gets a second', () => {
  expect(splitByWeight([1.1, 0.1, 0.1], 3)).toEqual([1, 1, 1]);
});

it('allocates to the highest weights first when the count is below the subject count', () => {
  expect(splitByWeight([0.2, 1.0, 0.6], 2)).toEqual([0, 1, 1]);
});

it('allocates as much of the count as the pools hold', () => {
  const poolArbitrary = fc.record({
    weight: fc.double({ min: 0.1, max: 1.1, noNaN: true }),
    availableCount: fc.nat(30),
  });
  const property = fc.property(
    fc.array(poolArbitrary),
    fc.nat(100),
    (pools, count) => {
      const allocations = splitQuestionCount(pools, count);

      expect(sumField(allocations, 'allocatedCount')).toBe(
        Math.min(count, sumField(pools, 'availableCount')),
      );
      expect(
        allocations.filter(
          ({ allocatedCount, availableCount }) =>
            allocatedCount > availableCount,
        ),
      ).toEqual([]);
    },
  );

  fc.assert(property, PROPERTY_PARAMETERS);
});
