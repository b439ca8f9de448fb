import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Pill, PillGroup } from '@/components/ui/Pill';
import { SelectField } from '@/components/ui/SelectField';
import { useDraftEnvironment } from '@/hooks/useDraftEnvironment';
import type { ReceiptForm } from '@/hooks/useReceiptForm';
import { applyStore } from '@/lib/drafts/applyStore';
import type { ParsedReceipt } from '@/lib/parsing/types';

import { type StoreChoice, StoreSheet } from './StoreSheet';

export function StoreField({ form, parsed }: { form: ReceiptForm; parsed: ParsedReceipt | null }) {
  const { t } = useTranslation();
  const environment = useDraftEnvironment();
  const { merchant } = form.values;

  const chooseStore = (store: StoreChoice) => {
    form.setOpenSheet(null);
    form.editDraft((draft) => applyStore(draft, store, environment));
  };

  const policyChip = form.policy
    ? { label: t('review.policyFound'), tone: 'success' as const }
    : { label: t('review.noPolicy'), tone: 'textMuted' as const };

  return (
    <>
      <SelectField
        label={t('receipt.store')}
        value={merchant || null}
        placeholder={t('review.chooseStore')}
        chip={form.isStoreKnown ? policyChip : undefined}
        error={form.getError('merchant')}
        warning={parsed && !merchant ? t('review.notRead') : undefined}
        onPress={() => form.setOpenSheet('merchant')}
      />
      {form.storeCandidates.length > 0 && (
        <Notice
          icon="help-circle-outline"
          title={t('review.severalStoresTitle')}
          message={t('review.severalStoresMessage')}
        >
          <PillGroup>
            {form.storeCandidates.map(({ id, storeName }) => (
              <Pill
                key={id}
                label={storeName}
                onPress={() => chooseStore({ merchant: storeName, policyId: id })}
              />
            ))}
          </PillGroup>
        </Notice>
      )}
      {form.openSheet === 'merchant' && (
        <StoreSheet
          initialQuery={form.policy ? '' : merchant}
          onChoose={chooseStore}
          onClose={() => form.setOpenSheet(null)}
        />
      )}
    </>
  );
}
