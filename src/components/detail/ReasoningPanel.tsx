import { useTranslation } from 'react-i18next';

import { SourceRow } from '@/components/policies/SourceRow';
import { RowGroup } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { RowIcon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReasoningStep } from '@/lib/deadlines/types';
import type { PolicySnapshot } from '@/lib/receipts/types';

import { CalculationRow } from './CalculationRow';

interface StepRowProps {
  step: ReasoningStep;
  storeName: string | undefined;
  isFinal: boolean;
}

function StepRow({ step, storeName, isFinal }: StepRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { describeWindow, describeCategory, describeProgram } = useDeadlineTexts();

  switch (step.key) {
    case 'manual':
      return <FactRow icon="person-outline" label={t('reasoning.deadline')} value={t('reasoning.manual')} />;
    case 'manualDate':
      return <FactRow icon="calendar-outline" label={t('reasoning.lastDay')} value={formatDate(step.date)} />;
    case 'window': {
      const windowText = describeWindow(step.windowDays);
      const category =
        step.category === 'deliveredOrder' ? t('reasoning.deliveredOrder') : describeCategory(step.category);
      const rule =
        step.category === 'standard'
          ? windowText
          : t('reasoning.categoryWindow', { category, window: windowText });
      return (
        <FactRow icon="storefront-outline" label={t('reasoning.policy')} value={`${storeName} · ${rule}`} />
      );
    }
    case 'membershipWindow':
      return (
        <FactRow
          icon="ribbon-outline"
          label={describeProgram(step.programName)}
          value={describeWindow(step.windowDays)}
        />
      );
    case 'membershipExtraDays':
      return (
        <FactRow
          icon="ribbon-outline"
          label={describeProgram(step.programName)}
          value={t('reasoning.extraDays', { count: step.extraDays })}
        />
      );
    case 'membershipExcluded':
      return (
        <FactRow
          icon="ribbon-outline"
          label={describeProgram(step.programName)}
          value={t('reasoning.membershipExcluded')}
        />
      );
    case 'startEvent':
      return (
        <FactRow
          icon="flag-outline"
          label={t('reasoning.countsFrom')}
          value={t(`reasoning.startEvents.${step.startEvent}`)}
        />
      );
    case 'deliveryNotCounted':
      return (
        <FactRow
          icon="cube-outline"
          label={t('review.deliveredLater')}
          value={t('reasoning.deliveryNotCounted')}
        />
      );
    case 'calculation':
      return <CalculationRow step={step} isFinal={isFinal} />;
    case 'seasonal':
      return (
        <FactRow
          icon="gift-outline"
          label={t('reasoning.holidayRule')}
          value={t(`reasoning.seasonal.${step.mode}`, { date: formatDate(step.date) })}
        />
      );
    case 'printed':
      return (
        <Row
          leading={<RowIcon name="receipt-outline" />}
          title={t('reasoning.printed')}
          subtitle={t('printed.quote', { quote: step.quote })}
          value={formatDate(step.date)}
        />
      );
    case 'notReturnable':
      return (
        <FactRow icon="ban-outline" label={t('deadline.returnWindow')} value={t('deadline.notReturnable')} />
      );
  }
}

interface ReasoningPanelProps {
  reasoning: ReasoningStep[];
  source: PolicySnapshot | null;
}

export function ReasoningPanel({ reasoning, source }: ReasoningPanelProps) {
  const { t } = useTranslation();
  if (reasoning.length === 0) return null;
  return (
    <Section label={t('reasoning.title')}>
      <RowGroup>
        {reasoning.map((step, index) => (
          <StepRow
            key={index}
            step={step}
            storeName={source?.storeName}
            isFinal={index === reasoning.length - 1}
          />
        ))}
        {source && <SourceRow url={source.sourceUrl} verifiedOn={source.verifiedOn} />}
      </RowGroup>
    </Section>
  );
}
