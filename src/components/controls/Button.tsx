import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING, useTheme } from '../../theme';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { type LabeledAction, Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'plain' | 'destructive';

interface ButtonProps extends LabeledAction {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Tells apart buttons that share a `label`, as in "Mark Rent paid". */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The button's share of a `Row`. */
  flex?: number;
}

const VARIANTS: Record<ButtonVariant, { text: ColorName; background?: ColorName; minHeight: number }> = {
  primary: { text: 'onAccent', background: 'accent', minHeight: SIZES.button },
  tinted: { text: 'accent', background: 'accentTint', minHeight: 46 },
  plain: { text: 'secondaryText', minHeight: SIZES.touchTarget },
  destructive: { text: 'negative', background: 'negativeTint', minHeight: SIZES.button },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isLoading,
  isDisabled,
  flex,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, background, minHeight } = VARIANTS[variant];
  const variantStyle = { flex, minHeight, backgroundColor: background && colors[background] };
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, variantStyle, isLoading && styles.loading]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[text]} /> : icon && <Icon name={icon} color={text} />}
      <Text variant="bodyStrong" color={text} align="center" style={variant === 'primary' && styles.primaryLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  loading: { opacity: 0.85 },
  primaryLabel: { fontSize: 16 },
});
