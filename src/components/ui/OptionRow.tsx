import { Icon } from './Icon';
import { Row } from './Row';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function OptionRow({ isSelected, onSelect, ...texts }: OptionRowProps) {
  return (
    <Row
      {...texts}
      role="radio"
      aria-checked={isSelected}
      isCompact
      indicator={null}
      leading={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          tone={isSelected ? 'text' : 'textMuted'}
        />
      }
      onPress={onSelect}
    />
  );
}
