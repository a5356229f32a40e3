import type { Choice, Question } from './contentTypes';

function getBlankIndex(question: Question, choiceId: string): number | null {
  return (
    question.choices.find(choice => choice.id === choiceId)?.blankIndex ?? null
  );
}

function countBlanks(choices: Choice[]): number {
  return new Set(choices.map(choice => choice.blankIndex)).size;
}

/** Returns the selection after a tap on `choiceId`, oldest pick first. */
export function toggleChoice(
  question: Question,
  pickedChoiceIds: readonly string[],
  choiceId: string,
): string[] {
  switch (question.format) {
    case 'singleChoice':
      return [choiceId];
    case 'multiBlank': {
      const blankIndex = getBlankIndex(question, choiceId);
      const otherBlankIds = pickedChoiceIds.filter(
        id => getBlankIndex(question, id) !== blankIndex,
      );
      return [...otherBlankIds, choiceId];
    }
    case 'multiSelect': {
      if (pickedChoiceIds.includes(choiceId)) {
        return pickedChoiceIds.filter(id => id !== choiceId);
      }
      const maxCount = question.requiredChoiceCount ?? question.choices.length;
      return [...pickedChoiceIds, choiceId].slice(-maxCount);
    }
  }
}

/** Whether `pickedChoiceIds` are distinct choices of `question`, as many as its format requires. */
export function isSelectionComplete(
  question: Question,
  pickedChoiceIds: readonly string[],
): boolean {
  const pickedChoices = question.choices.filter(choice =>
    pickedChoiceIds.includes(choice.id),
  );
  const pickedCount = pickedChoices.length;
  if (pickedCount === 0 || pickedCount !== pickedChoiceIds.length) {
    return false;
  }
  switch (question.format) {
    case 'singleChoice':
      return pickedCount === 1;
    case 'multiBlank':
      return (
        pickedCount === countBlanks(question.choices) &&
        pickedCount === countBlanks(pickedChoices)
      );
    case 'multiSelect':
      return (
        question.requiredChoiceCount === null ||
        pickedCount === question.requiredChoiceCount
      );
  }
}
