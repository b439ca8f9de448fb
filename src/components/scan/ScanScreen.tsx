import { router } from 'expo-router';
import { useState } from 'react';

import { ReceiptEditor, type ScanOutcome } from '@/components/review/ReceiptEditor';
import { useDraftEnvironment } from '@/hooks/useDraftEnvironment';
import { useTemporaryFileCleanup } from '@/hooks/useTemporaryFileCleanup';
import { createDraft, createEmptyDraft } from '@/lib/drafts/createDraft';
import type { ScannedPhoto } from '@/lib/drafts/scanPhoto';
import { appendPhoto } from '@/lib/forms/draftEdits';
import { parseReceipt } from '@/lib/parsing/parseReceipt';
import type { ReceiptDraft } from '@/lib/receipts/types';

import { PhotoScanner } from './PhotoScanner';

/** A new receipt, from the camera to Save. One route, so the draft never has to outlive a screen. */
export function ScanScreen() {
  useTemporaryFileCleanup();
  const environment = useDraftEnvironment();
  const [review, setReview] = useState<{ draft: ReceiptDraft; scan: ScanOutcome } | null>(null);

  const startReview = (rows: string[] | null, photo: ScannedPhoto | null) => {
    const parsed = rows && parseReceipt(rows, environment);
    const draft = parsed ? createDraft(parsed, environment) : createEmptyDraft(environment.createId());
    setReview({ draft: appendPhoto(draft, photo), scan: { parsed, photo } });
  };

  if (!review) return <PhotoScanner onFinish={startReview} onClose={router.back} />;
  return (
    <ReceiptEditor
      initialDraft={review.draft}
      scan={review.scan}
      onSaved={() => router.replace({ pathname: '/receipts/[id]', params: { id: review.draft.id } })}
    />
  );
}
