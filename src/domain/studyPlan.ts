import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { MAX_DAILY_GOAL, MAX_DATE, MIN_DATE } from './limits';
import { subtractDays, toLocalDate } from './localDate';
import { isValidCount } from './parseCount';
import type { Preferences, ProgressStats } from './progressTypes';

/** Counts the consecutive days with an answer that end today or yesterday. */
export function computeStreak(
  { dailyScores }: ProgressStats,
  today: string,
): number {
  let localDate = dailyScores.has(today) ? today : subtractDays(today, 1);
  let dayCount = 0;
  while (dailyScores.has(localDate)) {
    dayCount += 1;
    localDate = subtractDays(localDate, 1);
  }
  return dayCount;
}

/** Negative when `examDate` is before `today`. */
export function countDaysUntil(examDate: string, today: string): number {
  return differenceInCalendarDays(parseISO(examDate), parseISO(today));
}

function isValidExamDate(examDate: string): boolean {
  const date = parseISO(examDate);
  return (
    isValid(date) &&
    toLocalDate(date) === examDate &&
    examDate >= MIN_DATE &&
    examDate <= MAX_DATE
  );
}

/** Throws a RangeError for values that the API would refuse. */
export function validatePreferences({
  examDate,
  dailyGoal,
}: Preferences): void {
  if (examDate !== null && !isValidExamDate(examDate)) {
    throw new RangeError(
      `examDate must be a date from ${MIN_DATE} to ${MAX_DATE}, got ${examDate}`,
    );
  }
  if (dailyGoal !== null && !isValidCount(dailyGoal, MAX_DAILY_GOAL)) {
    throw new RangeError(
      `dailyGoal must be an integer from 1 to ${MAX_DAILY_GOAL}, got ${dailyGoal}`,
    );
  }
}
