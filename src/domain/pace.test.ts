import {
  buildCatalog,
  buildQuestion,
  buildSubject,
} from '../../dev/testing/contentBuilders';
import { buildItem, buildSession } from '../../dev/testing/progressBuilders';
import { computePace } from './pace';
import { computeStats } from './StatsAccumulator';

function computeSectionPace(section, durations) {
  const question = buildQuestion();
  const catalog = buildCatalog({
    subjects: [buildSubject({ section })],
    questions: [question],
  });
  const sessions = durations.map(durationMs =>
    buildSession({ items: [buildItem(question, { durationMs })] }),
  );
  return computePace(computeStats(sessions, catalog), catalog);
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

it('averages the answers of all subjects in a section', () => {
  const subjectIds = ['algebra', 'geometry'];
  const questions = subjectIds.map(subjectId => buildQuestion({ subjectId }));
  const catalog = buildCatalog({
    subjects: subjectIds.map(id =>
      buildSubject({ id, section: 'quantitative' }),
    ),
    questions,
  });
  const session = buildSession({
    items: [
      buildItem(questions[0], { durationMs: 40_000 }),
      buildItem(questions[1], { durationMs: 60_000 }),
    ],
  });

  const [pace] = computePace(computeStats([session], catalog), catalog);

  expect(pace.averageDurationMs).toBe(50_000);
});
