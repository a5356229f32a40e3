import { computePercentCorrect } from './accuracy';
import { compareStrings } from './collections';
import { subtractDays } from './localDate';
import type { ProgressStats } from './progressTypes';

export interface DailyAccuracy {
  localDate: string;
  percent: number;
}

/**
 * Returns the days that have answers, ascending, from the last `dayCount` days (all when null).
 * Days after `today` are included, because travel to the west can move `today` back.
 */
export function listDailyAccuracy(
  stats: ProgressStats,
  today: string,
  dayCount: number | null,
): DailyAccuracy[] {
  const firstDate = dayCount === null ? '' : subtractDays(today, dayCount - 1);
  return [...stats.dailyScores]
    .filter(([localDate]) => localDate >= firstDate)
    .map(([localDate, score]) => ({
      localDate,
      percent: computePercentCorrect(score),
    }))
    .sort((left, right) => compareStrings(left.localDate, right.localDate));
}
