import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

/** Asks before the close button, Android back or the iOS swipe drops unsaved work. */
export function DiscardGuard({ hasUnsavedWork }: { hasUnsavedWork: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      isDestructive
      title={t('review.discardTitle')}
      message={t('review.discardMessage')}
      confirmLabel={t('review.discard')}
      cancelLabel={t('review.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
