import { compareStrings } from './collections';
import type { Question } from './contentTypes';
import type { ProgressStats } from './progressTypes';

type QuestionComparator = (left: Question, right: Question) => number;

export function getSeenCount(question: Question, stats: ProgressStats): number {
  return stats.questionStats.get(question.id)?.seenCount ?? 0;
}

export function getMissedCount(
  question: Question,
  stats: ProgressStats,
): number {
  return stats.questionStats.get(question.id)?.missedCount ?? 0;
}

function getMissedRatio(question: Question, stats: ProgressStats): number {
  const stat = stats.questionStats.get(question.id);
  return stat ? stat.missedCount / stat.seenCount : 0;
}

/** The empty string of an unseen question sorts before every timestamp. */
function getLastSeenAt(question: Question, stats: ProgressStats): string {
  return stats.questionStats.get(question.id)?.lastSeenAt ?? '';
}

export function createSeenLeastComparator(
  stats: ProgressStats,
): QuestionComparator {
  return (left, right) =>
    getSeenCount(left, stats) - getSeenCount(right, stats) ||
    compareStrings(getLastSeenAt(left, stats), getLastSeenAt(right, stats));
}

export function createMissedMostComparator(
  stats: ProgressStats,
): QuestionComparator {
  return (left, right) =>
    getMissedCount(right, stats) - getMissedCount(left, stats) ||
    getMissedRatio(right, stats) - getMissedRatio(left, stats);
}

export function createAdaptiveComparator(
  stats: ProgressStats,
  targetDifficulty: number,
): QuestionComparator {
  return (left, right) =>
    getSeenCount(left, stats) - getSeenCount(right, stats) ||
    Math.abs(left.difficulty - targetDifficulty) -
      Math.abs(right.difficulty - targetDifficulty) ||
    compareStrings(getLastSeenAt(left, stats), getLastSeenAt(right, stats));
}
