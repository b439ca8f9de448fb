import { setI18n } from 'react-i18next';
import { create } from 'zustand';

import { resolveLanguage } from '@/lib/settings/resolveLanguage';
import { DEFAULT_SETTINGS, type Language, type Settings } from '@/lib/settings/types';
import { i18n } from '@/locales/i18n';

// Registered globally, because the root error boundary renders outside every provider.
setI18n(i18n);

export const useSettingsStore = create<{ settings: Settings; language: Language }>(() => ({
  settings: DEFAULT_SETTINGS,
  language: 'en',
}));

/** Makes `settings` the ones on screen. It does not store them. */
export function applySettings(settings: Settings, deviceLanguageCodes: string[]) {
  const language = resolveLanguage(settings.language, deviceLanguageCodes);
  if (language !== i18n.language) void i18n.changeLanguage(language);
  useSettingsStore.setState({ settings, language });
}

export const useLanguage = () => useSettingsStore((state) => state.language);
