import { View } from 'react-native';

import { TimeLabel } from '@/lib/services/device/TimeLabel';
import type { TimePickerProps } from '@/lib/services/types';

/** A transparent time input lies over the label, so that the label follows the app's language and theme. */
export function TimePicker({ value, locale, colorScheme, accessibilityLabel, onChange }: TimePickerProps) {
  return (
    <View>
      <TimeLabel value={value} locale={locale} colorScheme={colorScheme} />
      <input
        type="time"
        value={value}
        aria-label={accessibilityLabel}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer', colorScheme }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        // The value is empty while a part of the time is cleared.
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </View>
  );
}
