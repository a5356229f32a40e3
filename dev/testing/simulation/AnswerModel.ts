import type { TestSession } from '../../../src/domain/progressTypes';
import type { Schemas } from '../../../src/services/api/Api';
import { buildSubmission } from '../deviceActions';
import type { TestDevice } from '../TestDevice';

function toAnswerKey(sessionId: string, questionId: string): string {
  return `${sessionId}/${questionId}`;
}

export function listAnswerKeys(sessions: TestSession[]): string[] {
  return sessions.flatMap(({ id, items }) =>
    items
      .filter(item => item.answer)
      .map(item => toAnswerKey(id, item.questionId)),
  );
}

/** Performs the user's answers and resets, and records which answers must survive. */
export class AnswerModel {
  /** Includes the answers whose Submit failed or was interrupted. */
  readonly attemptedKeys = new Set<string>();
  private readonly sessionIdsByConfirmedKey = new Map<string, string>();
  private readonly resetSessionIds = new Set<string>();
  private readonly uninstalledKeys = new Set<string>();

  async submitAnswer(
    device: TestDevice,
    session: TestSession,
    correct: boolean,
  ): Promise<void> {
    const submission = buildSubmission(device, session.id, correct);
    const key = toAnswerKey(
      session.id,
      session.items[submission.position]!.questionId,
    );
    this.attemptedKeys.add(key);
    await device.progress.submitAnswer(submission);
    this.sessionIdsByConfirmedKey.set(key, session.id);
  }

  /** A reset may delete any session that the device shows until the reset settles. */
  async resetHistory(
    device: TestDevice,
    keepFavourites: boolean,
  ): Promise<void> {
    const { progressStore } = device.userStores;
    const recordSessions = () =>
      progressStore
        .getState()
        .sessions.forEach(({ id }) => this.resetSessionIds.add(id));
    recordSessions();
    const unsubscribe = progressStore.subscribe(recordSessions);
    await device.progress.resetHistory({ keepFavourites }).finally(unsubscribe);
  }

  /** No app can keep the answers that were still queued when it was uninstalled. */
  recordUninstall(queuedAnswers: Schemas['AnswerRequest'][]): void {
    for (const { sessionId, questionId } of queuedAnswers) {
      this.uninstalledKeys.add(toAnswerKey(sessionId, questionId));
    }
  }

  listRequiredKeys(): string[] {
    return [...this.sessionIdsByConfirmedKey]
      .filter(
        ([key, sessionId]) =>
          !this.resetSessionIds.has(sessionId) &&
          !this.uninstalledKeys.has(key),
      )
      .map(([key]) => key);
  }
}
