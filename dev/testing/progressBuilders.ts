import type { Question } from '../../src/domain/contentTypes';
import type {
  Answer,
  ProgressStats,
  QuestionStat,
  TestItem,
  TestSession,
} from '../../src/domain/progressTypes';
import { buildUuid } from './contentBuilders';

const ANSWERED_AT = '2026-03-10T12:00:00.000Z';

export function buildAnswer(overrides: Partial<Answer> = {}): Answer {
  return {
    pickedChoiceIds: overrides.correct === false ? ['b'] : ['a'],
    correct: true,
    answeredAt: ANSWERED_AT,
    localDate: '2026-03-10',
    durationMs: null,
    ...overrides,
  };
}

/** The item is unanswered unless `answer` is given. `buildSession` sets its position. */
export function buildItem(
  question: Question,
  answer?: Partial<Answer>,
): TestItem {
  return {
    position: 0,
    questionId: question.id,
    choiceOrder: question.choices.map(choice => choice.id),
    answer: answer ? buildAnswer(answer) : null,
  };
}

export function buildSession({
  items = [],
  ...overrides
}: Partial<TestSession> = {}): TestSession {
  const isCompleted = items.every(item => item.answer !== null);
  return {
    id: buildUuid(),
    subjectIds: ['algebra'],
    requestedCount: items.length,
    mode: 'seenLeast',
    sourceSessionId: null,
    retakeKind: 'none',
    status: isCompleted ? 'completed' : 'inProgress',
    startedAt: '2026-03-10T11:00:00.000Z',
    completedAt: isCompleted ? ANSWERED_AT : null,
    items: items.map((item, position) => ({ ...item, position })),
    ...overrides,
  };
}

export function buildStats(
  overrides: Partial<ProgressStats> = {},
): ProgressStats {
  return {
    overall: { answered: 0, correct: 0 },
    questionStats: new Map(),
    subjectStats: new Map(),
    subjectDurations: new Map(),
    dailyScores: new Map(),
    ...overrides,
  };
}

function buildQuestionStat(overrides: Partial<QuestionStat>): QuestionStat {
  const { missedCount = 0, seenCount = Math.max(missedCount, 1) } = overrides;
  return {
    seenCount,
    missedCount,
    correctCount: seenCount - missedCount,
    lastSeenAt: ANSWERED_AT,
    lastCorrect: missedCount === 0,
    ...overrides,
  };
}

/** Returns stats that have only `questionStats`. */
export function buildQuestionStats(
  ...entries: [Question, Partial<QuestionStat>][]
): ProgressStats {
  return buildStats({
    questionStats: new Map(
      entries.map(([question, stat]) => [question.id, buildQuestionStat(stat)]),
    ),
  });
}
