import type { Tally } from './progressTypes';

export const EMPTY_TALLY: Tally = { answered: 0, correct: 0 };

export function incrementTally(tally: Tally, correct: boolean): Tally {
  return {
    answered: tally.answered + 1,
    correct: tally.correct + (correct ? 1 : 0),
  };
}

/** Returns the rounded percentage, or 0 for a tally without answers. */
export function computePercentCorrect({ answered, correct }: Tally): number {
  return answered === 0 ? 0 : Math.round((100 * correct) / answered);
}
