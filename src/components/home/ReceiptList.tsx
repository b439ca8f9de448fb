import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowGroupSegment } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import type { ReceiptEntry } from '@/lib/overview/sections';

import { ReceiptRow } from './ReceiptRow';
import { SCAN_BUTTON_CLEARANCE } from './ScanButton';

type ListItem =
  { kind: 'label'; label: string } | { kind: 'row'; entry: ReceiptEntry; isFirst: boolean; isLast: boolean };

interface ReceiptListProps {
  sections: { label: string; entries: ReceiptEntry[] }[];
  header: ReactNode;
  footer: ReactNode;
}

function renderItem({ item }: { item: ListItem }) {
  if (item.kind === 'label') {
    return (
      <View style={styles.label}>
        <SectionLabel label={item.label} />
      </View>
    );
  }
  return (
    <RowGroupSegment isFirst={item.isFirst} isLast={item.isLast}>
      <ReceiptRow entry={item.entry} />
    </RowGroupSegment>
  );
}

export function ReceiptList({ sections, header, footer }: ReceiptListProps) {
  const { bottom } = useSafeAreaInsets();
  const items = sections.flatMap(({ label, entries }): ListItem[] => [
    { kind: 'label', label },
    ...entries.map((entry, index) => ({
      kind: 'row' as const,
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.kind}
      keyExtractor={(item) => (item.kind === 'label' ? item.label : item.entry.receipt.id)}
      // A row that is marked returned moves to the last section; the list must not scroll after it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View>{footer}</View>}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: bottom + SCAN_BUTTON_CLEARANCE,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  label: { paddingTop: 20, paddingBottom: spacing.sm },
});
