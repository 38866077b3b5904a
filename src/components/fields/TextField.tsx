import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, FONT_FAMILIES, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../theme';
import { InlineError } from '../feedback/InlineError';
import { Row, Stack } from '../layout/Stack';
import { Footnote } from '../text/Footnote';
import { Text } from '../text/Text';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends Omit<InputProps, 'onFocusChange' | 'style'> {
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  size?: 'regular' | 'large';
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField({
  error,
  hint,
  size = 'regular',
  prefix,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Stack gap="xs">
      <Row
        style={[
          styles.frame,
          size === 'large' && styles.largeFrame,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <Stack gap="none" flex={1}>
          <View aria-hidden style={styles.label}>
            <Text variant="secondary">{inputProps.label}</Text>
          </View>
          <Row gap="xs">
            {!!prefix && (
              <Text color="secondaryText" style={styles[size]}>
                {prefix}
              </Text>
            )}
            <Input
              {...inputProps}
              onFocusChange={setIsFocused}
              style={[
                styles.input,
                styles[size],
                !inputProps.value && styles.placeholder,
                inputProps.multiline && styles.multiline,
              ]}
            />
          </Row>
        </Stack>
        {trailing}
      </Row>
      <InlineError message={error} />
      {!error && !!hint && <Footnote text={hint} />}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
  largeFrame: { paddingVertical: SPACING.sm, borderRadius: RADII.lg },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  label: { marginTop: SPACING.sm, marginBottom: -SPACING.sm },
  input: { flex: 1, minHeight: SIZES.touchTarget },
  multiline: { maxHeight: 180, paddingTop: SPACING.md, paddingBottom: SPACING.sm, textAlignVertical: 'top' },
  regular: { fontFamily: FONT_FAMILIES.semiBold, fontSize: TYPOGRAPHY.section.fontSize },
  placeholder: { fontFamily: FONT_FAMILIES.regular },
  large: { fontFamily: FONT_FAMILIES.bold, fontSize: TYPOGRAPHY.heading.fontSize },
}));
