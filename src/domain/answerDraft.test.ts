import { buildQuestion } from '../../dev/testing/contentBuilders';
import { EMPTY_DRAFT, pickChoice, toggleStrikeOut } from './answerDraft';

const question = buildQuestion();

it('unpicks a choice that is struck out', () => {
  const draft = pickChoice(EMPTY_DRAFT, question, 'a');

  expect(toggleStrikeOut(draft, 'a')).toEqual({
    pickedChoiceIds: [],
    struckOutChoiceIds: ['a'],
  });
});

it('keeps the pick when another choice is struck out', () => {
  const draft = pickChoice(EMPTY_DRAFT, question, 'a');

  expect(toggleStrikeOut(draft, 'b').pickedChoiceIds).toEqual(['a']);
});

it('restores a choice that is struck out twice', () => {
  const draft = toggleStrikeOut(EMPTY_DRAFT, 'a');

  expect(toggleStrikeOut(draft, 'a')).toEqual(EMPTY_DRAFT);
});

it('restores a struck-out choice that is picked', () => {
  const draft = toggleStrikeOut(EMPTY_DRAFT, 'a');

  expect(pickChoice(draft, question, 'a')).toEqual({
    pickedChoiceIds: ['a'],
    struckOutChoiceIds: [],
  });
});
