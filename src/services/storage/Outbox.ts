import { MAX_ANSWER_BATCH_SIZE } from '../../domain/limits';
import type { Schemas } from '../api/Api';

export type OutboxWrite =
  | { type: 'session'; sessionId: string; session: Schemas['SessionRequest'] }
  | { type: 'answer'; answer: Schemas['AnswerRequest'] }
  | { type: 'favourite'; questionId: string; favourite: boolean }
  | { type: 'preferences'; preferences: Schemas['Preferences'] }
  | { type: 'report'; questionId: string; report: Schemas['ReportRequest'] }
  | {
      type: 'reset';
      keepFavourites: boolean;
      selection: Schemas['HistoryResetRequest'];
    };

export interface OutboxEntry {
  sequenceNumber: number;
  write: OutboxWrite;
}

function countAnswers(entries: readonly OutboxEntry[]): number {
  return entries.filter(entry => entry.write.type === 'answer').length;
}

/** The in-memory copy of the stored queue of writes, oldest first. */
export class Outbox {
  answerCount = 0;
  private readonly entries: OutboxEntry[] = [];

  get size(): number {
    return this.entries.length;
  }

  /** Numbers `writes` to follow the queued entries, without appending them. */
  createEntries(writes: readonly OutboxWrite[]): OutboxEntry[] {
    const firstNumber = (this.entries.at(-1)?.sequenceNumber ?? 0) + 1;
    return writes.map((write, index) => ({
      sequenceNumber: firstNumber + index,
      write,
    }));
  }

  appendEntries(entries: readonly OutboxEntry[]): void {
    entries.forEach(entry => this.entries.push(entry));
    this.answerCount += countAnswers(entries);
  }

  /** Returns the entries of the next request: the leading answers, or else the oldest entry. */
  getNextBatch(): OutboxEntry[] {
    const entries = this.entries.slice(0, MAX_ANSWER_BATCH_SIZE);
    const endIndex = entries.findIndex(entry => entry.write.type !== 'answer');
    return endIndex === -1 ? entries : entries.slice(0, Math.max(endIndex, 1));
  }

  removeOldestEntries(count: number): void {
    this.answerCount -= countAnswers(this.entries.splice(0, count));
  }
}
