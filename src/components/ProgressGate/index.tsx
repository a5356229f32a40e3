import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContentStore, useSyncStore } from '../../hooks/useStores';
import { ContentDownloadState } from '../ContentDownloadState';
import { RestoreState } from './RestoreState';

/** Shows its children once the questions and the account's history are on this device, so no figure is misleading. */
export function ProgressGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasContent = useContentStore(state => state.hasContent);
  const isRestored = useSyncStore(state => state.isRestored);

  if (!hasContent) {
    return <ContentDownloadState title={t('download.questionsTitle')} />;
  }
  return isRestored ? children : <RestoreState />;
}
