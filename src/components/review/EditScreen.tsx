import { router } from 'expo-router';
import { useState } from 'react';

import { useTemporaryFileCleanup } from '@/hooks/useTemporaryFileCleanup';
import type { MissingValue } from '@/lib/deadlines/types';
import { convertToDraft } from '@/lib/drafts/createDraft';
import type { Receipt } from '@/lib/receipts/types';

import { ReceiptEditor } from './ReceiptEditor';

export function EditScreen({ receipt, missingValue }: { receipt: Receipt; missingValue?: MissingValue }) {
  const [initialDraft] = useState(() => convertToDraft(receipt));
  useTemporaryFileCleanup();
  return (
    <ReceiptEditor
      initialDraft={initialDraft}
      scan={null}
      initialMissingValue={missingValue}
      onSaved={router.back}
    />
  );
}
