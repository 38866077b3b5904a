import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '../../hooks/useAction';
import { type Toast, ToastContext } from '../../hooks/useToast';
import { createThemedStyles, DURATIONS_MS, FLOATING_SHADOW, GUTTER, RADII, SIZES, SPACING } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { useAnnouncement } from './useAnnouncement';

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 10_000;
/** Clears the tab bar with its floating button, and equally a footer of two buttons. */
const BOTTOM_OFFSET = SIZES.tabBar + SIZES.floatingButton + SPACING.xxl;

function ToastView({ toast, onClose }: { toast: Toast; onClose(): void }): ReactElement {
  const { message, isError, action } = toast;
  const styles = useStyles();
  const { run: runAction } = useAction(() => {
    onClose();
    return action?.onPress();
  });
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onClose, action || isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [action, isError, onClose]);

  return (
    <Animated.View entering={FadeInDown.duration(DURATIONS_MS.short)} style={styles.toast}>
      <View accessible role="alert" style={styles.message}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="page" />
        <Text color="page">{message}</Text>
      </View>
      {action && (
        <Touchable label={action.label} onPress={runAction} style={styles.action}>
          <Text variant="bodyStrong" color="accentTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** Provides `useToast`. Place it outside `SheetProvider`, so that toasts show above sheets. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [{ toast, key }, setState] = useState<{ toast?: Toast; key: number }>({ key: 0 });
  const showToast = useCallback(
    (nextToast?: Toast) => setState((state) => ({ toast: nextToast, key: state.key + 1 })),
    [],
  );
  const closeToast = useCallback(() => showToast(undefined), [showToast]);
  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardStickyView offset={{ opened: bottom }} style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}>
        {toast && <ToastView key={key} toast={toast} onClose={closeToast} />}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    borderRadius: RADII.md,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    pointerEvents: 'none',
  },
  action: { maxWidth: '45%', justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
