import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { spacing, type Tone } from '@/constants/theme';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

const TOOTH_HEIGHT = 6;
/** Wider than any phone; the SVG viewport clips the rest. */
const EDGE_PATH = `M0 ${TOOTH_HEIGHT}${` l6 -${TOOTH_HEIGHT} l6 ${TOOTH_HEIGHT}`.repeat(120)}z`;

function SerratedEdge({ color }: { color: string }) {
  return (
    <Svg width="100%" height={TOOTH_HEIGHT}>
      <Path d={EDGE_PATH} fill={color} />
    </Svg>
  );
}

export function ReceiptPaper({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <View>
      <SerratedEdge color={colors.surface} />
      <View style={[styles.paper, { backgroundColor: colors.surface }]}>{children}</View>
      <View style={styles.bottomEdge}>
        <SerratedEdge color={colors.surface} />
      </View>
    </View>
  );
}

/** Drawn as SVG because iOS does not dash a border on one side only. */
export function DashedRule() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={1}>
      <Line
        x1={0}
        x2="100%"
        y1={0.5}
        y2={0.5}
        stroke={colors.textMuted}
        strokeOpacity={0.35}
        strokeDasharray="3 3"
      />
    </Svg>
  );
}

interface PaperLineProps {
  name: string;
  amount: string;
  isStrong?: boolean;
  isStruck?: boolean;
  tone?: Tone;
}

export function PaperLine({ name, amount, isStrong, isStruck, tone }: PaperLineProps) {
  const flexBasis = useScaledWidth(110);
  const variant = isStrong ? 'lineItemStrong' : 'lineItem';
  return (
    <View style={styles.line}>
      <AppText variant={variant} tone={tone} style={[styles.name, { flexBasis }, isStruck && styles.struck]}>
        {name}
      </AppText>
      <AppText variant={variant} tone={tone}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the seam that fractional pixel positions leave between the edges and the paper.
  paper: { marginVertical: -0.5, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  bottomEdge: { transform: [{ scaleY: -1 }] },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  name: { flexGrow: 1 },
  struck: { textDecorationLine: 'line-through' },
});
