import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useSave } from '../../hooks/useSave';
import { showToast } from '../../utils/toast';
import {
  type AccountDialogProps,
  DeleteAccountDialog,
  ResetHistoryDialog,
  SignOutDialog,
} from './accountDialogs';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const saveChange = useSave();
  const [openDialog, setOpenDialog] = useState<
    'signOut' | 'reset' | 'deleteAccount' | null
  >(null);

  const dialogProps: AccountDialogProps = {
    onCancel: () => setOpenDialog(null),
    onConfirm: async (action, successMessage) => {
      setOpenDialog(null);
      const isSaved = await saveChange(action);
      if (isSaved && successMessage) {
        showToast('success', successMessage);
      }
    },
  };

  return (
    <View>
      <RowGroup>
        <ListRow
          icon={LogOut}
          title={t('signOut.action')}
          trailing={null}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          isDestructive
          icon={RotateCcw}
          title={t('reset.action')}
          trailing={null}
          onPress={() => setOpenDialog('reset')}
        />
        <ListRow
          isDestructive
          icon={Trash}
          title={t('deleteAccount.action')}
          trailing={null}
          onPress={() => setOpenDialog('deleteAccount')}
        />
      </RowGroup>
      {openDialog === 'signOut' && <SignOutDialog {...dialogProps} />}
      {openDialog === 'reset' && <ResetHistoryDialog {...dialogProps} />}
      {openDialog === 'deleteAccount' && (
        <DeleteAccountDialog {...dialogProps} />
      )}
    </View>
  );
}
