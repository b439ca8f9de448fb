import type { Language, Settings } from './types';

const isSupported = (code: string): code is Language => ['en', 'es', 'zh'].includes(code);

/** `deviceLanguageCodes` are ISO 639 codes in the user's order of preference. */
export function resolveLanguage(setting: Settings['language'], deviceLanguageCodes: string[]): Language {
  return setting === 'system' ? (deviceLanguageCodes.find(isSupported) ?? 'en') : setting;
}
