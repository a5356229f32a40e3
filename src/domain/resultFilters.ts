import type { TestItem, TestSession } from './progressTypes';

export const RESULT_FILTERS = ['all', 'incorrect', 'flagged'] as const;
export type ResultFilter = (typeof RESULT_FILTERS)[number];

/** The answered items that each filter shows. An abandoned test's unanswered items are in none. */
export function groupItemsByFilter(
  session: TestSession,
  favouriteIds: ReadonlySet<string>,
): Record<ResultFilter, TestItem[]> {
  const answeredItems = session.items.filter(item => item.answer !== null);
  return {
    all: answeredItems,
    incorrect: answeredItems.filter(item => !item.answer?.correct),
    flagged: answeredItems.filter(item => favouriteIds.has(item.questionId)),
  };
}
