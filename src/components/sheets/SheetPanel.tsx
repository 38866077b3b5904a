import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { createThemedStyles, DURATIONS_MS, GUTTER, MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` bring their own list and gutters. */
  isScrollable?: boolean;
  isFullHeight?: boolean;
  children?: ReactNode;
}

const CLOSE_DRAG_DISTANCE = 80;
const SLIDE_TIMING = { duration: DURATIONS_MS.medium, easing: Easing.out(Easing.cubic) };

export function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  isFullHeight,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useAndroidBackButton(onClose);
  useAnnouncement(title);

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.layer}>
      <Animated.View
        entering={FadeIn.duration(DURATIONS_MS.short)}
        exiting={FadeOut.duration(DURATIONS_MS.medium)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <Pressable aria-hidden accessible={false} focusable={false} onPress={() => onClose()} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={SlideOutDown.duration(DURATIONS_MS.medium)}
        style={[styles.frame, isFullHeight && styles.fill, { marginTop: insets.top + SPACING.xxl }]}
      >
        <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Row justify="space-between">
                <Text variant="heading" role="heading" numberOfLines={3} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {!!footer && (
            <Stack gap="xs" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  frame: { flexShrink: 1 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: colors.page,
  },
  header: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: RADII.full, backgroundColor: colors.divider },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));
