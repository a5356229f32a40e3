import {
  buildCatalog,
  buildChoice,
  buildPassage,
  buildQuestion,
  buildTip,
} from '../../dev/testing/contentBuilders';
import { buildSearchIndex, searchContent } from './search';

function searchRecords(records, query) {
  return searchContent(buildSearchIndex(buildCatalog(records)), query);
}

it.each([
  ['in another case', { stem: 'A Prime number' }, ' pRIME '],
  ['with a straight apostrophe', { stem: 'The critic’s view' }, "critic's"],
  ['without its accent', { stem: 'A naïve view' }, 'naive'],
  ['without its thousands separator', { stem: '\\(1{,}200\\) cars' }, '1200'],
  ['with regular expression characters', { stem: 'Find \\(f(x+1)\\)' }, 'f(x+'],
  [
    'with a percent sign that TeX escapes',
    { stem: 'A rise of \\(20\\%\\)' },
    '20%',
  ],
  ['with a hyphen for its minus sign', { stem: 'It fell to −5' }, '-5'],
  ['by a choice', { choices: [buildChoice({ text: 'laconic' })] }, 'laconic'],
  ['by its topic', { topic: 'Remainders' }, 'remainder'],
])('finds a question %s', (_description, overrides, query) => {
  const question = buildQuestion(overrides);

  const results = searchRecords(
    { questions: [question, buildQuestion()] },
    query,
  );

  expect(results.questions).toEqual([question]);
});

it('finds a question by its passage', () => {
  const passage = buildPassage({ text: 'Glaciers move slowly.' });
  const question = buildQuestion({ passageId: passage.id });

  const results = searchRecords(
    { questions: [question], passages: [passage] },
    'glacier',
  );

  expect(results.questions).toEqual([question]);
});

it.each([
  ['that lacks one of the words', { stem: 'A red circle' }, 'red square'],
  ['by its rationale', { rationale: 'It is laconic.' }, 'laconic'],
  ['by a TeX command', { stem: '\\(\\frac{1}{2}\\)' }, 'frac'],
  ['that is retired', { stem: 'A circle', retired: true }, 'circle'],
  ['for a blank query', {}, '  '],
])('finds no question %s', (_description, overrides, query) => {
  const results = searchRecords(
    { questions: [buildQuestion(overrides)] },
    query,
  );

  expect(results.questions).toEqual([]);
});

it('ranks a phrase in the stem, then words in the stem, then other text', () => {
  const topicMatch = buildQuestion({ topic: 'Right triangles' });
  const wordMatch = buildQuestion({ stem: 'A triangle on the right' });
  const phraseMatch = buildQuestion({ stem: 'A right triangle' });

  const results = searchRecords(
    { questions: [topicMatch, wordMatch, phraseMatch] },
    'right triangle',
  );

  expect(results.questions).toEqual([phraseMatch, wordMatch, topicMatch]);
});

it('finds a tip by its body', () => {
  const tip = buildTip({ body: 'Always guess.' });

  expect(searchRecords({ tips: [tip, buildTip()] }, 'guess').tips).toEqual([
    tip,
  ]);
});
