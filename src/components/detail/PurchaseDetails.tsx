import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PolicySheet } from '@/components/policies/PolicySheet';
import { RowGroup } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { RowIcon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useFormatters';
import { formatCard } from '@/lib/formatting/formatters';
import type { ReturnPolicy } from '@/lib/policies/types';
import type { Receipt } from '@/lib/receipts/types';

export function PurchaseDetails({ receipt, policy }: { receipt: Receipt; policy: ReturnPolicy | null }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isPolicyOpen, setIsPolicyOpen] = useState(false);
  const { purchaseDate, deliveryDate, cardLast4 } = receipt;

  return (
    <Section label={t('detail.details')}>
      <RowGroup>
        <FactRow
          icon="calendar-outline"
          label={t('receipt.purchaseDate')}
          value={purchaseDate ? formatDate(purchaseDate) : t('status.unknown')}
        />
        {deliveryDate && (
          <FactRow icon="cube-outline" label={t('receipt.deliveryDate')} value={formatDate(deliveryDate)} />
        )}
        {cardLast4 && <FactRow icon="card-outline" label={t('receipt.card')} value={formatCard(cardLast4)} />}
        {policy && (
          <Row
            leading={<RowIcon name="document-text-outline" />}
            title={t('detail.storeConditions')}
            subtitle={t('detail.storeConditionsHint', { storeName: policy.storeName })}
            onPress={() => setIsPolicyOpen(true)}
          />
        )}
      </RowGroup>
      {policy && isPolicyOpen && <PolicySheet policy={policy} onClose={() => setIsPolicyOpen(false)} />}
    </Section>
  );
}
