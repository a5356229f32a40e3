import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import {
  parseInlineText,
  parseRichText,
} from '../../src/domain/richText/parseRichText';
import { renderArticleBody } from '../../src/services/article/renderArticleBody';
import { typesetMath } from '../../src/services/math/typesetMath';

const CONTENT_DIRECTORY = join(__dirname, '../../content');
const TEX_DELIMITER = /\\[([]/g;
const UNPARSED_MARKUP = /[\\*_]/;

function listFiles(directory) {
  return readdirSync(join(CONTENT_DIRECTORY, directory)).map(name =>
    join(directory, name),
  );
}

function readContentFile(path) {
  return readFileSync(join(CONTENT_DIRECTORY, path), 'utf8');
}

function listBlockSpans(block) {
  switch (block.kind) {
    case 'displayMath':
      return [{ kind: 'math', tex: block.tex }];
    case 'list':
      return block.items.flatMap(item => item.blocks.flatMap(listBlockSpans));
    case 'table':
      return block.rows.flat(2);
    default:
      return block.spans;
  }
}

function listQuestionFileSpans(path) {
  const { passage, questions } = parse(readContentFile(path), {
    schema: 'failsafe',
  });
  const blockTexts = [
    passage?.text ?? '',
    ...questions.flatMap(question => [question.stem, question.rationale]),
  ];
  const inlineTexts = questions.flatMap(question => [
    ...Object.values(question.comparison ?? {}),
    ...question.choices.flatMap(choice => [
      choice.text,
      choice.explanation ?? '',
    ]),
  ]);
  return [
    ...blockTexts.flatMap(parseRichText).flatMap(listBlockSpans),
    ...inlineTexts.flatMap(parseInlineText),
  ];
}

describe.each(listFiles('questions'))('%s', subjectDirectory => {
  const spans = listFiles(subjectDirectory).flatMap(listQuestionFileSpans);

  it('typesets every expression', () => {
    expect(
      spans.filter(
        span => span.kind === 'math' && !typesetMath(span.tex, 'inline'),
      ),
    ).toEqual([]);
  });

  it('shows no unparsed markup', () => {
    expect(
      spans.filter(
        span => span.kind === 'text' && UNPARSED_MARKUP.test(span.text),
      ),
    ).toEqual([]);
  });
});

it.each(listFiles('tips'))('typesets every expression in %s', path => {
  const source = readContentFile(path);
  const expressionCount = [...source.matchAll(TEX_DELIMITER)].length;

  const html = renderArticleBody(source);

  expect([...html.matchAll(/class="math"/g)]).toHaveLength(expressionCount);
});
