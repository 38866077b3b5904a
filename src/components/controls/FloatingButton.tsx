import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, FLOATING_SHADOW, GUTTER, RADII, SIZES, SPACING } from '../../theme';
import { Icon } from '../text/Icon';
import { type LabeledAction, Touchable } from './Touchable';

/** Render it once, as a sibling after the tab navigator. It positions itself above the tab bar. */
export function FloatingButton(props: LabeledAction): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const position = { right: insets.right + GUTTER, bottom: insets.bottom + SIZES.tabBar + SPACING.md };
  return (
    <Touchable {...props} style={[styles.button, position]} pressedStyle={styles.pressed}>
      <Icon name="add" size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
  pressed: { transform: [{ scale: 0.93 }] },
}));
