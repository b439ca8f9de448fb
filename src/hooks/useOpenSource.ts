import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { showToast } from './useToastStore';

/** Returns the function that opens a store's policy page in the in-app browser: the app's only network use. */
export function useOpenSource() {
  const { errorLog } = useServices();
  const { t } = useTranslation();

  return async (url: string) => {
    try {
      const { isInternetReachable } = await getNetworkStateAsync();
      const reportOffline = () => {
        if (isInternetReachable === false) showToast({ kind: 'problem', message: t('policies.offline') });
      };
      reportOffline();
      await openBrowserAsync(url);
      // On iOS the browser covers the first toast, and the call resolves when the browser closes.
      reportOffline();
    } catch (error) {
      errorLog.recordError('openSource', error);
      showToast({ kind: 'problem', message: t('policies.browserFailed') });
    }
  };
}
