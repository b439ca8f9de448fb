import { getTranslator } from '@/locales/i18n';

import type { ReminderMessage } from './types';

export function formatReminderText(message: ReminderMessage): string {
  const t = getTranslator(message.language);
  if (message.key === 'openApp') return t('notifications.openApp');

  const { merchant, daysLeft, itemNames } = message;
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
