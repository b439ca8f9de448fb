import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getTint, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ACTION_WIDTH = 104;
const TRIGGER_DISTANCE = 80;

interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
}

interface SwipeActionsProps {
  /** The release that ends a swipe is not a press, so the child ignores presses while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
  isEnabled: boolean;
  leading: SwipeAction;
  trailing: SwipeAction;
  onSwipe: (side: 'leading' | 'trailing') => void;
}

function ActionPanel({ label, icon, tone }: SwipeAction) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: getTint(colors[tone]) }]}>
      <Icon name={icon} tone={tone} />
      <AppText variant="chip" tone={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

/** Swiping far enough runs the action of that side. The child must offer both actions to screen readers. */
export function SwipeActions({ isEnabled, leading, trailing, onSwipe, children }: SwipeActionsProps) {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <ActionPanel {...leading} />}
      renderRightActions={() => <ActionPanel {...trailing} />}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={(direction) => {
        swipeable.current?.close();
        onSwipe(direction === SwipeDirection.RIGHT ? 'leading' : 'trailing');
      }}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  panel: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
