import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface NavigationHeaderProps {
  title?: string;
  exit?: 'back' | 'close';
  onExit?: () => void;
  action?: ReactNode;
}

export function NavigationHeader({
  title,
  exit = 'back',
  onExit = router.back,
  action,
}: NavigationHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        accessibilityLabel={t(`common.${exit}`)}
        onPress={onExit}
      />
      {title !== undefined && (
        <AppText role="heading" variant="navigationTitle" isCentered>
          {title}
        </AppText>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  action: { minWidth: sizes.touchTarget },
});
