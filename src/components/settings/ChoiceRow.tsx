import { useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { IconTile } from '@/components/ui/Tile';

interface ChoiceRowProps<Value extends string> {
  title: string;
  icon: IconName;
  options: { value: Value; label: string }[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({ icon, ...choice }: ChoiceRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        title={choice.title}
        value={choice.options.find(({ value }) => value === choice.value)?.label}
        valueTone="textMuted"
        leading={<IconTile icon={icon} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...choice} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
