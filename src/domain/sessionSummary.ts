import { findQuestionSubject } from './catalog';
import { groupByKey } from './collections';
import type { Catalog } from './contentTypes';
import type { Score, TestItem, TestSession } from './progressTypes';
import type { SubjectScore } from './subjectStatistics';

interface SessionSummary {
  overall: Score;
  /** In the subjects' display order. */
  subjectScores: SubjectScore[];
  /** Both durations are null when no answer was timed. */
  totalDurationMs: number | null;
  averageDurationMs: number | null;
}

function computeScore(answeredItems: TestItem[]): Score {
  return {
    answered: answeredItems.length,
    correct: answeredItems.filter(item => item.answer?.correct).length,
  };
}

export function summarizeSession(
  session: TestSession,
  catalog: Catalog,
): SessionSummary {
  const answeredItems = session.items.filter(item => item.answer !== null);
  const itemsBySubject = groupByKey(answeredItems, item =>
    findQuestionSubject(item.questionId, catalog),
  );
  const durations = answeredItems.flatMap(
    item => item.answer?.durationMs ?? [],
  );
  const totalDurationMs = durations.reduce(
    (total, durationMs) => total + durationMs,
    0,
  );
  const isTimed = durations.length > 0;
  return {
    overall: computeScore(answeredItems),
    subjectScores: [...itemsBySubject]
      .flatMap(([subject, items]) =>
        subject ? [{ subject, score: computeScore(items) }] : [],
      )
      .sort((left, right) => left.subject.sortOrder - right.subject.sortOrder),
    totalDurationMs: isTimed ? totalDurationMs : null,
    averageDurationMs: isTimed
      ? Math.round(totalDurationMs / durations.length)
      : null,
  };
}
