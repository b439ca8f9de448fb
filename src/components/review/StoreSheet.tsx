import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SearchField } from '@/components/ui/TextField';
import { IconTile, MonogramTile } from '@/components/ui/Tile';
import { useServices } from '@/hooks/useServices';
import { matchPolicies, searchStores } from '@/lib/policies/matchStore';
import type { Store } from '@/lib/policies/types';
import { MAX_NAME_LENGTH } from '@/lib/receipts/limits';
import type { ReceiptDraft } from '@/lib/receipts/types';

export type StoreChoice = Pick<ReceiptDraft, 'merchant' | 'policyId'>;

interface StoreSheetProps {
  initialQuery: string;
  onChoose: (store: StoreChoice) => void;
  onClose: () => void;
}

export function StoreSheet({ initialQuery, onChoose, onClose }: StoreSheetProps) {
  const { t } = useTranslation();
  const { policyCatalog } = useServices();
  const [query, setQuery] = useState(initialQuery);
  const typedName = query.trim();

  const chooseTypedName = () => {
    const [policy, ...otherPolicies] = matchPolicies(policyCatalog, typedName);
    const isUnique = policy !== undefined && otherPolicies.length === 0;
    onChoose(
      isUnique
        ? { merchant: policy.storeName, policyId: policy.id }
        : { merchant: typedName, policyId: null },
    );
  };

  const renderStores = (label: string, stores: Store[], isCovered: boolean) =>
    stores.length > 0 && (
      <Section label={label}>
        <RowGroup>
          {stores.map(({ id, storeName }) => (
            <Row
              key={id}
              title={storeName}
              leading={<MonogramTile name={storeName} />}
              indicator={null}
              onPress={() => onChoose({ merchant: storeName, policyId: isCovered ? id : null })}
            />
          ))}
        </RowGroup>
      </Section>
    );

  return (
    <Sheet
      title={t('receipt.store')}
      onClose={onClose}
      searchField={
        <SearchField
          label={t('review.storeSearch')}
          value={query}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={setQuery}
          onSubmitEditing={() => typedName !== '' && chooseTypedName()}
        />
      }
    >
      {renderStores(t('review.coveredStores'), searchStores(policyCatalog.policies, query), true)}
      {typedName !== '' && (
        <>
          {renderStores(t('review.otherStores'), searchStores(policyCatalog.uncoveredStores, query), false)}
          <RowGroup>
            <Row
              title={t('review.useStoreName', { name: typedName })}
              leading={<IconTile icon="create-outline" />}
              indicator={null}
              onPress={chooseTypedName}
            />
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
