import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { RowIcon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { capitalizeText } from '@/lib/formatting/formatters';
import { getExampleKey } from '@/lib/policies/exampleKey';
import type { CategoryId, ReturnPolicy } from '@/lib/policies/types';

import { CATEGORY_ICONS } from './categoryIcons';

function RuleSection({ label, children }: { label: string; children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <Section label={label}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}

const joinLines = (...lines: (string | false | undefined)[]) => lines.filter(Boolean).join('\n') || undefined;

/** A store's standard window, and its category, membership and holiday rules. */
export function PolicyRules({ policy }: { policy: ReturnPolicy }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { describeWindow, describeCategory, describeProgram } = useDeadlineTexts();
  const joinNames = (names: string[]) => names.join(t('common.listSeparator'));
  const describeExclusions = (ids: CategoryId[]) =>
    ids.length > 0 && t('policies.except', { names: joinNames(ids.map(describeCategory)) });
  const dayOneNote = policy.dayCounting === 'inclusiveOfStart' && t('policies.startIsDayOne');

  return (
    <>
      <RowGroup>
        <Row
          leading={<RowIcon name="storefront-outline" />}
          title={describeCategory('standard')}
          subtitle={
            policy.windowDays === null
              ? undefined
              : joinLines(t(`policies.from.${policy.startEvent}`), dayOneNote)
          }
          value={describeWindow(policy.windowDays)}
        />
        {policy.deliveredOrder && (
          <Row
            leading={<RowIcon name="cube-outline" />}
            title={t('reasoning.deliveredOrder')}
            subtitle={joinLines(t(`policies.from.${policy.deliveredOrder.startEvent}`), dayOneNote)}
            value={describeWindow(policy.deliveredOrder.windowDays)}
          />
        )}
      </RowGroup>
      <RuleSection label={t('policies.exceptions')}>
        {policy.categoryRules.map(({ categoryId, windowDays, startEvent, examples }) => (
          <Row
            key={categoryId}
            leading={<RowIcon name={CATEGORY_ICONS[categoryId]} />}
            title={describeCategory(categoryId)}
            subtitle={joinLines(
              capitalizeText(
                joinNames(examples.map((example) => t(`policyTerms.examples.${getExampleKey(example)}`))),
              ),
              startEvent && t(`policies.from.${startEvent}`),
            )}
            value={describeWindow(windowDays)}
          />
        ))}
      </RuleSection>
      <RuleSection label={t('policies.memberships')}>
        {policy.membershipRules.map((rule) => (
          <Row
            key={rule.id}
            leading={<RowIcon name="ribbon-outline" />}
            title={describeProgram(rule.programName)}
            subtitle={joinLines(describeExclusions(rule.excludedCategoryIds))}
            value={
              'extraDays' in rule
                ? t('reasoning.extraDays', { count: rule.extraDays })
                : describeWindow(rule.windowDays)
            }
          />
        ))}
      </RuleSection>
      <RuleSection label={t('policies.holidayRules')}>
        {policy.seasonalRules.map((rule, index) => {
          const programName = policy.membershipRules.find(({ id }) => id === rule.membershipId)?.programName;
          const limits = [
            ...(rule.categoryIds ?? []).map(describeCategory),
            ...(programName ? [programName] : []),
          ];
          return (
            <Row
              key={index}
              leading={<RowIcon name="gift-outline" />}
              title={t(`policies.seasonal.${rule.mode}`, { date: formatDate(rule.lastDay) })}
              subtitle={joinLines(
                t('policies.purchasedBetween', {
                  from: formatDate(rule.purchaseFrom),
                  to: formatDate(rule.purchaseTo),
                }),
                limits.length > 0 && t('policies.onlyFor', { names: joinNames(limits) }),
                describeExclusions(rule.excludedCategoryIds),
              )}
            />
          );
        })}
      </RuleSection>
    </>
  );
}
