import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContentStore, useSyncStore } from '../../hooks/useStores';
import { Button } from '../Button';
import { ContentDownloadState } from '../ContentDownloadState';
import { EmptyState } from '../EmptyState';
import { NewTestButton } from '../NewTestButton';
import { Skeleton } from '../Skeleton';

/** Shows its children once the questions and the account's history are on this device, so no figure is misleading. */
export function ProgressGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasContent = useContentStore(state => state.hasContent);
  const isRestored = useSyncStore(state => state.isRestored);
  const hasRestoreFailed = useSyncStore(
    state => !state.isRestored && state.status === 'failed',
  );
  const requestSync = useSyncStore(state => state.requestSync);

  if (!hasContent) {
    return <ContentDownloadState title={t('download.questionsTitle')} />;
  }
  if (hasRestoreFailed) {
    return (
      <EmptyState
        illustration="download"
        title={t('restore.failedTitle')}
        message={t('restore.failedMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={requestSync} />
        <NewTestButton variant="secondary" />
      </EmptyState>
    );
  }
  return isRestored ? children : <Skeleton label={t('restore.inProgress')} />;
}
