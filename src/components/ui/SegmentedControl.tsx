import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<const Value>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surface }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}
          >
            <AppText variant="label" tone={isSelected ? 'text' : 'textMuted'} isCentered>
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radius.button },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.button - 3,
  },
});
