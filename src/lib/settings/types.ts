export type Language = 'en' | 'es' | 'zh';

export interface Settings {
  language: Language | 'system';
  appearance: 'system' | 'light' | 'dark';
  remindersEnabled: boolean;
  /** `HH:mm`, 24-hour, in the device's current time zone. */
  reminderTime: string;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  appearance: 'system',
  remindersEnabled: true,
  reminderTime: '09:00',
};
