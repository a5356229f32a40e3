import { findQuestionSubject } from './catalog';
import type { Catalog } from './contentTypes';
import type { TestSession } from './progressTypes';

const PACED_SECTIONS = ['verbal', 'quantitative'] as const;

/** The time that the exam allows per question. */
const EXAM_DURATIONS_MS = { verbal: 90_000, quantitative: 105_000 };

export interface SectionPace {
  section: (typeof PACED_SECTIONS)[number];
  averageDurationMs: number;
  examDurationMs: number;
}

/** Returns the pace of each section that has timed answers. */
export function computePace(
  sessions: Iterable<TestSession>,
  catalog: Catalog,
): SectionPace[] {
  const totals = {
    verbal: { answerCount: 0, durationMs: 0 },
    quantitative: { answerCount: 0, durationMs: 0 },
  };
  for (const session of sessions) {
    for (const { questionId, answer } of session.items) {
      const durationMs = answer?.durationMs ?? null;
      const section = findQuestionSubject(questionId, catalog)?.section;
      if (durationMs !== null && section && section !== 'writing') {
        totals[section].answerCount += 1;
        totals[section].durationMs += durationMs;
      }
    }
  }
  return PACED_SECTIONS.filter(section => totals[section].answerCount > 0).map(
    section => ({
      section,
      averageDurationMs: Math.round(
        totals[section].durationMs / totals[section].answerCount,
      ),
      examDurationMs: EXAM_DURATIONS_MS[section],
    }),
  );
}
