import type { Catalog, Question } from './contentTypes';
import type { ProgressStats } from './progressTypes';
import { createMissedMostComparator, getMissedCount } from './questionOrder';

/** Counts the active questions that have an answer. */
export function countSeenQuestions(
  catalog: Catalog,
  stats: ProgressStats,
): number {
  return catalog.activeQuestions.filter(question =>
    stats.questionStats.has(question.id),
  ).length;
}

/** Returns every active question with a miss, in Missed most order. */
export function listMostMissedQuestions(
  catalog: Catalog,
  stats: ProgressStats,
): Question[] {
  return catalog.activeQuestions
    .filter(question => getMissedCount(question, stats) > 0)
    .sort(createMissedMostComparator(stats));
}
