import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { palettes, radius, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

const SWEEP_MS = 1400;

function ScanLine() {
  const position = useSharedValue(0);
  useEffect(() => position.set(withRepeat(withTiming(100, { duration: SWEEP_MS }), -1, true)), [position]);
  const sweepStyle = useAnimatedStyle(() => ({ top: `${position.get()}%` }));
  return <Animated.View style={[styles.scanLine, sweepStyle]} />;
}

export function ProcessingStep({ uri, onCancel }: { uri: string; onCancel: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(t('scan.processingTitle'));
  const isMotionReduced = useReducedMotion();
  return (
    <Screen>
      <View style={[styles.content, { paddingBottom: bottom + spacing.md }]}>
        <View style={[styles.photo, { backgroundColor: colors.surface }]}>
          {/* Uncached: this copy can still show a full card number. */}
          <Image source={{ uri }} cachePolicy="none" contentFit="contain" style={StyleSheet.absoluteFill} />
          {!isMotionReduced && <ScanLine />}
        </View>
        <View style={styles.status}>
          <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.text} />
          <AppText role="heading" variant="stateTitle" isCentered>
            {t('scan.processingTitle')}
          </AppText>
          <AppText tone="textMuted" isCentered>
            {t('scan.processingMessage')}
          </AppText>
        </View>
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
  photo: { flex: 1, marginHorizontal: spacing.xl, overflow: 'hidden', borderRadius: radius.card },
  scanLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: palettes.dark.success,
    boxShadow: `0 0 16px 2px ${palettes.dark.success}`,
  },
  status: { gap: spacing.sm },
});
