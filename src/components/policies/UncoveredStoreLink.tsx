import { RowGroup } from '@/components/ui/Card';
import { useServices } from '@/hooks/useServices';
import { matchUncoveredStore } from '@/lib/policies/matchStore';

import { SourceRow } from './SourceRow';

/** Links to the policy page of a store that is not covered, where that page is known. */
export function UncoveredStoreLink({ merchant }: { merchant: string }) {
  const policyUrl = matchUncoveredStore(useServices().policyCatalog, merchant)?.policyUrl;
  if (!policyUrl) return null;
  return (
    <RowGroup>
      <SourceRow url={policyUrl} verifiedOn={null} />
    </RowGroup>
  );
}
