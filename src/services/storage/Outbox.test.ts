import { MAX_ANSWER_BATCH_SIZE } from '../../domain/limits';
import { Outbox } from './Outbox';

it.each([
  [
    'ends at the first write that is not an answer',
    ['answer', 'answer', 'session', 'answer'],
    2,
  ],
  ['has one write when it is not an answer', ['favourite', 'favourite'], 1],
  [
    'does not exceed the limit of the API',
    Array(MAX_ANSWER_BATCH_SIZE + 1).fill('answer'),
    MAX_ANSWER_BATCH_SIZE,
  ],
])('a batch %s', (_, writeTypes, expectedLength) => {
  const outbox = new Outbox();
  const entries = outbox.createEntries(writeTypes.map(type => ({ type })));

  outbox.appendEntries(entries);

  expect(outbox.getNextBatch()).toEqual(entries.slice(0, expectedLength));
});
