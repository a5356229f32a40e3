import { computePercentCorrect } from './accuracy';
import type { Score } from './progressTypes';

/**
 * The percentage points by which a test exceeds the user's other answers, or null when there are none.
 * `overallScore` includes the test's own answers.
 */
export function compareWithAverage(
  testScore: Score,
  overallScore: Score,
): number | null {
  const otherScore = {
    answered: overallScore.answered - testScore.answered,
    correct: overallScore.correct - testScore.correct,
  };
  return otherScore.answered > 0
    ? computePercentCorrect(testScore) - computePercentCorrect(otherScore)
    : null;
}
