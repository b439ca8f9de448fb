import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable } from 'react-native';

import { palettes } from '@/constants/theme';

import type { TimePickerProps } from '../types';
import { TimeLabel } from './TimeLabel';
import { convertToTimeOfDay, convertToUtcInstant, formatTimeOfDay } from './timeOfDay';

export function TimePicker({ value, locale, colorScheme, accessibilityLabel, onChange }: TimePickerProps) {
  const pickerOptions = {
    mode: 'time',
    value: convertToUtcInstant(value),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, instant: Date) => onChange(convertToTimeOfDay(instant)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        locale={locale}
        themeVariant={colorScheme}
        accentColor={palettes[colorScheme].info}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: formatTimeOfDay(value, locale) }}
      style={({ pressed }) => ({ opacity: pressed ? 0.6 : 1 })}
      onPress={() => DateTimePickerAndroid.open(pickerOptions)}
    >
      <TimeLabel value={value} locale={locale} colorScheme={colorScheme} />
    </Pressable>
  );
}
