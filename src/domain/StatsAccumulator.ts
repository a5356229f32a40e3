import { EMPTY_SCORE, incrementScore } from './accuracy';
import { compareStrings, createMapView } from './collections';
import type { Catalog } from './contentTypes';
import { computeNextMastery, INITIAL_MASTERY } from './mastery';
import type {
  Answer,
  AnswerRecord,
  DurationTotal,
  ProgressStats,
  QuestionStat,
  SubjectStat,
  Score,
  TestSession,
} from './progressTypes';

/** Mastery depends on order, so every device and the server apply answers in this one. */
function compareAnswerRecords(left: AnswerRecord, right: AnswerRecord): number {
  return (
    compareStrings(left.answer.answeredAt, right.answer.answeredAt) ||
    compareStrings(left.sessionId, right.sessionId) ||
    left.position - right.position
  );
}

function listAnswersInOrder(sessions: Iterable<TestSession>): AnswerRecord[] {
  // Ordering the sessions first leaves the much longer list of answers nearly sorted.
  const sortedSessions = [...sessions].sort((left, right) =>
    compareStrings(left.startedAt, right.startedAt),
  );
  const records: AnswerRecord[] = [];
  for (const { id: sessionId, items } of sortedSessions) {
    for (const { position, questionId, answer } of items) {
      if (answer) {
        records.push({ sessionId, position, questionId, answer });
      }
    }
  }
  return records.sort(compareAnswerRecords);
}

/** Derives ProgressStats from answers. Adding an answer takes constant time. */
export class StatsAccumulator {
  latestAnsweredAt: string | null = null;
  private overall = EMPTY_SCORE;
  private readonly questionStats = new Map<string, QuestionStat>();
  private readonly subjectStats = new Map<string, SubjectStat>();
  private readonly subjectDurations = new Map<string, DurationTotal>();
  private readonly dailyScores = new Map<string, Score>();

  static fromSessions(
    sessions: Iterable<TestSession>,
    catalog: Catalog,
  ): StatsAccumulator {
    const accumulator = new StatsAccumulator();
    listAnswersInOrder(sessions).forEach(record =>
      accumulator.addAnswer(record, catalog),
    );
    return accumulator;
  }

  /** The answer must not be older than `latestAnsweredAt`. */
  addAnswer({ questionId, answer }: AnswerRecord, catalog: Catalog): void {
    const { answeredAt, correct, localDate } = answer;
    this.latestAnsweredAt = answeredAt;
    this.overall = incrementScore(this.overall, correct);
    this.dailyScores.set(
      localDate,
      incrementScore(this.dailyScores.get(localDate) ?? EMPTY_SCORE, correct),
    );
    this.updateQuestionStat(questionId, answer);
    const question = catalog.questionsById.get(questionId);
    if (question) {
      this.updateSubjectStat(question.subjectId, correct);
      this.updateSubjectDuration(question.subjectId, answer);
    }
  }

  /** Returns a new object on each call. Its maps are views, which also show later answers. */
  getStats(): ProgressStats {
    return {
      overall: this.overall,
      questionStats: createMapView(this.questionStats),
      subjectStats: createMapView(this.subjectStats),
      subjectDurations: createMapView(this.subjectDurations),
      dailyScores: createMapView(this.dailyScores),
    };
  }

  private updateQuestionStat(
    questionId: string,
    { answeredAt, correct }: Answer,
  ): void {
    const stat = this.questionStats.get(questionId);
    const seenCount = (stat?.seenCount ?? 0) + 1;
    const correctCount = (stat?.correctCount ?? 0) + (correct ? 1 : 0);
    this.questionStats.set(questionId, {
      seenCount,
      correctCount,
      missedCount: seenCount - correctCount,
      lastSeenAt: answeredAt,
      lastCorrect: correct,
    });
  }

  private updateSubjectStat(subjectId: string, correct: boolean): void {
    const stat = this.subjectStats.get(subjectId);
    const score = incrementScore(stat ?? EMPTY_SCORE, correct);
    this.subjectStats.set(subjectId, {
      answered: score.answered,
      correct: score.correct,
      mastery: computeNextMastery(stat?.mastery ?? INITIAL_MASTERY, correct),
    });
  }

  private updateSubjectDuration(
    subjectId: string,
    { durationMs }: Answer,
  ): void {
    if (durationMs === null) {
      return;
    }
    const total = this.subjectDurations.get(subjectId);
    this.subjectDurations.set(subjectId, {
      answerCount: (total?.answerCount ?? 0) + 1,
      durationMs: (total?.durationMs ?? 0) + durationMs,
    });
  }
}

export function computeStats(
  sessions: Iterable<TestSession>,
  catalog: Catalog,
): ProgressStats {
  return StatsAccumulator.fromSessions(sessions, catalog).getStats();
}
