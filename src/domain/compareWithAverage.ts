import { computePercentCorrect } from './accuracy';
import type { Tally } from './progressTypes';

/**
 * The percentage points by which a test exceeds the user's other answers, or null when there are none.
 * `overallTally` includes the test's own answers.
 */
export function compareWithAverage(
  testTally: Tally,
  overallTally: Tally,
): number | null {
  const otherTally = {
    answered: overallTally.answered - testTally.answered,
    correct: overallTally.correct - testTally.correct,
  };
  return otherTally.answered > 0
    ? computePercentCorrect(testTally) - computePercentCorrect(otherTally)
    : null;
}
