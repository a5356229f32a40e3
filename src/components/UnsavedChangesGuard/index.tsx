import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
}

/** Asks before a form screen with changes closes, and closes the screen once it is saved. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved,
}: UnsavedChangesGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges && !isSaved, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    blockedAction && (
      <ConfirmDialog
        isDestructive
        icon={TriangleAlert}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
