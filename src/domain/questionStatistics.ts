import { takeSmallest } from './collections';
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

/** Returns every active question with a miss, in the catalog's order. */
export function listMissedQuestions(
  catalog: Catalog,
  stats: ProgressStats,
): Question[] {
  return catalog.activeQuestions.filter(
    question => getMissedCount(question, stats) > 0,
  );
}

/** Returns the first `count` missed questions in Missed most order. */
export function listMostMissedQuestions(
  catalog: Catalog,
  stats: ProgressStats,
  count: number,
): Question[] {
  return takeSmallest(
    listMissedQuestions(catalog, stats),
    count,
    createMissedMostComparator(stats),
  );
}
