import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

export interface LabeledAction {
  label: string;
  onPress(): unknown;
}

export interface TouchableProps
  extends LabeledAction, Omit<PressableProps, 'children' | 'disabled' | 'onPress' | 'style'> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, an accessibility label and a pressed state. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isDisabled,
  style,
  pressedStyle = styles.pressed,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
