import { compareStrings, groupByKey } from './collections';
import type { Catalog, Question, Subject } from './contentTypes';
import {
  DIFFICULTY_BANDS,
  getDifficultyBand,
  type DifficultyBand,
} from './difficulty';
import type { ProgressStats, Score } from './progressTypes';

export interface SubjectScore {
  subject: Subject;
  score: Score;
}

interface QuestionGroupSummary {
  questionCount: number;
  score: Score;
}

interface SubjectSummary {
  /** In alphabetical order. */
  topics: (QuestionGroupSummary & { topic: string })[];
  /** From easy to hard, without the bands that have no question. */
  difficultyBands: (QuestionGroupSummary & { band: DifficultyBand })[];
}

/** Returns the active subjects that have an answer, highest accuracy first. */
function rankSubjects(catalog: Catalog, stats: ProgressStats): SubjectScore[] {
  return catalog.activeSubjects
    .flatMap(subject => {
      const score = stats.subjectStats.get(subject.id);
      return score ? [{ subject, score }] : [];
    })
    .sort(
      (left, right) =>
        right.score.correct / right.score.answered -
        left.score.correct / left.score.answered,
    );
}

export function findStrongestSubject(
  catalog: Catalog,
  stats: ProgressStats,
): SubjectScore | undefined {
  return rankSubjects(catalog, stats).at(0);
}

export function findWeakestSubject(
  catalog: Catalog,
  stats: ProgressStats,
): SubjectScore | undefined {
  return rankSubjects(catalog, stats).at(-1);
}

function summarizeQuestions(
  questions: Question[],
  stats: ProgressStats,
): QuestionGroupSummary {
  const score = { answered: 0, correct: 0 };
  for (const question of questions) {
    const stat = stats.questionStats.get(question.id);
    score.answered += stat?.seenCount ?? 0;
    score.correct += stat?.correctCount ?? 0;
  }
  return { questionCount: questions.length, score };
}

/** Summarizes the answers to the subject's active questions. */
export function summarizeSubject(
  subjectId: string,
  catalog: Catalog,
  stats: ProgressStats,
): SubjectSummary {
  const questions = catalog.activeQuestions.filter(
    question => question.subjectId === subjectId,
  );
  const questionsByTopic = groupByKey(questions, question => question.topic);
  const questionsByBand = groupByKey(questions, question =>
    getDifficultyBand(question.difficulty),
  );
  return {
    topics: [...questionsByTopic]
      .map(([topic, topicQuestions]) => ({
        topic,
        ...summarizeQuestions(topicQuestions, stats),
      }))
      .sort((left, right) => compareStrings(left.topic, right.topic)),
    difficultyBands: DIFFICULTY_BANDS.flatMap(band => {
      const bandQuestions = questionsByBand.get(band);
      return bandQuestions
        ? [{ band, ...summarizeQuestions(bandQuestions, stats) }]
        : [];
    }),
  };
}
