import { MAX_RESET_ID_COUNT } from '../../domain/limits';
import { createResetWrites } from './outboxWrites';

it('splits a reset that lists more ids than one request allows', () => {
  const sessionIds = Array.from(
    { length: MAX_RESET_ID_COUNT + 1 },
    (_, index) => `session-${index}`,
  );

  const writes = createResetWrites(sessionIds, ['question']);

  expect(writes.map(write => write.selection)).toEqual([
    { sessionIds: sessionIds.slice(0, -1), favouriteQuestionIds: ['question'] },
    { sessionIds: sessionIds.slice(-1), favouriteQuestionIds: [] },
  ]);
});

it('queues nothing for a reset that deletes nothing', () => {
  expect(createResetWrites([], [])).toEqual([]);
});
