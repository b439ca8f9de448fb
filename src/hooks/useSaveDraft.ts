import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPurchaseDateFlag } from '@/lib/drafts/purchaseDateFlag';
import { hasDuplicate } from '@/lib/receipts/queries';
import { saveReceipt } from '@/lib/receipts/saveReceipt';
import type { ReceiptDraft } from '@/lib/receipts/types';

import { useFormatters } from './useFormatters';
import { showToast } from './useToastStore';
import { useToday } from './useToday';
import { useWrite } from './useWrite';

type SaveState =
  { status: 'idle' | 'saving' | 'saved' } | { status: 'confirming'; draft: ReceiptDraft; concerns: string[] };

/**
 * Saves a valid draft, after the user confirms an unusual date or a duplicate. `storedDraft` is the receipt being
 * edited, whose unchanged values were confirmed when it was first saved.
 */
export function useSaveDraft(storedDraft: ReceiptDraft | null) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const write = useWrite();
  const [state, setState] = useState<SaveState>({ status: 'idle' });
  // A ref, because a second tap can arrive before the render that disables the button.
  const isSaving = useRef(false);

  const listConcerns = (draft: ReceiptDraft, isDuplicate: boolean) => {
    const { purchaseDate, merchant, totalCents } = draft;
    const isDateNew = purchaseDate !== storedDraft?.purchaseDate;
    const isIdentityNew =
      isDateNew || merchant !== storedDraft.merchant || totalCents !== storedDraft.totalCents;
    const flag = purchaseDate && isDateNew ? getPurchaseDateFlag(purchaseDate, today) : null;
    return [
      ...(purchaseDate && flag ? [t(`review.confirmDate.${flag}`, { date: formatDate(purchaseDate) })] : []),
      ...(isDuplicate && isIdentityNew ? [t('review.confirmDuplicate')] : []),
    ];
  };

  const saveDraft = async (draft: ReceiptDraft, isConfirmed = false) => {
    if (isSaving.current) return;
    isSaving.current = true;
    setState({ status: 'saving' });
    let concerns: string[] = [];
    const isWritten = await write(
      'saveReceipt',
      async (context) => {
        if (!isConfirmed) concerns = listConcerns(draft, await hasDuplicate(context, draft));
        if (concerns.length === 0) await saveReceipt(context, draft);
      },
      t('review.saveFailed'),
    );
    if (isWritten && concerns.length === 0) {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({ kind: 'success', message: t('review.saved') });
      return setState({ status: 'saved' });
    }
    isSaving.current = false;
    setState(isWritten ? { status: 'confirming', draft, concerns } : { status: 'idle' });
  };

  return { state, saveDraft, cancelConfirmation: () => setState({ status: 'idle' }) };
}
