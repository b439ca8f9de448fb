import { useTranslation } from 'react-i18next';

import { Field, FieldPair } from '@/components/ui/Field';
import { Pill, PillGroup } from '@/components/ui/Pill';
import { TextField } from '@/components/ui/TextField';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReceiptForm } from '@/hooks/useReceiptForm';
import { useToday } from '@/hooks/useToday';
import { getPurchaseDateFlag } from '@/lib/drafts/purchaseDateFlag';
import type { ParsedReceipt } from '@/lib/parsing/types';

import { CurrencyButton } from './CurrencyButton';
import { DateField } from './DateField';

export function PurchaseFields({ form, parsed }: { form: ReceiptForm; parsed: ParsedReceipt | null }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { purchaseDate, totalText, currency } = form.values;
  const notReadWarning = parsed ? t('review.notRead') : undefined;
  const dateFlag = purchaseDate && getPurchaseDateFlag(purchaseDate, today);
  const flagWarning = dateFlag ? t(`review.dateFlags.${dateFlag}`) : undefined;
  const dateCandidates = purchaseDate === null ? (parsed?.purchaseDateCandidates ?? []) : [];

  return (
    <>
      <FieldPair>
        <DateField
          form={form}
          name="purchaseDate"
          label={t('receipt.purchaseDate')}
          warning={purchaseDate === null ? notReadWarning : flagWarning}
        />
        <TextField
          label={t('receipt.total')}
          value={totalText}
          inputMode="decimal"
          placeholder="0.00"
          error={form.getError('totalText')}
          warning={totalText === '' ? notReadWarning : undefined}
          trailing={
            <CurrencyButton currency={currency} onChange={(code) => form.setFields({ currency: code })} />
          }
          onChangeText={(text) => form.setFields({ totalText: text })}
        />
      </FieldPair>
      {dateCandidates.length > 0 && (
        <Field label={t('calendar.foundOnReceipt')}>
          <PillGroup>
            {dateCandidates.map((date) => (
              <Pill
                key={date}
                label={formatDate(date)}
                onPress={() => form.setFields({ purchaseDate: date })}
              />
            ))}
          </PillGroup>
        </Field>
      )}
    </>
  );
}
