import { RowGroup } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import type { ReceiptForm } from '@/hooks/useReceiptForm';
import { computeDeadline } from '@/lib/deadlines/computeDeadline';
import type { ItemCategory } from '@/lib/deadlines/types';
import { listWindowOptions } from '@/lib/deadlines/windowOptions';
import type { DraftItem } from '@/lib/receipts/types';

interface WindowOptionListProps {
  form: ReceiptForm;
  /** Null for a receipt without items. */
  item: DraftItem | null;
  onSelect: (category: ItemCategory) => void;
}

/** Every window of the store, each with the date that it would give. */
export function WindowOptionList({ form: { policy, draft }, item, onSelect }: WindowOptionListProps) {
  const { describeCategory, describeWindow, describeDeadline } = useDeadlineTexts();
  const selectedCategory = computeDeadline(policy, draft, item).category;
  return (
    <RowGroup>
      {listWindowOptions(policy, draft, item).map(({ category, windowDays, deadline }) => (
        <OptionRow
          key={category}
          title={describeCategory(category)}
          subtitle={policy && category !== 'notReturnable' ? describeWindow(windowDays) : undefined}
          value={deadline.kind === 'date' ? describeDeadline(deadline) : undefined}
          isSelected={category === selectedCategory}
          onSelect={() => onSelect(category)}
        />
      ))}
    </RowGroup>
  );
}
