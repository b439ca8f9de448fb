import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { MonogramTile } from '@/components/ui/Tile';
import type { ReturnPolicy } from '@/lib/policies/types';

import { PolicyRules } from './PolicyRules';
import { SourceRow } from './SourceRow';

function NoteList({ label, icon, texts }: { label: string; icon: IconName; texts: string[] }) {
  if (texts.length === 0) return null;
  return (
    <Section label={label}>
      <Card>
        {texts.map((text) => (
          <Note key={text} icon={icon} tone="textSecondary" text={text} />
        ))}
      </Card>
    </Section>
  );
}

/** Everything that is bundled about one store. */
export function PolicySheet({ policy, onClose }: { policy: ReturnPolicy; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={policy.storeName} leading={<MonogramTile name={policy.storeName} />} onClose={onClose}>
      <PolicyRules policy={policy} />
      {policy.hasUnverifiedSeasonalRule && (
        <Note icon="gift-outline" text={t('policies.unverifiedSeasonalRule')} />
      )}
      <NoteList
        label={t('policies.conditions')}
        icon="information-circle-outline"
        texts={policy.conditionIds.map((id) => t(`policyTerms.conditions.${id}`))}
      />
      <NoteList
        label={t('policies.notReturnable')}
        icon="ban-outline"
        texts={policy.nonReturnableIds.map((id) => t(`policyTerms.nonReturnables.${id}`))}
      />
      <RowGroup>
        <SourceRow url={policy.sourceUrl} verifiedOn={policy.verifiedOn} />
      </RowGroup>
      <Note icon="shield-checkmark-outline" text={t('policies.method')} />
    </Sheet>
  );
}
