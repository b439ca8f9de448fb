import { useTranslation } from 'react-i18next';

import { convertToDraft } from '@/lib/drafts/createDraft';
import { saveReceipt } from '@/lib/receipts/saveReceipt';
import type { Receipt, ReceiptDraft } from '@/lib/receipts/types';

import { showToast } from './useToastStore';
import { useWrite } from './useWrite';

/** Returns the function that saves a one-tap change to `receipt`'s deadline, and offers Undo in the toast. */
export function useReviseReceipt(receipt: Receipt) {
  const { t } = useTranslation();
  const write = useWrite();
  const saveDraft = (draft: ReceiptDraft) => write('saveReceipt', (context) => saveReceipt(context, draft));

  return async (edit: (draft: ReceiptDraft) => ReceiptDraft) => {
    const draft = convertToDraft(receipt);
    if (!(await saveDraft(edit(draft)))) return;
    showToast({ kind: 'success', message: t('detail.deadlineUpdated'), onUndo: () => void saveDraft(draft) });
  };
}
