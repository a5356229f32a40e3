import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useContentQuery } from '../../hooks/queries/useContentQuery';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useContentStore } from '../../hooks/useStores';
import { useTheme } from '../../theme/theme';
import { formatRelativeTime } from '../../utils/formatting';
import { showToast } from '../../utils/toast';

export function ContentSyncRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useCurrentTime();
  const lastCheckedAt = useContentStore(state => state.lastCheckedAt);
  const { isFetching, isError, refetch } = useContentQuery();

  async function syncContent(): Promise<void> {
    const { isSuccess } = await refetch();
    if (isSuccess) {
      showToast('success', t('settings.contentUpToDate'));
    }
  }

  function getStatusProps(): {
    subtitle?: string;
    trailing: ReactElement | null;
  } {
    if (isFetching) {
      return {
        subtitle: t('settings.syncing'),
        trailing: <ActivityIndicator color={colors.textMuted} />,
      };
    }
    if (isError) {
      return {
        subtitle: t('settings.syncFailed'),
        trailing: <Icon icon={CircleAlert} color="danger" />,
      };
    }
    return {
      subtitle:
        lastCheckedAt === null
          ? undefined
          : t('settings.lastChecked', {
              time: formatRelativeTime(lastCheckedAt, now),
            }),
      trailing: null,
    };
  }

  return (
    <ListRow
      icon={RefreshCw}
      title={t('settings.syncContent')}
      onPress={syncContent}
      {...getStatusProps()}
    />
  );
}
