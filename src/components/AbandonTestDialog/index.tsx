import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentIndex } from '../../domain/testSession';
import type { TestLauncher } from '../../hooks/useTestLauncher';
import { ConfirmDialog } from '../ConfirmDialog';

export function AbandonTestDialog({
  prompt,
}: {
  prompt: TestLauncher['abandonPrompt'];
}): ReactElement | null {
  const { t } = useTranslation();
  return (
    prompt && (
      <ConfirmDialog
        icon={TriangleAlert}
        title={t('abandon.title')}
        message={t('abandon.message', {
          current: getCurrentIndex(prompt.session) + 1,
          total: prompt.session.items.length,
        })}
        confirmLabel={t('abandon.confirm')}
        onConfirm={prompt.confirm}
        onCancel={prompt.cancel}
      />
    )
  );
}
