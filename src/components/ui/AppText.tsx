import { Text, type TextProps } from 'react-native';

import type { TextVariant, Tone } from '@/constants/theme';
import { useTextStyle, useTheme } from '@/hooks/useTheme';

/** Display sizes are legible already, so they scale less than body text, as the platforms' own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.2,
  stateTitle: 1.4,
  sheetTitle: 1.5,
  navigationTitle: 1.4,
  largeFigure: 1.3,
  mediumFigure: 1.4,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', tone = 'text', isCentered, style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      // Native text does not shrink inside a row by default, and would overflow instead of wrapping.
      style={[
        textStyle,
        { color: colors[tone], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
