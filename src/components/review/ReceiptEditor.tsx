import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PrintedReturnNotices } from '@/components/receipts/PrintedReturnNotices';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/Screen';
import { useReceiptForm } from '@/hooks/useReceiptForm';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { showToast } from '@/hooks/useToastStore';
import type { MissingValue } from '@/lib/deadlines/types';
import type { ScannedPhoto } from '@/lib/drafts/scanPhoto';
import type { ParsedReceipt } from '@/lib/parsing/types';
import type { ReceiptDraft } from '@/lib/receipts/types';

import { CardField } from './CardField';
import { DeadlineOptions } from './DeadlineOptions';
import { DeadlinePreview } from './DeadlinePreview';
import { DiscardGuard } from './DiscardGuard';
import { ItemsEditor } from './ItemsEditor';
import { PhotoNotice } from './PhotoNotice';
import { PhotosEditor } from './PhotosEditor';
import { PurchaseFields } from './PurchaseFields';
import { StoreField } from './StoreField';

export interface ScanOutcome {
  /** Null when the details are typed by hand. */
  parsed: ParsedReceipt | null;
  photo: ScannedPhoto | null;
}

interface ReceiptEditorProps {
  initialDraft: ReceiptDraft;
  /** Null when a saved receipt is being edited. */
  scan: ScanOutcome | null;
  /** The value that the user came here to fill in. */
  initialMissingValue?: MissingValue;
  onSaved: () => void;
}

/** Review and Edit. */
export function ReceiptEditor({ initialDraft, scan, initialMissingValue, onSaved }: ReceiptEditorProps) {
  const { t } = useTranslation();
  const parsed = scan?.parsed ?? null;
  const form = useReceiptForm(initialDraft, parsed?.policyIds ?? [], initialMissingValue);
  const { state, saveDraft, cancelConfirmation } = useSaveDraft(scan ? null : initialDraft);
  const [latestPhoto, setLatestPhoto] = useState(scan?.photo ?? null);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const isSaved = state.status === 'saved';

  // In an effect, so that the discard guard is off before the navigation starts.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  const submitForm = () => {
    Keyboard.dismiss();
    return form.submit(saveDraft, (fieldNames) => {
      // The card is the only field below the items.
      if (fieldNames.every((name) => name === 'cardText')) scrollView.current?.scrollToEnd();
      else scrollView.current?.scrollTo({ y: 0 });
      showToast({ kind: 'problem', message: t('review.fixErrors') });
    });
  };

  // Items without a total are the top of a long receipt. Add photo comes next, so it goes above those items.
  const isPartialScan = parsed !== null && parsed.totalCents === null && parsed.items.length > 0;
  const photosEditor = <PhotosEditor form={form} onPhotoScanned={setLatestPhoto} />;

  return (
    <ScrollScreen
      scrollRef={scrollView}
      header={<NavigationHeader exit="close" title={t(scan ? 'review.title' : 'review.editTitle')} />}
      footer={
        <Button label={t('review.save')} isBusy={state.status === 'saving' || isSaved} onPress={submitForm} />
      }
    >
      <DeadlinePreview form={form} />
      <PrintedReturnNotices
        policy={form.policy}
        draft={form.draft}
        shouldListApplied
        onEdit={form.editDraft}
      />
      <PhotoNotice photo={latestPhoto} />
      <StoreField form={form} parsed={parsed} />
      <PurchaseFields form={form} parsed={parsed} />
      <DeadlineOptions form={form} />
      {isPartialScan && photosEditor}
      <ItemsEditor form={form} isScanned={parsed !== null} />
      <CardField form={form} />
      {!isPartialScan && photosEditor}
      {state.status === 'confirming' && (
        <Dialog
          title={t('review.confirmTitle')}
          message={state.concerns.join('\n\n')}
          confirmLabel={t('review.saveAnyway')}
          cancelLabel={t('review.keepEditing')}
          onConfirm={() => void saveDraft(state.draft, true)}
          onCancel={cancelConfirmation}
        />
      )}
      <DiscardGuard hasUnsavedWork={!isSaved && (form.isDirty || Boolean(scan?.photo))} />
    </ScrollScreen>
  );
}
