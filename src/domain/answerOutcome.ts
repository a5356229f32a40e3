import type { Question } from './contentTypes';
import { gradeAnswer } from './grading';

/** A partly correct answer is described as such, but scores as incorrect. */
type AnswerOutcome = 'correct' | 'partlyCorrect' | 'incorrect';

export function getAnswerOutcome(
  question: Question,
  pickedChoiceIds: string[],
): AnswerOutcome {
  if (gradeAnswer(question, pickedChoiceIds)) {
    return 'correct';
  }
  const hasCorrectPick = pickedChoiceIds.some(choiceId =>
    question.correctChoiceIds.includes(choiceId),
  );
  return hasCorrectPick ? 'partlyCorrect' : 'incorrect';
}
