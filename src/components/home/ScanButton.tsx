import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { floatingShadow, radius, spacing } from '@/constants/theme';

/** The space that a list leaves below its last row, above the bottom inset. */
export const SCAN_BUTTON_CLEARANCE = 96;

export function ScanButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Button
      label={t('home.scan')}
      icon="scan-outline"
      onPress={onPress}
      style={[styles.button, { bottom: bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: radius.pill,
    boxShadow: floatingShadow,
  },
});
