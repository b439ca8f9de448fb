import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

/** Returns the options that the native picker received. Android shows it only after a press. */
function openPicker() {
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'Reminder time' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <TimePicker
      value="21:05"
      locale="es-US"
      colorScheme="dark"
      accessibilityLabel="Reminder time"
      onChange={onChange}
    />,
  );
});

test('starts at the given time, whatever the time zone', () => {
  const { mode, value, timeZoneName } = openPicker();

  expect([mode, timeZoneName, value.getUTCHours(), value.getUTCMinutes()]).toEqual(['time', 'UTC', 21, 5]);
});

test('reports the picked time as HH:mm', () => {
  const instant = new Date('2000-01-01T07:30:00Z');

  openPicker().onValueChange({ nativeEvent: { timestamp: instant.getTime(), utcOffset: 0 } }, instant);

  expect(onChange.mock.calls).toEqual([['07:30']]);
});

if (Platform.OS === 'ios') {
  test("uses the compact control in the app's language and theme", () => {
    expect(openPicker()).toMatchObject({ display: 'compact', locale: 'es-US', themeVariant: 'dark' });
  });
} else {
  test('announces the time as the value of the button', () => {
    expect(screen.getByRole('button')).toHaveAccessibilityValue({ text: /9:05/ });
  });
}
