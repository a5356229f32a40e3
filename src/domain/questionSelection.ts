import { splitQuestionCount } from './adaptiveSplit';
import { groupByKey, takeSmallest } from './collections';
import type { Question } from './contentTypes';
import {
  computeSubjectWeight,
  computeTargetDifficulty,
  INITIAL_MASTERY,
} from './mastery';
import type { OrderMode, ProgressStats } from './progressTypes';
import {
  createAdaptiveComparator,
  createMissedMostComparator,
  createSeenLeastComparator,
  getMissedCount,
  getSeenCount,
} from './questionOrder';
import { shuffleValues, type RandomSource } from './shuffle';

interface SelectionOptions {
  mode: OrderMode;
  count: number;
  stats: ProgressStats;
  randomSource: RandomSource;
}

function selectAdaptiveMix(
  pool: Question[],
  count: number,
  stats: ProgressStats,
): Question[] {
  const questionsBySubject = groupByKey(pool, question => question.subjectId);
  const subjectPools = [...questionsBySubject].map(([subjectId, questions]) => {
    const mastery =
      stats.subjectStats.get(subjectId)?.mastery ?? INITIAL_MASTERY;
    return {
      questions,
      targetDifficulty: computeTargetDifficulty(mastery),
      weight: computeSubjectWeight(mastery),
      availableCount: questions.length,
    };
  });
  return splitQuestionCount(subjectPools, count).flatMap(
    ({ questions, allocatedCount, targetDifficulty }) =>
      takeSmallest(
        questions,
        allocatedCount,
        createAdaptiveComparator(stats, targetDifficulty),
      ),
  );
}

/**
 * Returns up to `count` questions of `pool` in presentation order. The first shuffle breaks ties in
 * the selection; the second keeps a repeated test from replaying its order.
 */
export function selectQuestions(
  pool: readonly Question[],
  { mode, count, stats, randomSource }: SelectionOptions,
): Question[] {
  const shuffledPool = shuffleValues(pool, randomSource);
  switch (mode) {
    case 'seenLeast': {
      const selection = takeSmallest(
        shuffledPool,
        count,
        createSeenLeastComparator(stats),
      );
      return shuffleValues(selection, randomSource).sort(
        (left, right) => getSeenCount(left, stats) - getSeenCount(right, stats),
      );
    }
    case 'missedMost': {
      const selection = takeSmallest(
        shuffledPool,
        count,
        createMissedMostComparator(stats),
      );
      return shuffleValues(selection, randomSource).sort(
        (left, right) =>
          getMissedCount(right, stats) - getMissedCount(left, stats),
      );
    }
    case 'favourites':
      return shuffledPool.slice(0, count);
    case 'adaptive':
      return shuffleValues(
        selectAdaptiveMix(shuffledPool, count, stats),
        randomSource,
      );
  }
}
