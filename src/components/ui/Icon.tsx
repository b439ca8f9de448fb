import Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, tone = 'textSecondary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}

/** The small muted icon at either end of a row or a field. */
export function RowIcon({ name }: { name: IconName }) {
  return <Icon name={name} size={18} tone="textMuted" />;
}
