import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAuthStore, useSyncStore } from '../../hooks/useStores';
import { useTheme } from '../../theme/theme';

export function BackupStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const email = useAuthStore(state => state.account?.email ?? '');
  const { status, pendingWriteCount, pendingAnswerCount, requestSync } =
    useSyncStore(state => state);
  const accountProps = { icon: User, title: email, isTitleSingleLine: true };

  if (pendingWriteCount === 0) {
    return (
      <ListRow
        {...accountProps}
        subtitle={t('settings.backedUp')}
        trailing={<Icon icon={CloudCheck} color="success" />}
      />
    );
  }
  if (status === 'syncing') {
    return (
      <ListRow
        {...accountProps}
        subtitle={t('settings.backingUp')}
        trailing={<ActivityIndicator color={colors.textMuted} />}
      />
    );
  }
  return (
    <ListRow
      {...accountProps}
      subtitle={
        pendingAnswerCount > 0
          ? t('settings.answersPending', { count: pendingAnswerCount })
          : t('settings.changesPending')
      }
      trailing={<Icon icon={CloudAlert} color="danger" />}
      onPress={() => requestSync()}
    />
  );
}
