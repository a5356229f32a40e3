import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useContentStore } from '../../hooks/useStores';
import { formatRelativeTime } from '../../utils/formatting';

export function useContentUpdateLabel(): string | undefined {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const publishedAt = useContentStore(state => state.publishedAt);
  return publishedAt === null
    ? undefined
    : t('home.contentUpdated', { time: formatRelativeTime(publishedAt, now) });
}
