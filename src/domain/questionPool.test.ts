import {
  buildCatalog,
  buildQuestion,
  buildQuestions,
  buildSubject,
} from '../../dev/testing/contentBuilders';
import {
  buildQuestionStats,
  buildStats,
} from '../../dev/testing/progressBuilders';
import { getQuestionPool } from './questionPool';

const CRITERIA = { subjectIds: ['algebra'], mode: 'seenLeast' };

function buildContext(questions, overrides = {}) {
  return {
    catalog: buildCatalog({ questions }),
    stats: buildStats(),
    favouriteIds: new Set(),
    ...overrides,
  };
}

it.each([
  ['of another subject', { subjectId: 'geometry' }],
  ['that is retired', { retired: true }],
])('excludes a question %s', (_, overrides) => {
  const question = buildQuestion();

  expect(
    getQuestionPool(
      CRITERIA,
      buildContext([question, buildQuestion(overrides)]),
    ),
  ).toEqual([question]);
});

it('excludes the questions of an inactive subject', () => {
  const catalog = buildCatalog({
    subjects: [buildSubject({ active: false })],
    questions: [buildQuestion()],
  });

  expect(getQuestionPool(CRITERIA, buildContext([], { catalog }))).toEqual([]);
});

it('limits missedMost to questions with a miss', () => {
  const [missed, correct, unseen] = buildQuestions(3);
  const stats = buildQuestionStats(
    [missed, { missedCount: 1 }],
    [correct, { missedCount: 0 }],
  );

  const pool = getQuestionPool(
    { ...CRITERIA, mode: 'missedMost' },
    buildContext([missed, correct, unseen], { stats }),
  );

  expect(pool).toEqual([missed]);
});

it('limits favourites to flagged questions', () => {
  const [flagged, unflagged] = buildQuestions(2);
  const context = buildContext([flagged, unflagged], {
    favouriteIds: new Set([flagged.id]),
  });

  expect(getQuestionPool({ ...CRITERIA, mode: 'favourites' }, context)).toEqual(
    [flagged],
  );
});

it('filters by topic', () => {
  const question = buildQuestion({ topic: 'Quadratics' });

  expect(
    getQuestionPool(
      { ...CRITERIA, topic: 'Quadratics' },
      buildContext([question, buildQuestion()]),
    ),
  ).toEqual([question]);
});

it.each([
  ['easy', [1, 2]],
  ['medium', [3]],
  ['hard', [4, 5]],
])(
  'filters the %s band to difficulties %j',
  (difficultyBand, expectedDifficulties) => {
    const questions = [1, 2, 3, 4, 5].map(difficulty =>
      buildQuestion({ difficulty }),
    );

    const pool = getQuestionPool(
      { ...CRITERIA, difficultyBand },
      buildContext(questions),
    );

    expect(pool.map(question => question.difficulty)).toEqual(
      expectedDifficulties,
    );
  },
);
