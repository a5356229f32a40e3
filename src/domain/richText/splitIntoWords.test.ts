import { parseInlineText } from './parseRichText';
import { getWrittenText } from './plainText';
import { splitIntoWords } from './splitIntoWords';

it('keeps punctuation in the same word as the adjacent math', () => {
  const words = splitIntoWords(parseInlineText('If (\\(x + 1\\)), then'));

  expect(words.map(getWrittenText)).toEqual(['If', '(x + 1),', 'then']);
});

it('keeps emphasis on each word', () => {
  const words = splitIntoWords(parseInlineText('**two words**'));

  expect(words).toMatchObject([[{ isBold: true }], [{ isBold: true }]]);
});
