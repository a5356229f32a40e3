import fc from 'fast-check';
import { buildCatalog, buildQuestion } from '../../dev/testing/contentBuilders';
import { buildItem, buildSession } from '../../dev/testing/progressBuilders';
import { PROPERTY_PARAMETERS } from '../../dev/testing/seededRandom';
import masteryCases from '../../server/tests/progress/mastery_cases.json';
import { groupByKey } from './collections';
import { INITIAL_MASTERY } from './mastery';
import { StatsAccumulator } from './StatsAccumulator';

const question = buildQuestion();
const retiredQuestion = buildQuestion({ subjectId: 'geometry', retired: true });
const catalog = buildCatalog({ questions: [question, retiredQuestion] });

function buildSessions(answers, answeredQuestion = question) {
  return answers.map(answer =>
    buildSession({ items: [buildItem(answeredQuestion, answer)] }),
  );
}

function computeStats(sessions) {
  return StatsAccumulator.fromSessions(sessions, catalog).getStats();
}

it.each(masteryCases)(
  'computes the mastery that the server does for $name',
  ({ answers, expectedMastery }) => {
    const sessions = [...groupByKey(answers, answer => answer.sessionId)].map(
      ([id, sessionAnswers]) => ({
        ...buildSession({ id }),
        items: sessionAnswers.map(({ position, answeredAt, correct }) => ({
          ...buildItem(question, { answeredAt, correct }),
          position,
        })),
      }),
    );

    const mastery =
      computeStats(sessions).subjectStats.get('algebra')?.mastery ??
      INITIAL_MASTERY;

    expect(mastery).toBeCloseTo(expectedMastery, 9);
  },
);

it('recalibrates a question with each answer', () => {
  const lastSeenAt = '2026-04-01T00:00:00.000Z';

  const stats = computeStats(
    buildSessions([
      { correct: false, answeredAt: lastSeenAt },
      { correct: true },
      { correct: true },
    ]),
  );

  expect(stats.questionStats.get(question.id)).toEqual({
    seenCount: 3,
    correctCount: 2,
    missedCount: 1,
    lastSeenAt,
    lastCorrect: false,
  });
});

it('groups answers by their stored localDate', () => {
  const stats = computeStats(
    buildSessions([
      { localDate: '2026-03-09' },
      { localDate: '2026-03-11', correct: false },
    ]),
  );

  expect(Object.fromEntries(stats.dailyScores)).toEqual({
    '2026-03-09': { answered: 1, correct: 1 },
    '2026-03-11': { answered: 1, correct: 0 },
  });
});

it('does not count unanswered items', () => {
  expect(
    computeStats([buildSession({ items: [buildItem(question)] })]).overall,
  ).toEqual({ answered: 0, correct: 0 });
});

it('counts the answers to a retired question', () => {
  const stats = computeStats(
    buildSessions([{ correct: true }], retiredQuestion),
  );

  expect(stats.subjectStats.get('geometry')).toMatchObject({
    answered: 1,
    correct: 1,
  });
});

it('does not depend on the order in which sessions arrive', () => {
  const answerArbitrary = fc.record({
    correct: fc.boolean(),
    answeredAt: fc.nat(3).map(time => new Date(time).toISOString()),
  });
  const property = fc.property(fc.array(answerArbitrary), answers => {
    const sessions = buildSessions(answers);

    const stats = computeStats(sessions);
    const reversedStats = computeStats([...sessions].reverse());

    expect([...reversedStats.subjectStats]).toEqual([...stats.subjectStats]);
    expect([...reversedStats.questionStats]).toEqual([...stats.questionStats]);
  });

  fc.assert(property, PROPERTY_PARAMETERS);
});
