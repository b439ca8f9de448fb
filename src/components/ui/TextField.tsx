import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';

import { sizes } from '@/constants/theme';
import { useTextStyle, useTheme } from '@/hooks/useTheme';

import { Field, type FieldProps, useInputBoxStyle } from './Field';
import { RowIcon } from './Icon';
import { IconButton } from './IconButton';

interface InputProps extends TextInputProps, FieldProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function InputBox({ label, error, warning, leading, trailing, ...inputProps }: InputProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // iOS shifts the text of a single-line input that has a line height.
  const textStyle = { ...useTextStyle('input'), lineHeight: undefined, color: colors.text };
  return (
    <View style={useInputBoxStyle({ error, warning }, isFocused)}>
      {leading}
      <TextInput
        accessibilityLabel={label}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        maxFontSizeMultiplier={2}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, textStyle]}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

export function TextField(props: InputProps) {
  return (
    <Field label={props.label} error={props.error} warning={props.warning}>
      <InputBox {...props} />
    </Field>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A placeholder cannot wrap, so larger text gets a single word. */
const MAX_FULL_PLACEHOLDER_SCALE = 1.15;

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <InputBox
      role="searchbox"
      returnKeyType="search"
      placeholder={fontScale > MAX_FULL_PLACEHOLDER_SCALE ? t('common.search') : props.label}
      leading={<RowIcon name="search" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            fill="none"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The box's border shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailing: { marginRight: -12 },
});
