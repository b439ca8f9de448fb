import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/receipts/PhotoThumbnail';
import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Receipt } from '@/lib/receipts/types';

/** A longer name would push the deadline off a small screen. */
const MAX_LARGE_NAME_LENGTH = 24;

export function ReceiptHeading({ receipt, onOpenPhotos }: { receipt: Receipt; onOpenPhotos: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { photoFileNames, purchaseDate, totalCents } = receipt;
  const [fileName] = photoFileNames;

  return (
    <View style={styles.heading}>
      {fileName === undefined ? (
        <PhotoThumbnail photo={undefined} />
      ) : (
        <PressableScale
          accessibilityLabel={t('receipt.photo', { number: 1, total: photoFileNames.length })}
          onPress={onOpenPhotos}
        >
          <PhotoThumbnail photo={{ kind: 'stored', fileName }} />
        </PressableScale>
      )}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={receipt.merchant.length > MAX_LARGE_NAME_LENGTH ? 'navigationTitle' : 'stateTitle'}
          >
            {receipt.merchant}
          </AppText>
          {purchaseDate && (
            <AppText variant="subtitle" tone="textMuted">
              {t('receipt.bought', { date: formatDate(purchaseDate) })}
            </AppText>
          )}
        </View>
        {totalCents !== null && (
          <AppText variant="mediumFigure">{formatMoney(totalCents, receipt.currency)}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexShrink: 1 },
});
