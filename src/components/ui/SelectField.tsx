import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { Field, type FieldProps, useInputBoxStyle } from './Field';
import { RowIcon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  chip?: { label: string; tone: Tone };
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  value,
  placeholder,
  chip,
  icon = 'chevron-down',
  onPress,
  ...field
}: SelectFieldProps) {
  return (
    <Field {...field}>
      <PressableScale
        accessibilityLabel={[field.label, value ?? placeholder, chip?.label].filter(Boolean).join(', ')}
        onPress={onPress}
        style={useInputBoxStyle(field)}
      >
        <View style={styles.content}>
          <AppText variant="input" tone={value === null ? 'textMuted' : 'text'}>
            {value ?? placeholder}
          </AppText>
          {chip && <Chip {...chip} />}
        </View>
        <RowIcon name={icon} />
      </PressableScale>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
