import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowIcon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PressableScale } from '@/components/ui/PressableScale';
import { sizes, spacing } from '@/constants/theme';

const CURRENCY_CODES = ['USD', 'CAD', 'MXN', 'EUR', 'GBP', 'CNY', 'HKD', 'AUD'] as const;

export function CurrencyButton({
  currency,
  onChange,
}: {
  currency: string;
  onChange: (currency: string) => void;
}) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PressableScale
        accessibilityLabel={`${t('review.currency')}, ${currency}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" tone="textMuted" maxFontSizeMultiplier={1.2}>
          {currency}
        </AppText>
        <RowIcon name="chevron-down" />
      </PressableScale>
      {isSheetOpen && (
        <OptionSheet
          title={t('review.currency')}
          options={CURRENCY_CODES.map((code) => ({
            value: code,
            label: t(`currencies.${code}`),
            detail: code,
          }))}
          value={currency}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
});
