import { useTranslation } from 'react-i18next';

import type { ReceiptState } from '@/lib/deadlines/receiptState';
import type { Deadline, ItemCategory } from '@/lib/deadlines/types';

import { useFormatters } from './useFormatters';

/** The wording of windows and deadlines that several screens share. */
export function useDeadlineTexts() {
  const { t } = useTranslation();
  const { formatCompactDate } = useFormatters();

  const describeWindow = (windowDays: number | null) =>
    windowDays === null ? t('deadline.unlimited') : t('common.days', { count: windowDays });

  const describeCategory = (category: ItemCategory) => {
    if (category === 'standard') return t('deadline.mostItems');
    return category === 'notReturnable'
      ? t('deadline.notReturnable')
      : t(`policyTerms.categories.${category}`);
  };

  /** A program's name is a brand and stays in English. The ordinary words around it do not. */
  const describeProgram = (programName: string) =>
    programName.replace(/ Member$/, '').replace(' or ', t('common.alternativeSeparator'));

  const describeDeadline = (deadline: Deadline, style?: 'weekdayShort') =>
    deadline.kind === 'date' ? formatCompactDate(deadline.date, style) : t(`deadline.${deadline.kind}`);

  const describeDaysLeft = (daysLeft: number) =>
    daysLeft === 0 ? t('deadline.closesToday') : t('deadline.daysLeft', { count: daysLeft });

  const describeItemNames = ([name = '', ...otherNames]: string[]) =>
    otherNames.length === 0 ? name : t('deadline.moreItems', { name, otherCount: otherNames.length });

  /** The small line above a deadline, such as "Last day to return AirPods 4". */
  const describeDeadlineLabel = ({ deadline, displayStatus, dueItemNames }: ReceiptState) => {
    if (deadline.kind !== 'date') return t('deadline.returnWindow');
    if (displayStatus === 'expired') return t('deadline.lastDayWas');
    if (dueItemNames.length === 0) return t('deadline.lastDay');
    return t('deadline.lastDayFor', { items: describeItemNames(dueItemNames) });
  };

  const describeLaterDeadline = ({ laterDeadline }: ReceiptState) => {
    if (laterDeadline?.kind === 'unlimited') return t('deadline.othersUnlimited');
    if (laterDeadline?.kind !== 'date') return null;
    return t('deadline.othersUntil', { date: formatCompactDate(laterDeadline.date) });
  };

  return {
    describeWindow,
    describeCategory,
    describeProgram,
    describeDeadline,
    describeDaysLeft,
    describeItemNames,
    describeDeadlineLabel,
    describeLaterDeadline,
  };
}
