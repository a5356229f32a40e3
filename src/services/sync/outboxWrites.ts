import { splitIntoBatches } from '../../domain/collections';
import { MAX_RESET_ID_COUNT } from '../../domain/limits';
import type { TestSession } from '../../domain/progressTypes';
import { toSessionRequest } from '../api/conversions';
import type { OutboxWrite } from '../storage/Outbox';

export function createSessionWrite(session: TestSession): OutboxWrite {
  return {
    type: 'session',
    sessionId: session.id,
    session: toSessionRequest(session),
  };
}

/** Lists the deleted ids, so that a late or repeated reset cannot erase newer work. */
export function createResetWrites(
  sessionIds: string[],
  favouriteQuestionIds: string[],
): OutboxWrite[] {
  const sessionBatches = splitIntoBatches(sessionIds, MAX_RESET_ID_COUNT);
  const favouriteBatches = splitIntoBatches(
    favouriteQuestionIds,
    MAX_RESET_ID_COUNT,
  );
  const writeCount = Math.max(sessionBatches.length, favouriteBatches.length);
  return Array.from({ length: writeCount }, (_, index) => ({
    type: 'reset',
    keepFavourites: favouriteQuestionIds.length === 0,
    selection: {
      sessionIds: sessionBatches[index] ?? [],
      favouriteQuestionIds: favouriteBatches[index] ?? [],
    },
  }));
}
