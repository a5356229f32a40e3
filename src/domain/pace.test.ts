import {
  buildCatalog,
  buildQuestion,
  buildSubject,
} from '../../dev/testing/contentBuilders';
import { buildItem, buildSession } from '../../dev/testing/progressBuilders';
import { computePace } from './pace';

function computeSectionPace(section, durations) {
  const question = buildQuestion();
  const catalog = buildCatalog({
    subjects: [buildSubject({ section })],
    questions: [question],
  });
  const sessions = durations.map(durationMs =>
    buildSession({ items: [buildItem(question, { durationMs })] }),
  );
  return computePace(sessions, catalog);
}

it.each([
  ['verbal', 90_000],
  ['quantitative', 105_000],
])('compares the %s average with %d ms', (section, examDurationMs) => {
  expect(computeSectionPace(section, [40_000, 60_000, null])).toEqual([
    { section, averageDurationMs: 50_000, examDurationMs },
  ]);
});

it('omits a section without timed answers', () => {
  expect(computeSectionPace('verbal', [null])).toEqual([]);
});

it('omits the writing section', () => {
  expect(computeSectionPace('writing', [40_000])).toEqual([]);
});
