import { toggleChoice } from './choiceSelection';
import { toggleItem } from './collections';
import type { Question } from './contentTypes';

/** An answer before Submit. No choice is both picked and struck out. */
interface AnswerDraft {
  pickedChoiceIds: string[];
  struckOutChoiceIds: string[];
}

export const EMPTY_DRAFT: AnswerDraft = {
  pickedChoiceIds: [],
  struckOutChoiceIds: [],
};

function removeId(choiceIds: string[], removedId: string): string[] {
  return choiceIds.filter(choiceId => choiceId !== removedId);
}

export function pickChoice(
  draft: AnswerDraft,
  question: Question,
  choiceId: string,
): AnswerDraft {
  return {
    pickedChoiceIds: toggleChoice(question, draft.pickedChoiceIds, choiceId),
    struckOutChoiceIds: removeId(draft.struckOutChoiceIds, choiceId),
  };
}

export function toggleStrikeOut(
  { pickedChoiceIds, struckOutChoiceIds }: AnswerDraft,
  choiceId: string,
): AnswerDraft {
  return {
    pickedChoiceIds: removeId(pickedChoiceIds, choiceId),
    struckOutChoiceIds: toggleItem(struckOutChoiceIds, choiceId),
  };
}
