import { parseInlineText, parseRichText } from './parseRichText';
import { getWrittenText } from './plainText';

it.each([
  'A pen costs $3 and a pad costs $5.',
  '> 5',
  '- 3',
  '2*3*4',
  'a<b and c>d',
  '<script>alert(1)</script>',
  'R&D &amp; sales',
  '[text](https://example.com)',
  '~5 and ~7',
  '`code`',
])('shows the inline text %s as typed', source => {
  expect(getWrittenText(parseInlineText(source))).toBe(source);
});

it('combines nested emphasis', () => {
  expect(parseInlineText('***both***')).toEqual([
    { kind: 'text', text: 'both', isBold: true, isItalic: true },
  ]);
});

it('applies no Markdown inside TeX', () => {
  const spans = parseInlineText('\\(a_1 * b\\)\\(c_2 * d\\)');

  expect(spans).toEqual([
    { kind: 'math', tex: 'a_1 * b' },
    { kind: 'math', tex: 'c_2 * d' },
  ]);
});

it('reads two blanks as blanks, not as emphasis', () => {
  const spans = parseInlineText('_____ and _____');

  expect(spans.map(span => span.kind)).toEqual(['blank', 'text', 'blank']);
});

it('joins a blank to its numeral with a no-break space', () => {
  expect(parseInlineText('(ii) _____')).toMatchObject([
    { text: '(ii)\u00a0' },
    { kind: 'blank' },
  ]);
});

it('joins the lines of a paragraph with a space', () => {
  expect(parseRichText('one\ntwo')).toMatchObject([
    { spans: [{ text: 'one two' }] },
  ]);
});

it('separates display math from the adjacent lines', () => {
  const blocks = parseRichText('Given\n\\[x = 1\\]\nfind it.');

  expect(blocks.map(block => block.kind)).toEqual([
    'paragraph',
    'displayMath',
    'paragraph',
  ]);
});

it('numbers an ordered list from its first number', () => {
  expect(parseRichText('3. one\n4. two')).toMatchObject([
    { items: [{ marker: '3.' }, { marker: '4.' }] },
  ]);
});

it('puts the header first among the rows of a table', () => {
  const [table] = parseRichText(
    '| Year | Sales |\n| --- | --- |\n| 2020 | 5 |',
  );

  expect(table.rows.map(row => row.map(getWrittenText))).toEqual([
    ['Year', 'Sales'],
    ['2020', '5'],
  ]);
});

it('shows a block quote in a question as typed', () => {
  expect(parseRichText('> 5')).toMatchObject([{ spans: [{ text: '> 5' }] }]);
});
