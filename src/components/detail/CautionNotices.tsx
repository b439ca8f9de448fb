import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Pill, PillGroup } from '@/components/ui/Pill';
import { useOpenSource } from '@/hooks/useOpenSource';
import type { Receipt } from '@/lib/receipts/types';

/** What the app cannot be sure of about this receipt's policy, each with the link to check it. */
export function CautionNotices({ receipt: { policySnapshot } }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const openSource = useOpenSource();
  return policySnapshot?.cautions.map((caution) => (
    <Notice
      key={caution}
      icon={caution === 'outdatedPolicy' ? 'time-outline' : 'gift-outline'}
      tone={caution === 'outdatedPolicy' ? 'warning' : 'info'}
      title={t(`detail.cautions.${caution}.title`)}
      message={t(`detail.cautions.${caution}.message`, { storeName: policySnapshot.storeName })}
    >
      <PillGroup>
        <Pill
          icon="open-outline"
          label={t('policies.openSource')}
          onPress={() => void openSource(policySnapshot.sourceUrl)}
        />
      </PillGroup>
    </Notice>
  ));
}
