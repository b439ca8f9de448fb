import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoteProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** A small line of text after an icon. */
export function Note({ icon, text, tone = 'textMuted' }: NoteProps) {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon name={icon} size={15} tone={tone} />
      </View>
      <AppText variant="subtitle" tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 1 },
});
