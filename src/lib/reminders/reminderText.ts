import type { TFunction } from 'i18next';

/** `itemNames` is empty when the deadline covers the whole receipt. */
export function formatReminderText(
  t: TFunction,
  merchant: string,
  daysLeft: number,
  itemNames: string[],
): string {
  const text =
    daysLeft === 0
      ? t('notifications.closesToday', { merchant })
      : t('notifications.closesInDays', { merchant, count: daysLeft });

  const itemName = itemNames.find((name) => name !== '');
  if (!itemName) return text;
  const otherCount = itemNames.length - 1;
  return otherCount === 0
    ? t('notifications.forItem', { text, itemName })
    : t('notifications.forItems', { text, itemName, otherCount });
}
