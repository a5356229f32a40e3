import { computeAccuracyAxis } from './accuracyAxis';

it.each([
  [[], [60, 100]],
  [[80], [60, 100]],
  [
    [100, 100, 100],
    [60, 100],
  ],
  [
    [60, 90],
    [40, 100],
  ],
  [
    [0, 50],
    [0, 100],
  ],
])('gives the percents %j the axis %j', (percents, expectedAxis) => {
  expect(computeAccuracyAxis(percents)).toEqual(expectedAxis);
});
