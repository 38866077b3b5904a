import { createContext, type ReactElement, useContext } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';
import { type LabeledAction, Touchable, type TouchableProps } from '../controls/Touchable';

/** Set by the enclosing `SwipeRow`. Screen readers offer actions only on the focused element, which is the row. */
export const SwipeContext = createContext<{ actions: readonly LabeledAction[]; isOpen: boolean }>({
  actions: [],
  isOpen: false,
});

interface RowContainerProps extends Pick<TouchableProps, 'aria-checked' | 'children' | 'isDisabled' | 'role'> {
  /** Joined into the accessibility label. */
  labelParts: (string | undefined)[];
  minHeight: number;
  onPress?(): unknown;
}

export function RowContainer({ labelParts, minHeight, onPress, ...props }: RowContainerProps): ReactElement {
  const styles = useStyles();
  const { actions, isOpen } = useContext(SwipeContext);
  const style = [styles.row, { minHeight }];
  const actionProps: AccessibilityProps = {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: (event) => actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress(),
  };
  if (!onPress) {
    return (
      <View accessible={actions.length > 0} style={style} {...actionProps}>
        {props.children}
      </View>
    );
  }
  const label = labelParts.filter(Boolean).join(', ');
  return (
    <Touchable
      label={label}
      onPress={() => !isOpen && onPress()}
      style={style}
      pressedStyle={styles.pressed}
      {...actionProps}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  pressed: { backgroundColor: colors.inset },
}));
