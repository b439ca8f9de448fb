import { createElement } from 'react';

import type { TimePickerProps } from '@/lib/services/types';

/**
 * A text input: `fireEvent.changeText(input, '18:30')` picks a time. It names React Native's host component
 * instead of importing it, so that the benchmark can load the fakes in plain Node.
 */
export function FakeTimePicker({ value, accessibilityLabel, onChange }: TimePickerProps) {
  return createElement('TextInput', { value, accessibilityLabel, onChangeText: onChange });
}
