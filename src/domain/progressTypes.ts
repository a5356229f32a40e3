export type OrderMode = 'seenLeast' | 'missedMost' | 'favourites' | 'adaptive';

export type RetakeKind = 'none' | 'all' | 'missed';

export type SessionStatus = 'inProgress' | 'completed' | 'abandoned';

export interface Answer {
  /** Sorted, so that equal selections compare equal. */
  pickedChoiceIds: string[];
  correct: boolean;
  answeredAt: string;
  /** The device's date (YYYY-MM-DD) when the answer was submitted. */
  localDate: string;
  durationMs: number | null;
}

export interface TestItem {
  /** The item's index in its session. */
  position: number;
  questionId: string;
  /** Choice ids in display order; grouped by blank in a multiBlank question. */
  choiceOrder: string[];
  answer: Answer | null;
}

export interface TestSession {
  id: string;
  subjectIds: string[];
  requestedCount: number;
  mode: OrderMode;
  sourceSessionId: string | null;
  retakeKind: RetakeKind;
  status: SessionStatus;
  startedAt: string;
  completedAt: string | null;
  items: TestItem[];
}

/** An answer together with the keys of its item. */
export interface AnswerRecord {
  sessionId: string;
  position: number;
  questionId: string;
  answer: Answer;
}

export interface Score {
  answered: number;
  correct: number;
}

export interface SubjectStat extends Score {
  mastery: number;
}

/** The total of the answers that were timed. */
export interface DurationTotal {
  answerCount: number;
  durationMs: number;
}

export interface QuestionStat {
  seenCount: number;
  correctCount: number;
  missedCount: number;
  lastSeenAt: string;
  lastCorrect: boolean;
}

/** Derived from the sessions. The maps have no entry for a key without answers. */
export interface ProgressStats {
  overall: Score;
  questionStats: ReadonlyMap<string, QuestionStat>;
  subjectStats: ReadonlyMap<string, SubjectStat>;
  subjectDurations: ReadonlyMap<string, DurationTotal>;
  /** Keyed by localDate. */
  dailyScores: ReadonlyMap<string, Score>;
}

export interface RankSnapshot {
  /** Null below MIN_RANKED_ANSWER_COUNT answers. */
  percentile: number | null;
  peerCount: number;
  computedAt: string;
}

export interface Preferences {
  examDate: string | null;
  dailyGoal: number | null;
}

export type ReportReason =
  'wrongAnswer' | 'unclearQuestion' | 'unclearExplanation' | 'typo' | 'other';

export interface QuestionReport {
  reason: ReportReason;
  comment: string;
}
