import type { Question } from './contentTypes';

/** An answer is correct when the picked and the correct choices are equal sets. */
export function gradeAnswer(
  question: Question,
  pickedChoiceIds: readonly string[],
): boolean {
  const pickedIds = new Set(pickedChoiceIds);
  return (
    pickedIds.size === question.correctChoiceIds.length &&
    question.correctChoiceIds.every(choiceId => pickedIds.has(choiceId))
  );
}
