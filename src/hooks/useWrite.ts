import { useTranslation } from 'react-i18next';

import type { AppContext } from '@/lib/receipts/appContext';

import { useAppContext } from './useAppContext';
import { useRefreshStoredData } from './useStoredData';
import { showToast } from './useToastStore';

/**
 * Returns the function that runs a use case which changes data. It resolves to whether the use case succeeded,
 * after the screens show the change. A failure is logged and shown.
 */
export function useWrite() {
  const context = useAppContext();
  const refreshStoredData = useRefreshStoredData();
  const { t } = useTranslation();

  return async (
    operation: string,
    write: (context: AppContext) => Promise<unknown>,
    failureMessage: string = t('common.writeFailed'),
  ): Promise<boolean> => {
    try {
      await write(context);
      return true;
    } catch (error) {
      context.errorLog.recordError(operation, error);
      showToast({ kind: 'problem', message: failureMessage });
      return false;
    } finally {
      await refreshStoredData();
    }
  };
}
