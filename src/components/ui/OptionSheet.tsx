import { RowGroup } from './Card';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value extends string> {
  title: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { title, options, value, onSelect, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            value={option.detail}
            isSelected={option.value === value}
            onSelect={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
