import { isQuestionActive } from './catalog';
import type { Catalog } from './contentTypes';
import type { TestSession } from './progressTypes';
import {
  getQuestionPool,
  type PoolContext,
  type TestCriteria,
} from './questionPool';
import { selectQuestions } from './questionSelection';
import { getRetakeQuestions, type RetakeScope } from './retake';
import type { TestPlan } from './sessionCreation';
import { shuffleValues, type RandomSource } from './shuffle';

export interface PlanContext extends PoolContext {
  randomSource: RandomSource;
}

export function planTest(
  criteria: TestCriteria,
  requestedCount: number,
  context: PlanContext,
): TestPlan {
  const { subjectIds, mode } = criteria;
  const { stats, randomSource } = context;
  const pool = getQuestionPool(criteria, context);
  return {
    subjectIds,
    requestedCount,
    mode,
    sourceSessionId: null,
    retakeKind: 'none',
    questions: selectQuestions(pool, {
      mode,
      count: requestedCount,
      stats,
      randomSource,
    }),
  };
}

export function planRetake(
  sourceSession: TestSession,
  kind: RetakeScope,
  { catalog, randomSource }: PlanContext,
): TestPlan {
  const { questions } = getRetakeQuestions(sourceSession, kind, catalog);
  return {
    subjectIds: sourceSession.subjectIds,
    requestedCount: questions.length,
    mode: sourceSession.mode,
    sourceSessionId: sourceSession.id,
    retakeKind: kind,
    questions: shuffleValues(questions, randomSource),
  };
}

export function planSingleQuestionTest(
  questionId: string,
  catalog: Catalog,
): TestPlan {
  const question = catalog.questionsById.get(questionId);
  if (!question || !isQuestionActive(question, catalog.subjectsById)) {
    throw new RangeError(`questionId ${questionId} is not an active question`);
  }
  return {
    subjectIds: [question.subjectId],
    requestedCount: 1,
    mode: 'seenLeast',
    sourceSessionId: null,
    retakeKind: 'none',
    questions: [question],
  };
}
