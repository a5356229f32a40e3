import type { Score } from './progressTypes';

export const EMPTY_SCORE: Score = { answered: 0, correct: 0 };

export function incrementScore(score: Score, correct: boolean): Score {
  return {
    answered: score.answered + 1,
    correct: score.correct + (correct ? 1 : 0),
  };
}

/** Returns the rounded percentage, or 0 for a score without answers. */
export function computePercentCorrect({ answered, correct }: Score): number {
  return answered === 0 ? 0 : Math.round((100 * correct) / answered);
}
