import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { FailureView } from '@/components/shell/FailureScreen';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { LoadingView } from '@/components/ui/StateView';
import { useReceipt } from '@/hooks/useStoredData';
import { hasOpenDraft } from '@/hooks/useTemporaryFileCleanup';
import type { Receipt } from '@/lib/receipts/types';

/** Loads the receipt that the route's `id` names. For a deleted receipt it returns to the list. */
export function ReceiptLoader({ children }: { children: (receipt: Receipt) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: receipt, isError, refetch } = useReceipt(id);
  const isDeleted = receipt === null;

  useFocusEffect(
    useCallback(() => {
      if (!isDeleted) return;
      // A draft lower in the stack would block the return to the list.
      if (hasOpenDraft()) router.back();
      else router.dismissTo('/');
    }, [isDeleted]),
  );

  if (receipt) return children(receipt);
  return (
    <Screen>
      <NavigationHeader />
      {isError ? <FailureView cause="unreadable" onRetry={() => void refetch()} /> : <LoadingView />}
    </Screen>
  );
}
