import { buildStats } from '../../dev/testing/progressBuilders';
import { listDailyAccuracy } from './dailyAccuracy';

const stats = buildStats({
  dailyScores: new Map([
    ['2026-03-10', { answered: 3, correct: 2 }],
    ['2026-03-03', { answered: 1, correct: 0 }],
    ['2026-03-04', { answered: 2, correct: 2 }],
  ]),
});

it('lists the rounded percentages of the last dayCount days, ascending', () => {
  expect(listDailyAccuracy(stats, '2026-03-10', 7)).toEqual([
    { localDate: '2026-03-04', percent: 100 },
    { localDate: '2026-03-10', percent: 67 },
  ]);
});

it('lists all days for a null dayCount', () => {
  expect(listDailyAccuracy(stats, '2027-01-01', null)).toHaveLength(3);
});

it('keeps a day that travel has put after today', () => {
  expect(listDailyAccuracy(stats, '2026-03-09', 1)).toMatchObject([
    { localDate: '2026-03-10' },
  ]);
});
