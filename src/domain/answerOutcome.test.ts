import { buildMultiSelectQuestion } from '../../dev/testing/contentBuilders';
import { getAnswerOutcome } from './answerOutcome';

it.each([
  [['a', 'b'], 'correct'],
  [['a', 'c'], 'partlyCorrect'],
  [['a', 'b', 'c'], 'partlyCorrect'],
  [['c', 'd'], 'incorrect'],
])('describes the picks %j as %s', (pickedChoiceIds, expectedOutcome) => {
  const question = buildMultiSelectQuestion({ correctChoiceIds: ['a', 'b'] });

  expect(getAnswerOutcome(question, pickedChoiceIds)).toBe(expectedOutcome);
});
