import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, SIZES, useTheme } from '../../theme';
import { Icon, type IconName } from '../text/Icon';
import { type LabeledAction, Touchable } from './Touchable';

type IconButtonVariant = 'card' | 'tinted' | 'primary' | 'plain';

interface IconButtonProps extends LabeledAction {
  icon: IconName;
  variant?: IconButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
}

const VARIANTS: Record<IconButtonVariant, { glyph: ColorName; background?: ColorName }> = {
  card: { glyph: 'text', background: 'card' },
  tinted: { glyph: 'accent', background: 'accentTint' },
  primary: { glyph: 'onAccent', background: 'accent' },
  plain: { glyph: 'secondaryText' },
};

export function IconButton({ icon, variant = 'card', color, ...props }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { glyph, background } = VARIANTS[variant];
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.circle, background && { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={color ?? glyph} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
