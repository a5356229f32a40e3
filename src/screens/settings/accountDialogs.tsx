import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { OptionRow } from '../../components/OptionRow';
import {
  useAuthStore,
  useProgressStore,
  useSyncStore,
} from '../../hooks/useStores';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export interface AccountDialogProps {
  /** Closes the dialog, runs `action`, and shows `successMessage` if it succeeds. */
  onConfirm: (action: () => Promise<void>, successMessage?: string) => void;
  onCancel: () => void;
}

export function SignOutDialog({
  onConfirm,
  onCancel,
}: AccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const signOut = useAuthStore(state => state.signOut);
  const hasPendingWrites = useSyncStore(state => state.pendingWriteCount > 0);
  return (
    <ConfirmDialog
      icon={LogOut}
      title={t('signOut.title')}
      message={t(
        hasPendingWrites ? 'signOut.pendingMessage' : 'signOut.message',
      )}
      confirmLabel={t('signOut.action')}
      onConfirm={() => onConfirm(signOut)}
      onCancel={onCancel}
    />
  );
}

export function ResetHistoryDialog({
  onConfirm,
  onCancel,
}: AccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const answeredCount = useProgressStore(state => state.stats.overall.answered);
  const resetHistory = useProgressStore(state => state.resetHistory);
  const requestSync = useSyncStore(state => state.requestSync);
  const [keepFavourites, setKeepFavourites] = useState(true);

  // A reset deletes only what this device knows, so other devices' tests are pulled first.
  useEffect(() => {
    requestSync();
  }, [requestSync]);

  return (
    <ConfirmDialog
      isDestructive
      icon={RotateCcw}
      title={t('reset.title')}
      message={t('reset.message', { count: answeredCount })}
      confirmLabel={t('reset.confirm')}
      onConfirm={() =>
        onConfirm(() => resetHistory({ keepFavourites }), t('reset.done'))
      }
      onCancel={onCancel}
    >
      <View style={styles.option}>
        <OptionRow
          role="checkbox"
          label={t('reset.deleteFavourites')}
          isSelected={!keepFavourites}
          onPress={() => setKeepFavourites(!keepFavourites)}
        />
      </View>
    </ConfirmDialog>
  );
}

export function DeleteAccountDialog({
  onConfirm,
  onCancel,
}: AccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useAuthStore(state => state.deleteAccount);
  return (
    <ConfirmDialog
      isDestructive
      icon={Trash}
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.confirm')}
      onConfirm={() => onConfirm(deleteAccount)}
      onCancel={onCancel}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
