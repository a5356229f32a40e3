import type { Api } from '../../src/services/api/Api';
import type { TestDevice } from './TestDevice';

const MASTERY_DECIMAL_COUNT = 8;

/** Copies the device's stats and favourites into the shape of `fetchExpectedStats`. */
export function getDeviceStats(device: TestDevice) {
  const { subjectStats, questionStats } = device.progress.stats;
  return {
    subjectStats: new Map(subjectStats),
    questionStats: new Map(questionStats),
    favouriteIds: device.favourites.favouriteIds,
  };
}

/** Returns the server's stats, as the argument of `expect(getDeviceStats(device)).toEqual`. */
export async function fetchExpectedStats(api: Api) {
  const { subjectStats, questionStats } = await api.getStats();
  return {
    subjectStats: new Map(
      subjectStats.map(({ subjectId, answered, correct, mastery }) => [
        subjectId,
        {
          answered,
          correct,
          mastery: expect.closeTo(mastery, MASTERY_DECIMAL_COUNT),
        },
      ]),
    ),
    questionStats: new Map(
      questionStats
        .filter(stat => stat.seenCount > 0)
        .map(
          ({
            questionId,
            seenCount,
            correctCount,
            missedCount,
            lastSeenAt,
            lastCorrect,
          }) => [
            questionId,
            { seenCount, correctCount, missedCount, lastSeenAt, lastCorrect },
          ],
        ),
    ),
    favouriteIds: new Set(
      questionStats.filter(stat => stat.favourite).map(stat => stat.questionId),
    ),
  };
}
