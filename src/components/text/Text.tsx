import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, TYPOGRAPHY, useTheme } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for the `secondary` variant, and to `text` for the others. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'secondary' ? 'secondaryText' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TYPOGRAPHY[variant], { color: colors[colorName], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
