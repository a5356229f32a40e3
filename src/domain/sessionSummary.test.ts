import { buildCatalog, buildQuestion } from '../../dev/testing/contentBuilders';
import { buildItem, buildSession } from '../../dev/testing/progressBuilders';
import { summarizeSession } from './sessionSummary';

const algebraQuestion = buildQuestion({ subjectId: 'algebra' });
const geometryQuestion = buildQuestion({ subjectId: 'geometry' });
const catalog = buildCatalog({
  questions: [algebraQuestion, geometryQuestion],
});

it('scores the answers overall and by subject, in display order', () => {
  const items = [
    buildItem(geometryQuestion, { correct: false }),
    buildItem(algebraQuestion, { correct: true }),
    buildItem(algebraQuestion),
  ];

  expect(summarizeSession(buildSession({ items }), catalog)).toMatchObject({
    overall: { answered: 2, correct: 1 },
    subjectScores: [
      { subject: { id: 'algebra' }, score: { answered: 1, correct: 1 } },
      { subject: { id: 'geometry' }, score: { answered: 1, correct: 0 } },
    ],
  });
});

it.each([
  [[0, 3000, null], 3000, 1500],
  [[null], null, null],
])(
  'sums and averages only the timed answers of %j',
  (durations, totalDurationMs, averageDurationMs) => {
    const items = durations.map(durationMs =>
      buildItem(algebraQuestion, { durationMs }),
    );

    expect(summarizeSession(buildSession({ items }), catalog)).toMatchObject({
      totalDurationMs,
      averageDurationMs,
    });
  },
);
