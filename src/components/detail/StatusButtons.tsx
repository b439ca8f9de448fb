import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import type { ReturnStatus } from '@/lib/receipts/types';

interface StatusButtonsProps {
  status: ReturnStatus;
  onChange: (status: ReturnStatus) => void;
}

export function StatusButtons({ status, onChange }: StatusButtonsProps) {
  const { t } = useTranslation();
  if (status !== 'open') {
    return (
      <Button
        label={t('receipt.reopen')}
        icon="refresh"
        variant="secondary"
        onPress={() => onChange('open')}
      />
    );
  }
  return (
    <View style={styles.buttons}>
      <Button
        label={t('receipt.markKept')}
        variant="secondary"
        onPress={() => onChange('kept')}
        style={styles.button}
      />
      <Button
        label={t('receipt.markReturned')}
        icon="arrow-undo"
        onPress={() => onChange('returned')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
