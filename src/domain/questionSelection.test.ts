import fc from 'fast-check';
import {
  buildQuestion,
  buildQuestions,
} from '../../dev/testing/contentBuilders';
import {
  buildQuestionStats,
  buildStats,
} from '../../dev/testing/progressBuilders';
import {
  createSeededRandomSource,
  PROPERTY_PARAMETERS,
} from '../../dev/testing/seededRandom';
import { selectQuestions } from './questionSelection';

function selectWithSeed(
  pool,
  { mode, count = pool.length, stats = buildStats(), seed = 1 },
) {
  return selectQuestions(pool, {
    mode,
    count,
    stats,
    randomSource: createSeededRandomSource(seed),
  });
}

function buildMasteryStats(masteryBySubject) {
  const entries = Object.entries(masteryBySubject).map(
    ([subjectId, mastery]) => [subjectId, { answered: 1, correct: 1, mastery }],
  );
  return buildStats({ subjectStats: new Map(entries) });
}

describe('seenLeast', () => {
  const mode = 'seenLeast';

  it('orders by seenCount, unseen questions first', () => {
    const [seenTwice, seenOnce, unseen] = buildQuestions(3);
    const stats = buildQuestionStats(
      [seenTwice, { seenCount: 2 }],
      [seenOnce, { seenCount: 1 }],
    );

    expect(
      selectWithSeed([seenTwice, seenOnce, unseen], { mode, stats }),
    ).toEqual([unseen, seenOnce, seenTwice]);
  });

  it.each([1, 2, 3, 4])(
    'selects the least recently seen among equal seenCounts (seed %d)',
    seed => {
      const [newer, older] = buildQuestions(2);
      const stats = buildQuestionStats(
        [newer, { lastSeenAt: '2026-03-02T00:00:00.000Z' }],
        [older, { lastSeenAt: '2026-03-01T00:00:00.000Z' }],
      );

      expect(
        selectWithSeed([newer, older], { mode, stats, count: 1, seed }),
      ).toEqual([older]);
    },
  );

  it('breaks ties at random', () => {
    const pool = buildQuestions(5);

    const selections = Array.from({ length: 50 }, (_, seed) =>
      selectWithSeed(pool, { mode, count: 1, seed }),
    );

    expect(new Set(selections.flat())).toEqual(new Set(pool));
  });
});

describe('missedMost', () => {
  const mode = 'missedMost';

  it('orders by missedCount, highest first', () => {
    const [missedOnce, missedThrice] = buildQuestions(2);
    const stats = buildQuestionStats(
      [missedOnce, { missedCount: 1 }],
      [missedThrice, { missedCount: 3, seenCount: 9 }],
    );

    expect(selectWithSeed([missedOnce, missedThrice], { mode, stats })).toEqual(
      [missedThrice, missedOnce],
    );
  });

  it.each([1, 2, 3, 4])(
    'selects the highest missed ratio among equal missedCounts (seed %d)',
    seed => {
      const [lowRatio, highRatio] = buildQuestions(2);
      const stats = buildQuestionStats(
        [lowRatio, { missedCount: 2, seenCount: 8 }],
        [highRatio, { missedCount: 2, seenCount: 3 }],
      );

      expect(
        selectWithSeed([lowRatio, highRatio], { mode, stats, count: 1, seed }),
      ).toEqual([highRatio]);
    },
  );
});

describe('adaptive', () => {
  const mode = 'adaptive';

  it('weighs each subject by 1.1 minus its mastery', () => {
    const pool = [
      ...buildQuestions(20, { subjectId: 'weak' }),
      ...buildQuestions(20, { subjectId: 'strong' }),
    ];
    const stats = buildMasteryStats({ weak: 0.2, strong: 0.8 });

    const selection = selectWithSeed(pool, { mode, stats, count: 20 });

    expect(
      selection.filter(question => question.subjectId === 'weak'),
    ).toHaveLength(15);
  });

  it.each([
    [{}, 3],
    [{ algebra: 0.1 }, 1],
    [{ algebra: 0.7 }, 4],
    [{ algebra: 0.9 }, 5],
  ])(
    'targets, for mastery %j, difficulty %d',
    (masteryBySubject, expectedDifficulty) => {
      const pool = [1, 2, 3, 4, 5].map(difficulty =>
        buildQuestion({ difficulty }),
      );

      const [question] = selectWithSeed(pool, {
        mode,
        stats: buildMasteryStats(masteryBySubject),
        count: 1,
      });

      expect(question.difficulty).toBe(expectedDifficulty);
    },
  );

  it('prefers an unseen question to a seen one of the target difficulty', () => {
    const seen = buildQuestion({ difficulty: 3 });
    const unseen = buildQuestion({ difficulty: 5 });
    const stats = buildQuestionStats([seen, { seenCount: 1 }]);

    expect(selectWithSeed([seen, unseen], { mode, stats, count: 1 })).toEqual([
      unseen,
    ]);
  });
});

describe.each(['seenLeast', 'missedMost', 'favourites', 'adaptive'])(
  '%s',
  mode => {
    const questions = Array.from({ length: 40 }, (_, index) =>
      buildQuestion({ subjectId: `subject-${index % 3}` }),
    );

    it('does not replay the order of a repeated test', () => {
      const stats = buildQuestionStats(
        ...questions.map((question, index) => [
          question,
          { missedCount: 1, lastSeenAt: new Date(index).toISOString() },
        ]),
      );

      expect(selectWithSeed(questions, { mode, stats, seed: 1 })).not.toEqual(
        selectWithSeed(questions, { mode, stats, seed: 2 }),
      );
    });

    it('selects min(count, pool size) distinct questions', () => {
      const property = fc.property(
        fc.subarray(questions),
        fc.integer({ min: 1, max: 50 }),
        fc.nat(),
        (pool, count, seed) => {
          const selection = selectWithSeed(pool, { mode, count, seed });

          expect(selection).toHaveLength(Math.min(count, pool.length));
          expect(new Set(selection).size).toBe(selection.length);
        },
      );

      fc.assert(property, PROPERTY_PARAMETERS);
    });
  },
);
