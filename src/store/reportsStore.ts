import { createStore, type StoreApi } from 'zustand/vanilla';
import type { QuestionReport } from '../domain/progressTypes';
import { normalizeReportComment } from '../domain/reportComment';
import type { UserRepository } from '../services/storage/UserRepository';

export interface ReportsState {
  reportQuestion: (questionId: string, report: QuestionReport) => Promise<void>;
}

export type ReportsStore = StoreApi<ReportsState>;

export function createReportsStore(repository: UserRepository): ReportsStore {
  return createStore<ReportsState>()(() => ({
    reportQuestion(questionId, { reason, comment }) {
      const report = {
        reason,
        comment: normalizeReportComment(comment) || null,
      };
      return repository.update(() => ({
        queuedWrites: [{ type: 'report', questionId, report }],
      }));
    },
  }));
}
