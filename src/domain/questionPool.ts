import type { Catalog, Question } from './contentTypes';
import { getDifficultyBand, type DifficultyBand } from './difficulty';
import type { OrderMode, ProgressStats } from './progressTypes';
import { getMissedCount } from './questionOrder';

export interface TestCriteria {
  subjectIds: string[];
  mode: OrderMode;
  topic?: string;
  difficultyBand?: DifficultyBand;
}

export interface PoolContext {
  catalog: Catalog;
  stats: ProgressStats;
  favouriteIds: ReadonlySet<string>;
}

function matchesMode(
  question: Question,
  mode: OrderMode,
  context: PoolContext,
): boolean {
  switch (mode) {
    case 'missedMost':
      return getMissedCount(question, context.stats) > 0;
    case 'favourites':
      return context.favouriteIds.has(question.id);
    case 'seenLeast':
    case 'adaptive':
      return true;
  }
}

/** Returns the active questions that a test with `criteria` draws from. */
export function getQuestionPool(
  criteria: TestCriteria,
  context: PoolContext,
): Question[] {
  const { mode, topic, difficultyBand } = criteria;
  const subjectIds = new Set(criteria.subjectIds);
  return context.catalog.activeQuestions.filter(
    question =>
      subjectIds.has(question.subjectId) &&
      (topic === undefined || question.topic === topic) &&
      (difficultyBand === undefined ||
        getDifficultyBand(question.difficulty) === difficultyBand) &&
      matchesMode(question, mode, context),
  );
}
