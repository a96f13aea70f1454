import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageWriteError } from '@/data/errors';
import { useToast } from '@/ui/overlays/useToast';

/**
 * Returns a function that runs a write and returns whether it was stored. A failed write shows a
 * message, and the caller keeps its form or screen open.
 */
export function useSave(): (write: () => void) => boolean {
  const { t } = useTranslation();
  const { showToast, hideToast } = useToast();
  return useCallback(
    write => {
      // A pending undo restores older values, so it would overwrite this write.
      hideToast();
      try {
        write();
        return true;
      } catch (error) {
        if (!(error instanceof StorageWriteError)) {
          throw error;
        }
        showToast({ message: t('common.saveFailed') });
        return false;
      }
    },
    [showToast, hideToast, t],
  );
}
