import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UncoveredStoreLink } from '@/components/policies/UncoveredStoreLink';
import { PrintedReturnNotices } from '@/components/receipts/PrintedReturnNotices';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/Screen';
import { useReviseReceipt } from '@/hooks/useReviseReceipt';
import { useServices } from '@/hooks/useServices';
import { useStatusActions } from '@/hooks/useStatusActions';
import { useToday } from '@/hooks/useToday';
import { endsBefore } from '@/lib/deadlines/compareDeadlines';
import { findDecidingResult } from '@/lib/deadlines/decidingResult';
import { isClosedStatus, resolveReceiptState } from '@/lib/deadlines/receiptState';
import type { MissingValue } from '@/lib/deadlines/types';
import { listShorterWindows } from '@/lib/deadlines/windowOptions';
import { convertToDraft } from '@/lib/drafts/createDraft';
import { findPolicy } from '@/lib/policies/matchStore';
import type { Receipt } from '@/lib/receipts/types';

import { CautionNotices } from './CautionNotices';
import { DeadlineCard } from './DeadlineCard';
import { DeleteButton } from './DeleteButton';
import { ItemList } from './ItemList';
import { PurchaseDetails } from './PurchaseDetails';
import { ReasoningPanel } from './ReasoningPanel';
import { ReceiptHeading } from './ReceiptHeading';
import { ShorterWindows } from './ShorterWindows';
import { StatusButtons } from './StatusButtons';

export function DetailScreen({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { markReceipt } = useStatusActions();
  const reviseReceipt = useReviseReceipt(receipt);
  const policy = findPolicy(useServices().policyCatalog, receipt.policyId);
  const state = resolveReceiptState(receipt, useToday());
  const draft = convertToDraft(receipt);
  const isClosed = isClosedStatus(state.displayStatus);
  const shorterWindows = isClosed ? [] : listShorterWindows(policy, draft);
  const { id } = receipt;

  const openEditor = (missingValue?: MissingValue) =>
    router.navigate({ pathname: '/receipts/[id]/edit', params: { id, missingValue } });
  const openPhotos = () => router.navigate({ pathname: '/receipts/[id]/photos', params: { id } });

  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title={t('detail.title')}
          action={
            <IconButton
              icon="create-outline"
              accessibilityLabel={t('detail.edit')}
              onPress={() => openEditor()}
            />
          }
        />
      }
      // A receipt whose items were closed one by one is reopened the same way.
      footer={
        (!isClosed || receipt.status !== 'open') && (
          <StatusButtons status={receipt.status} onChange={(status) => void markReceipt(receipt, status)} />
        )
      }
    >
      <ReceiptHeading receipt={receipt} onOpenPhotos={openPhotos} />
      <DeadlineCard
        receipt={receipt}
        state={state}
        hasEarlierWindow={shorterWindows.some(({ deadline }) => endsBefore(deadline, state.deadline))}
        onFillValue={openEditor}
      />
      {!isClosed && (
        <PrintedReturnNotices
          policy={policy}
          draft={draft}
          shouldListApplied={false}
          onEdit={reviseReceipt}
        />
      )}
      <ReasoningPanel
        reasoning={findDecidingResult(receipt, state.deadline).reasoning}
        source={receipt.policySnapshot}
      />
      {!receipt.policySnapshot && <UncoveredStoreLink merchant={receipt.merchant} />}
      {!isClosed && <CautionNotices receipt={receipt} />}
      <ItemList receipt={receipt} />
      <ShorterWindows options={shorterWindows} policy={policy} draft={draft} onEdit={reviseReceipt} />
      <PurchaseDetails receipt={receipt} policy={policy} />
      <Button
        label={t('detail.returnsDesk')}
        icon="barcode-outline"
        variant="secondary"
        onPress={openPhotos}
      />
      <DeleteButton receiptId={id} />
    </ScrollScreen>
  );
}
