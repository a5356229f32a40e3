import { buildStats } from '../../dev/testing/progressBuilders';
import {
  computeStreak,
  countDaysUntil,
  validatePreferences,
} from './studyPlan';

const TODAY = '2026-03-01';

it.each([
  ['ends today', ['2026-02-27', '2026-02-28', TODAY], 3],
  ['ends yesterday', ['2026-02-27', '2026-02-28'], 2],
  ['has a gap', ['2026-02-27', TODAY], 1],
  ['ended two days ago', ['2026-02-27'], 0],
])('counts a streak that %s', (_, localDates, expectedStreak) => {
  const dailyScores = new Map(
    localDates.map(localDate => [localDate, { answered: 1, correct: 0 }]),
  );

  expect(computeStreak(buildStats({ dailyScores }), TODAY)).toBe(
    expectedStreak,
  );
});

it.each([
  ['2026-04-01', 31],
  [TODAY, 0],
  ['2026-02-28', -1],
])('counts the days until %s as %d', (examDate, expectedDayCount) => {
  expect(countDaysUntil(examDate, TODAY)).toBe(expectedDayCount);
});

it.each([
  ['dailyGoal', 0],
  ['dailyGoal', 201],
  ['examDate', '2026-02-30'],
  ['examDate', '2200-06-01'],
  ['examDate', '2026-03-01T00:00:00Z'],
])('refuses %s %s', (fieldName, value) => {
  expect(() =>
    validatePreferences({
      examDate: null,
      dailyGoal: null,
      [fieldName]: value,
    }),
  ).toThrow(fieldName);
});
