export const INITIAL_MASTERY = 0.5;

export function computeNextMastery(mastery: number, correct: boolean): number {
  return 0.8 * mastery + 0.2 * (correct ? 1 : 0);
}

export function computeSubjectWeight(mastery: number): number {
  return 1 - mastery + 0.1;
}

export function computeTargetDifficulty(mastery: number): number {
  return Math.round(1 + 4 * mastery);
}
