import { compareStrings, groupByKey } from '../../src/domain/collections';
import { MIN_RANKED_ANSWER_COUNT } from '../../src/domain/limits';
import { computeNextMastery, INITIAL_MASTERY } from '../../src/domain/mastery';
import type { Schemas } from '../../src/services/api/Api';
import type { FakeContent } from './FakeContent';
import type { FakeProgress } from './FakeProgress';

type Item = Schemas['TestItem'];

/** Ordered by (answeredAt, sessionId, position), because the sorts are stable. */
function listAnsweredItems(progress: FakeProgress): Item[] {
  return [...progress.sessions.values()]
    .sort((left, right) => compareStrings(left.id, right.id))
    .flatMap(session => session.items.filter(item => item.answeredAt !== null))
    .sort((left, right) =>
      compareStrings(left.answeredAt ?? '', right.answeredAt ?? ''),
    );
}

function countCorrect(items: Item[]): number {
  return items.filter(item => item.correct).length;
}

/** Does not use the app's StatsAccumulator, so that tests can compare the two. */
export function computeFakeStats(
  progress: FakeProgress,
  content: FakeContent,
): Schemas['StatsResponse'] {
  const answeredItems = listAnsweredItems(progress);
  const itemsBySubject = groupByKey(
    answeredItems,
    item => content.findQuestion(item.questionId)?.subjectId ?? '',
  );
  const itemsByQuestion = groupByKey(answeredItems, item => item.questionId);
  const favouriteIds = [...progress.favourites.values()]
    .filter(row => row.favourite)
    .map(row => row.questionId);
  return {
    subjectStats: [...itemsBySubject].map(([subjectId, items]) => ({
      subjectId,
      answered: items.length,
      correct: countCorrect(items),
      mastery: items.reduce(
        (mastery, item) => computeNextMastery(mastery, item.correct === true),
        INITIAL_MASTERY,
      ),
      updatedAt: items.at(-1)?.answeredAt ?? '',
    })),
    questionStats: [
      ...new Set([...itemsByQuestion.keys(), ...favouriteIds]),
    ].map(questionId => {
      const items = itemsByQuestion.get(questionId) ?? [];
      return {
        questionId,
        seenCount: items.length,
        correctCount: countCorrect(items),
        missedCount: items.length - countCorrect(items),
        lastSeenAt: items.at(-1)?.answeredAt ?? null,
        lastCorrect: items.at(-1)?.correct ?? null,
        favourite: favouriteIds.includes(questionId),
      };
    }),
  };
}

function computeRankedAccuracy(progress: FakeProgress): number | null {
  const items = listAnsweredItems(progress);
  return items.length >= MIN_RANKED_ANSWER_COUNT
    ? countCorrect(items) / items.length
    : null;
}

export function computeFakeRank(
  progress: FakeProgress,
  allProgress: FakeProgress[],
): Schemas['RankSnapshot'] {
  const accuracy = computeRankedAccuracy(progress);
  const peerAccuracies = allProgress.flatMap(
    peer => computeRankedAccuracy(peer) ?? [],
  );
  const peerCount = peerAccuracies.length;
  const percentile =
    accuracy === null
      ? null
      : Math.floor(
          (100 * peerAccuracies.filter(peer => peer <= accuracy).length) /
            peerCount,
        );
  return { percentile, peerCount, computedAt: new Date().toISOString() };
}
