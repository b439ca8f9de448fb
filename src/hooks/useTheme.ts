import { createContext, use } from 'react';
import { type TextStyle, useColorScheme } from 'react-native';

import { type ColorScheme, fontWeights, palettes, type TextVariant, typography } from '@/constants/theme';

import { useLanguage, useSettingsStore } from './useSettingsStore';

/** Fixes the color scheme of a subtree: the camera is always dark, and the returns desk always light. */
export const FixedColorSchemeContext = createContext<ColorScheme | null>(null);

export function useTheme() {
  const appearance = useSettingsStore((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = use(FixedColorSchemeContext) ?? (appearance === 'system' ? systemScheme : appearance);
  return { colorScheme, colors: palettes[colorScheme] };
}

/** The bundled faces have no Chinese glyphs, so Chinese is set in the system font at the same weight. */
export function useTextStyle(variant: TextVariant): TextStyle {
  const language = useLanguage();
  if (language !== 'zh' || variant === 'lineItem') return typography[variant];
  const { fontFamily, ...style } = typography[variant];
  return { ...style, fontWeight: fontWeights[fontFamily], letterSpacing: 0 };
}
