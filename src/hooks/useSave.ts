import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/toast';
import { useDependencies } from './useDependencies';

/** Returns a function that runs a storage write, tells the user if it fails, and resolves to whether it succeeded. */
export function useSave(): (write: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const { logger } = useDependencies();

  return useCallback(
    async write => {
      try {
        await write();
        return true;
      } catch (error) {
        logger.warn('A storage write failed.', { error });
        showToast('error', t('errors.saveFailed'));
        return false;
      }
    },
    [logger, t],
  );
}
