import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/lib/settings/types';

import { en } from './en';
import { es } from './es';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no plural rules, so i18next picks `_one` or `_other` there. Every language supplies both forms.
export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es }, zh: { translation: zh } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
