import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { useServices } from '@/hooks/useServices';
import { matchUncoveredStore } from '@/lib/policies/matchStore';

import { SourceRow } from './SourceRow';

/** Says that the store has no verified policy, and links to its own page where that is known. */
export function UncoveredStoreNotice({ merchant }: { merchant: string }) {
  const { t } = useTranslation();
  const policyUrl = matchUncoveredStore(useServices().policyCatalog, merchant)?.policyUrl;
  return (
    <>
      <Note icon="information-circle-outline" text={t('deadline.missingReason.policy')} />
      {policyUrl && (
        <RowGroup>
          <SourceRow url={policyUrl} verifiedOn={null} />
        </RowGroup>
      )}
    </>
  );
}
