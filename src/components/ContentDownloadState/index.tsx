import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContentQuery } from '../../hooks/queries/useContentQuery';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IllustrationName } from '../Illustration';
import { Skeleton } from '../Skeleton';

interface ContentDownloadStateProps {
  title: string;
  illustration?: IllustrationName;
}

/** Replaces content that is not cached: a skeleton while it downloads, and a retry otherwise. */
export function ContentDownloadState({
  title,
  illustration = 'download',
}: ContentDownloadStateProps): ReactElement {
  const { t } = useTranslation();
  const { isFetching, refetch } = useContentQuery();

  if (isFetching) {
    return <Skeleton label={t('download.inProgress')} />;
  }
  return (
    <EmptyState
      illustration={illustration}
      title={title}
      message={t('download.message')}
    >
      <Button label={t('common.tryAgain')} onPress={refetch} />
    </EmptyState>
  );
}
