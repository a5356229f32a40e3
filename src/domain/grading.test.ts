import { buildQuestion } from '../../dev/testing/contentBuilders';
import { gradeAnswer } from './grading';

it.each([
  ['the one correct choice', ['a'], ['a'], true],
  ['an incorrect choice', ['a'], ['b'], false],
  ['all correct choices in another order', ['a', 'b'], ['b', 'a'], true],
  ['some of the correct choices', ['a', 'b'], ['a'], false],
  ['the correct choices and one more', ['a', 'b'], ['a', 'b', 'c'], false],
  ['one correct choice twice', ['a', 'b'], ['a', 'a'], false],
])('grades %s', (_, correctChoiceIds, pickedChoiceIds, expectedCorrect) => {
  expect(
    gradeAnswer(buildQuestion({ correctChoiceIds }), pickedChoiceIds),
  ).toBe(expectedCorrect);
});
