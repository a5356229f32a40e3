import { compareStrings } from './collections';
import type { TestItem, TestSession } from './progressTypes';

type Sessions = ReadonlyMap<string, TestSession>;

function compareNewestFirst(left: TestSession, right: TestSession): number {
  return (
    compareStrings(right.startedAt, left.startedAt) ||
    compareStrings(right.id, left.id)
  );
}

/** Returns the index of the first unanswered item, or of the last item when all are answered. */
export function getCurrentIndex(session: TestSession): number {
  const index = session.items.findIndex(item => item.answer === null);
  return index === -1 ? session.items.length - 1 : index;
}

/** Returns the sessions in progress, newest first. Two devices can each have started one. */
export function listInProgressSessions(sessions: Sessions): TestSession[] {
  return [...sessions.values()]
    .filter(session => session.status === 'inProgress')
    .sort(compareNewestFirst);
}

export function findResumableSession(
  sessions: Sessions,
): TestSession | undefined {
  return listInProgressSessions(sessions)[0];
}

/** Returns the completed and abandoned sessions that have an answer, newest first. */
export function listPastSessions(sessions: Sessions): TestSession[] {
  return [...sessions.values()]
    .filter(
      session =>
        session.status !== 'inProgress' &&
        session.items.some(item => item.answer !== null),
    )
    .sort(compareNewestFirst);
}

export function findLatestAnsweredItem(
  sessions: Sessions,
  questionId: string,
): TestItem | undefined {
  let latestItem: TestItem | undefined;
  let latestAnsweredAt = '';
  for (const session of sessions.values()) {
    const item = session.items.find(
      candidate => candidate.questionId === questionId,
    );
    if (item?.answer && item.answer.answeredAt > latestAnsweredAt) {
      latestItem = item;
      latestAnsweredAt = item.answer.answeredAt;
    }
  }
  return latestItem;
}
