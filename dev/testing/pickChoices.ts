import { toggleChoice } from '../../src/domain/choiceSelection';
import type { Question } from '../../src/domain/contentTypes';

/** Returns a complete selection that is graded as `correct`. */
export function pickChoices(question: Question, correct: boolean): string[] {
  const { choices, correctChoiceIds } = question;
  const incorrectChoice = choices.find(
    choice => !correctChoiceIds.includes(choice.id),
  );
  if (correct) {
    return correctChoiceIds;
  }
  return incorrectChoice
    ? toggleChoice(question, correctChoiceIds, incorrectChoice.id)
    : correctChoiceIds.slice(1);
}
