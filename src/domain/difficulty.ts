export const DIFFICULTY_BANDS = ['easy', 'medium', 'hard'] as const;

export type DifficultyBand = (typeof DIFFICULTY_BANDS)[number];

const MEDIUM_DIFFICULTY = 3;

export function getDifficultyBand(difficulty: number): DifficultyBand {
  if (difficulty === MEDIUM_DIFFICULTY) {
    return 'medium';
  }
  return difficulty < MEDIUM_DIFFICULTY ? 'easy' : 'hard';
}
