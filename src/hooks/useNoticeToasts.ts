import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/toast';
import { useAuthStore, useNoticeStore } from './useStores';

/** Shows the notices that background work raises. Simultaneous notices share one toast. */
export function useNoticeToasts(): void {
  const { t } = useTranslation();
  const notices = useNoticeStore(state => state.notices);
  const clearNotices = useNoticeStore(state => state.clearNotices);
  // The welcome screen's buttons occupy the bottom edge.
  const position = useAuthStore(state => (state.account ? 'bottom' : 'top'));

  useEffect(() => {
    if (notices.length > 0) {
      showToast(
        'info',
        notices.map(notice => t(`notices.${notice}`)).join('\n'),
        { position },
      );
      clearNotices();
    }
  }, [notices, clearNotices, position, t]);
}
