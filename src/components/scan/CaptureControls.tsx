import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { IconTile } from '@/components/ui/Tile';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

function SideControl({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <PressableScale accessibilityLabel={label} onPress={onPress} style={styles.sideControl}>
      <IconTile icon={icon} />
      <AppText variant="subtitle" tone="textMuted" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </PressableScale>
  );
}

interface CaptureControlsProps {
  isShutterReady: boolean;
  onTakePhoto: () => void;
  onPickPhoto: () => void;
  onEnterManually: () => void;
}

export function CaptureControls({
  isShutterReady,
  onTakePhoto,
  onPickPhoto,
  onEnterManually,
}: CaptureControlsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.controls, { backgroundColor: colors.background, paddingBottom: bottom + spacing.xl }]}
    >
      <SideControl icon="images-outline" label={t('scan.chooseFromLibrary')} onPress={onPickPhoto} />
      <PressableScale
        accessibilityLabel={t('scan.takePhoto')}
        disabled={!isShutterReady}
        onPress={onTakePhoto}
        style={[styles.shutter, { borderColor: colors.text }]}
      >
        <View style={[styles.shutterDisc, { backgroundColor: colors.text }]} />
      </PressableScale>
      <SideControl icon="create-outline" label={t('scan.enterManually')} onPress={onEnterManually} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xl, paddingHorizontal: spacing.sm },
  sideControl: { flex: 1, alignItems: 'center', gap: 6, paddingTop: spacing.sm },
  shutter: { width: 78, height: 78, padding: 4, borderWidth: 3, borderRadius: radius.pill },
  shutterDisc: { flex: 1, borderRadius: radius.pill },
});
