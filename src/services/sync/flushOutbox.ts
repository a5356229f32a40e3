import type { Api } from '../api/Api';
import { isRefusal } from '../api/apiErrors';
import type { OutboxWrite } from '../storage/Outbox';
import type { SyncContext } from './syncContext';

const DROPPED_WRITE_MESSAGE = 'Dropped a write that the API refused';

type AnswerWrite = Extract<OutboxWrite, { type: 'answer' }>;

function callEndpoint(
  api: Api,
  write: Exclude<OutboxWrite, AnswerWrite>,
): Promise<void> {
  switch (write.type) {
    case 'session':
      return api.putSession(write.sessionId, write.session);
    case 'favourite':
      return api.putFavourite(write.questionId, write.favourite);
    case 'preferences':
      return api.putPreferences(write.preferences);
    case 'report':
      return api.putReport(write.questionId, write.report);
    case 'reset':
      return api.deleteHistory(write.keepFavourites, write.selection);
  }
}

async function sendAnswers(
  writes: AnswerWrite[],
  { client, logger }: SyncContext,
): Promise<void> {
  const answers = writes.map(write => write.answer);
  const { results } = await client.sendRequest(api => api.postAnswers(answers));
  results.forEach(({ outcome, reason }, index) => {
    if (outcome === 'rejected') {
      logger.warn(DROPPED_WRITE_MESSAGE, { reason, write: writes[index] });
    }
  });
}

/** `writes` is one write, or several answers. Resolves when each is acknowledged or dropped. */
async function sendBatch(
  writes: OutboxWrite[],
  context: SyncContext,
): Promise<void> {
  const otherWrite = writes.find(write => write.type !== 'answer');
  const answerWrites = writes.filter(write => write.type === 'answer');
  try {
    await (otherWrite
      ? context.client.sendRequest(api => callEndpoint(api, otherWrite))
      : sendAnswers(answerWrites, context));
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    if (writes.length === 1) {
      context.logger.warn(DROPPED_WRITE_MESSAGE, {
        reason: error.message,
        write: writes[0],
      });
      return;
    }
    // Sending the answers one by one limits the loss to those that the API refuses.
    for (const write of writes) {
      await sendBatch([write], context);
    }
  }
}

/** Sends the outbox in order until it is empty. A rejection leaves the unsent entries queued. */
export async function flushOutbox(context: SyncContext): Promise<void> {
  const { repository } = context;
  while (repository.outbox.size > 0) {
    const entries = repository.outbox.getNextBatch();
    const writes = entries.map(entry => entry.write);
    await sendBatch(writes, context);
    await repository.update(() => ({ sentEntries: entries }));
  }
}
