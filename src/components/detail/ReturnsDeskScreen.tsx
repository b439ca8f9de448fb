import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Separator } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LoadingView } from '@/components/ui/StateView';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { ZoomableImage } from '@/components/ui/ZoomableImage';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { usePhotoUri } from '@/hooks/useStoredData';
import { FixedColorSchemeContext } from '@/hooks/useTheme';
import { formatCard } from '@/lib/formatting/formatters';
import type { Receipt } from '@/lib/receipts/types';

function PhotoPlaceholder({ text }: { text: string }) {
  return (
    <View style={styles.placeholder}>
      <Icon name="image-outline" size={48} tone="textMuted" />
      <AppText tone="textMuted" isCentered>
        {text}
      </AppText>
    </View>
  );
}

function StoredPhoto({ fileName, label }: { fileName: string; label: string }) {
  const { t } = useTranslation();
  const { data: uri, isPending } = usePhotoUri(fileName);
  if (isPending) return <LoadingView />;
  return uri ? (
    <ZoomableImage uri={uri} accessibilityLabel={label} />
  ) : (
    <PhotoPlaceholder text={t('receipt.photoMissing')} />
  );
}

/** Always on white, so that a barcode scanner can read the photo. */
export function ReturnsDeskScreen({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { bottom } = useSafeAreaInsets();
  const [photoIndex, setPhotoIndex] = useState(0);
  const { photoFileNames, purchaseDate, totalCents, cardLast4 } = receipt;
  const fileName = photoFileNames[photoIndex];
  const describePhoto = (index: number) =>
    t('receipt.photo', { number: index + 1, total: photoFileNames.length });

  const statistics = [
    { label: t('receipt.purchaseDate'), values: purchaseDate ? [formatDate(purchaseDate)] : [] },
    {
      label: t('receipt.total'),
      values: totalCents === null ? [] : [formatMoney(totalCents, receipt.currency)],
    },
    { label: t('receipt.card'), values: cardLast4 ? [formatCard(cardLast4)] : [] },
  ].filter(({ values }) => values.length > 0);

  return (
    <FixedColorSchemeContext value="light">
      <Screen fill="surface">
        {/* The full-screen back swipe of iOS 26 would compete with panning the photo. */}
        <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
        <StatusBar style="dark" />
        <NavigationHeader exit="close" title={receipt.merchant} />
        {fileName ? (
          <StoredPhoto key={fileName} fileName={fileName} label={describePhoto(photoIndex)} />
        ) : (
          <PhotoPlaceholder text={t('detail.noPhoto')} />
        )}
        <Separator />
        <View style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}>
          {photoFileNames.length > 1 && (
            <SegmentedControl
              options={photoFileNames.map((_, index) => ({
                value: index,
                label: String(index + 1),
                accessibilityLabel: describePhoto(index),
              }))}
              value={photoIndex}
              onChange={setPhotoIndex}
            />
          )}
          <StatisticRow statistics={statistics} />
        </View>
      </Screen>
    </FixedColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  footer: { gap: spacing.md, padding: spacing.gutter },
});
