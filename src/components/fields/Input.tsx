import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TYPOGRAPHY, useTheme } from '../../theme';

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocusChange?(isFocused: boolean): void;
  ref?: Ref<TextInput>;
}

/**
 * The themed text input under every field. Inside a sheet, `value` arrives one commit after the keystroke, which would
 * move the caret, so the input keeps its own copy of the text and replaces it whenever `value` changes.
 */
export function Input({
  label,
  value,
  onChangeText,
  onFocusChange,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return (
    <TextInput
      aria-label={label}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChangeText(nextText);
      }}
      onFocus={(event) => {
        onFocusChange?.(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        onFocusChange?.(false);
        onBlur?.(event);
      }}
      maxFontSizeMultiplier={2}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Each field draws its own focus indicator in place of the outline.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
