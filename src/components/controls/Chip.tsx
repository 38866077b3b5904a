import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING, type Tone, TONES, useTheme } from '../../theme';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Without a tone, the chip has the card's colour. */
  tone?: Tone;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress?(): unknown;
}

function getChipColors({ tone, isSelected }: ChipProps): { text: ColorName; tint: ColorName } {
  if (isSelected) return { text: 'onAccent', tint: 'accent' };
  return tone ? TONES[tone] : { text: 'text', tint: 'card' };
}

export function Chip(props: ChipProps): ReactElement {
  const { label, icon, iconColor, trailingIcon, isSelected, accessibilityLabel, onPress } = props;
  const { colors } = useTheme();
  const { text, tint } = getChipColors(props);
  const chip = (
    <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={16} color={iconColor ?? text} />}
      <Text variant="label" color={text} numberOfLines={2} aria-label={onPress ? undefined : accessibilityLabel}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={text} />}
    </View>
  );
  if (!onPress) return chip;
  return (
    <Touchable label={accessibilityLabel ?? label} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 32,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
  },
});
