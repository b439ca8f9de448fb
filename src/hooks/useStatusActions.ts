import { useTranslation } from 'react-i18next';

import type { AppContext } from '@/lib/receipts/appContext';
import { setItemStatus, setReceiptStatus } from '@/lib/receipts/setStatus';
import type { ReceiptItem, ReceiptSummary, ReturnStatus } from '@/lib/receipts/types';

import { showToast } from './useToastStore';
import { useWrite } from './useWrite';

/** Marks a receipt or one item returned, kept or open, and offers Undo in the toast. */
export function useStatusActions() {
  const { t } = useTranslation();
  const write = useWrite();

  const changeStatus = async (
    name: string,
    previousStatus: ReturnStatus,
    status: ReturnStatus,
    setStatus: (context: AppContext, status: ReturnStatus) => Promise<void>,
  ) => {
    const writeStatus = (value: ReturnStatus) => write('setStatus', (context) => setStatus(context, value));
    if (!(await writeStatus(status))) return;
    showToast({
      kind: 'success',
      message: t(`receipt.statusChanged.${status}`, { name }),
      onUndo: () => void writeStatus(previousStatus),
    });
  };

  return {
    markReceipt: (receipt: ReceiptSummary, status: ReturnStatus) =>
      changeStatus(receipt.merchant, receipt.status, status, (context, value) =>
        setReceiptStatus(context, receipt.id, value),
      ),
    markItem: (receiptId: string, item: ReceiptItem, status: ReturnStatus) =>
      changeStatus(item.name, item.status, status, (context, value) =>
        setItemStatus(context, receiptId, item.id, value),
      ),
  };
}
