import { compareWithAverage } from './compareWithAverage';

it('leaves the test out of the average that it is compared with', () => {
  expect(
    compareWithAverage(
      { answered: 10, correct: 8 },
      { answered: 20, correct: 13 },
    ),
  ).toBe(30);
});

it('has no comparison for the only test', () => {
  const score = { answered: 10, correct: 8 };

  expect(compareWithAverage(score, score)).toBeNull();
});
