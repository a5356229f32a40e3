import { buildQuestion } from '../../../dev/testing/contentBuilders';
import { parseInlineText } from './parseRichText';
import { getQuestionPreview, getSpokenText, getWrittenText } from './plainText';

it('speaks a blank as a word', () => {
  expect(getSpokenText(parseInlineText('It was _____.'))).toBe('It was blank.');
});

it('previews the paragraphs and display math of a stem on one line', () => {
  const question = buildQuestion({ stem: 'Solve **this**.\n\n\\[x^2 = 4\\]' });

  expect(getWrittenText(getQuestionPreview(question))).toBe(
    'Solve this. x² = 4',
  );
});

it('previews the quantities of a comparison', () => {
  const question = buildQuestion({
    stem: 'Compare.',
    comparison: { quantityA: '\\(\\pi\\)', quantityB: '3' },
  });

  expect(getWrittenText(getQuestionPreview(question))).toBe('Compare. π vs. 3');
});
