import { createStore, type StoreApi } from 'zustand/vanilla';

export type Notice =
  | 'contentSyncFailed'
  | 'signedOutWithPendingWrites'
  | 'accountDeletedElsewhere'
  | 'accountDeletionExpired';

export interface NoticeState {
  /** The events that the user has not been told about yet, each once. */
  notices: Notice[];
  addNotice: (notice: Notice) => void;
  clearNotices: () => void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>()((set, get) => ({
    notices: [],
    addNotice(notice) {
      if (!get().notices.includes(notice)) {
        set({ notices: [...get().notices, notice] });
      }
    },
    clearNotices() {
      if (get().notices.length > 0) {
        set({ notices: [] });
      }
    },
  }));
}
