import {
  buildCatalog,
  buildQuestion,
  buildSubject,
} from '../../dev/testing/contentBuilders';
import {
  buildQuestionStats,
  buildStats,
} from '../../dev/testing/progressBuilders';
import {
  findStrongestSubject,
  findWeakestSubject,
  summarizeSubject,
} from './subjectStatistics';

describe('among tried active subjects', () => {
  const catalog = buildCatalog({
    subjects: [
      ...['weak', 'strong', 'untried'].map(id => buildSubject({ id })),
      buildSubject({ id: 'inactive', active: false }),
    ],
  });
  const stats = buildStats({
    subjectStats: new Map([
      ['weak', { answered: 20, correct: 8 }],
      ['strong', { answered: 4, correct: 3 }],
      ['inactive', { answered: 4, correct: 0 }],
    ]),
  });

  it('finds the highest percent correct', () => {
    expect(findStrongestSubject(catalog, stats).subject.id).toBe('strong');
  });

  it('finds the lowest percent correct', () => {
    expect(findWeakestSubject(catalog, stats).subject.id).toBe('weak');
  });

  it('finds nothing before the first answer', () => {
    expect(findWeakestSubject(catalog, buildStats())).toBeUndefined();
  });
});

describe('summarizeSubject', () => {
  const easyRoots = buildQuestion({ topic: 'Roots', difficulty: 1 });
  const hardRoots = buildQuestion({ topic: 'Roots', difficulty: 5 });
  const hardExponents = buildQuestion({ topic: 'Exponents', difficulty: 4 });
  const catalog = buildCatalog({
    questions: [
      hardRoots,
      easyRoots,
      hardExponents,
      buildQuestion({ subjectId: 'geometry' }),
    ],
  });
  const stats = buildQuestionStats(
    [easyRoots, { seenCount: 2 }],
    [hardRoots, { missedCount: 1 }],
  );

  it('groups by topic', () => {
    expect(summarizeSubject('algebra', catalog, stats).topics).toEqual([
      {
        topic: 'Exponents',
        questionCount: 1,
        score: { answered: 0, correct: 0 },
      },
      { topic: 'Roots', questionCount: 2, score: { answered: 3, correct: 2 } },
    ]);
  });

  it('groups by the difficulty bands that have questions', () => {
    expect(summarizeSubject('algebra', catalog, stats).difficultyBands).toEqual(
      [
        { band: 'easy', questionCount: 1, score: { answered: 2, correct: 2 } },
        { band: 'hard', questionCount: 2, score: { answered: 1, correct: 0 } },
      ],
    );
  });
});
