import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import type { ReceiptForm } from '@/hooks/useReceiptForm';

import { WindowOptionList } from './WindowOptionList';

/** The window of a receipt without items, at a store that has more than one. */
export function ReceiptWindowField({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation();
  const { describeCategory } = useDeadlineTexts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!form.policy?.categoryRules.length || form.values.manualMode !== 'none') return null;
  return (
    <>
      <SelectField
        label={t('deadline.returnWindow')}
        value={describeCategory(form.evaluation.category)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('deadline.returnWindow')} onClose={() => setIsSheetOpen(false)}>
          <WindowOptionList
            form={form}
            item={null}
            onSelect={(categoryChoice) => {
              setIsSheetOpen(false);
              form.setFields({ categoryChoice });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
