import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStore } from '../../hooks/useStores';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { NewTestButton } from '../NewTestButton';
import { Skeleton } from '../Skeleton';

/** A skeleton until the restore first fails. The failure then stays up through retries, so its buttons don't vanish. */
export function RestoreState(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStore(state => state.status);
  const requestSync = useSyncStore(state => state.requestSync);
  const [hasFailed, setHasFailed] = useState(false);

  if (status === 'failed' && !hasFailed) {
    setHasFailed(true);
  }
  if (!hasFailed) {
    return <Skeleton label={t('restore.inProgress')} />;
  }
  return (
    <EmptyState
      illustration="download"
      title={t('restore.failedTitle')}
      message={t('restore.failedMessage')}
    >
      <Button
        label={t('common.tryAgain')}
        isLoading={status === 'syncing'}
        onPress={requestSync}
      />
      <NewTestButton variant="secondary" />
    </EmptyState>
  );
}
