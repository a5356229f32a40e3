import fc from 'fast-check';
import { PROPERTY_PARAMETERS } from '../../dev/testing/seededRandom';
import { createMapView, splitIntoBatches, takeSmallest } from './collections';

it('takes the same values as a stable sort', () => {
  const compareLastDigit = (left, right) => (left % 10) - (right % 10);
  const property = fc.property(
    fc.array(fc.nat(), { maxLength: 50 }),
    fc.nat(20),
    (values, count) => {
      const expectedValues = [...values].sort(compareLastDigit).slice(0, count);

      expect(takeSmallest(values, count, compareLastDigit)).toEqual(
        expectedValues,
      );
    },
  );

  fc.assert(property, PROPERTY_PARAMETERS);
});

it('puts the remainder in the last batch', () => {
  expect(splitIntoBatches([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
});

it('shows later changes of a map through its view', () => {
  const map = new Map();
  const view = createMapView(map);

  map.set('key', 1);

  expect(view.size).toBe(1);
  expect(new Map(view)).toEqual(map);
});
