import {
  buildMultiBlankQuestion,
  buildMultiSelectQuestion,
  buildQuestion,
} from '../../dev/testing/contentBuilders';
import { isSelectionComplete, toggleChoice } from './choiceSelection';

const QUESTIONS = {
  singleChoice: buildQuestion(),
  selectTwo: buildMultiSelectQuestion(),
  selectAll: buildMultiSelectQuestion({ requiredChoiceCount: null }),
  twoBlanks: buildMultiBlankQuestion(),
};

describe('toggleChoice', () => {
  it('replaces the pick of a singleChoice question', () => {
    expect(toggleChoice(QUESTIONS.singleChoice, ['a'], 'b')).toEqual(['b']);
  });

  it('replaces only the pick of the same blank', () => {
    expect(toggleChoice(QUESTIONS.twoBlanks, ['a', 'c'], 'b')).toEqual([
      'c',
      'b',
    ]);
  });

  it('unpicks a picked multiSelect choice', () => {
    expect(toggleChoice(QUESTIONS.selectAll, ['a', 'b'], 'a')).toEqual(['b']);
  });

  it('drops the oldest pick past requiredChoiceCount', () => {
    expect(toggleChoice(QUESTIONS.selectTwo, ['c', 'a'], 'b')).toEqual([
      'a',
      'b',
    ]);
  });

  it('allows every choice without a requiredChoiceCount', () => {
    expect(
      toggleChoice(QUESTIONS.selectAll, ['a', 'b', 'c'], 'd'),
    ).toHaveLength(4);
  });
});

describe('isSelectionComplete', () => {
  it.each([
    ['singleChoice', [], false],
    ['singleChoice', ['b'], true],
    ['singleChoice', ['a', 'b'], false],
    ['singleChoice', ['unknown'], false],
    ['selectTwo', ['a'], false],
    ['selectTwo', ['a', 'a'], false],
    ['selectTwo', ['a', 'd'], true],
    ['selectAll', [], false],
    ['selectAll', ['d'], true],
    ['twoBlanks', ['a'], false],
    ['twoBlanks', ['a', 'b'], false],
    ['twoBlanks', ['a', 'd'], true],
  ])(
    'for %s with picks %j is %s',
    (questionName, pickedChoiceIds, expectedResult) => {
      expect(
        isSelectionComplete(QUESTIONS[questionName], pickedChoiceIds),
      ).toBe(expectedResult);
    },
  );
});
