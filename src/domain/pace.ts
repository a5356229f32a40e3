import type { Catalog } from './contentTypes';
import type { ProgressStats } from './progressTypes';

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
  { subjectDurations }: ProgressStats,
  catalog: Catalog,
): SectionPace[] {
  const totals = {
    verbal: { answerCount: 0, durationMs: 0 },
    quantitative: { answerCount: 0, durationMs: 0 },
  };
  for (const [subjectId, { answerCount, durationMs }] of subjectDurations) {
    const section = catalog.subjectsById.get(subjectId)?.section;
    if (section && section !== 'writing') {
      totals[section].answerCount += answerCount;
      totals[section].durationMs += durationMs;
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
