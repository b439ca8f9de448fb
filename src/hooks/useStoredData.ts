import { QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

import type { AppContext } from '@/lib/receipts/appContext';
import { getNextReminderTime, getReceipt, listReceipts } from '@/lib/receipts/queries';
import { listStorePreferences } from '@/lib/settings/storePreferences';

import { useAppContext } from './useAppContext';

const STORED_DATA_KEY = 'storedData';

/** Every query reads the device, so none waits for a network, and a result is fresh until a write invalidates it. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

function useStoredQuery<Data>(name: string, id: string | null, read: (context: AppContext) => Promise<Data>) {
  const context = useAppContext();
  return useQuery({
    queryKey: [STORED_DATA_KEY, name, id],
    queryFn: () =>
      read(context).catch((error: unknown) => {
        context.errorLog.recordError(name, error);
        throw error;
      }),
  });
}

/** Returns a function that reads every mounted query again. */
export function useRefreshStoredData() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [STORED_DATA_KEY] });
}

export const useReceiptList = () => useStoredQuery('listReceipts', null, listReceipts);

export const useReceipt = (id: string) =>
  useStoredQuery('getReceipt', id, (context) => getReceipt(context, id));

export const useNextReminderTime = (id: string) =>
  useStoredQuery('getNextReminderTime', id, (context) => getNextReminderTime(context, id)).data ?? null;

export const useStorePreferences = () => useStoredQuery('listStorePreferences', null, listStorePreferences);

export const usePhotoUri = (fileName: string) =>
  useStoredQuery('getPhotoUri', fileName, ({ photoStorage }) => photoStorage.getPhotoUri(fileName));

export const useNotificationPermission = () =>
  useStoredQuery('getPermissionStatus', null, ({ reminderScheduler }) =>
    reminderScheduler.getPermissionStatus(),
  ).data;
