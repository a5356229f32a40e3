import type { Question } from './contentTypes';
import { MAX_QUESTION_COUNT } from './limits';
import { isValidCount } from './parseCount';
import type { TestSession } from './progressTypes';
import { shuffleValues, type RandomSource } from './shuffle';

export interface TestPlan extends Pick<
  TestSession,
  'subjectIds' | 'requestedCount' | 'mode' | 'sourceSessionId' | 'retakeKind'
> {
  /** In presentation order. */
  questions: Question[];
}

interface SessionOptions {
  id: string;
  now: Date;
  randomSource: RandomSource;
}

export function createChoiceOrder(
  question: Question,
  randomSource: RandomSource,
): string[] {
  return shuffleValues(question.choices, randomSource)
    .sort((left, right) => (left.blankIndex ?? 0) - (right.blankIndex ?? 0))
    .map(choice => choice.id);
}

export function createSession(
  { questions, ...settings }: TestPlan,
  { id, now, randomSource }: SessionOptions,
): TestSession {
  if (questions.length === 0) {
    throw new RangeError('questions must not be empty');
  }
  if (!isValidCount(settings.requestedCount, MAX_QUESTION_COUNT)) {
    throw new RangeError(
      `requestedCount must be an integer from 1 to ${MAX_QUESTION_COUNT}, got ${settings.requestedCount}`,
    );
  }
  return {
    id,
    ...settings,
    status: 'inProgress',
    startedAt: now.toISOString(),
    completedAt: null,
    items: questions.map((question, position) => ({
      position,
      questionId: question.id,
      choiceOrder: createChoiceOrder(question, randomSource),
      answer: null,
    })),
  };
}
