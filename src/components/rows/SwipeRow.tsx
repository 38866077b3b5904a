import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, MAX_BAR_FONT_SCALE, SPACING, type Tone, TONES, useTheme } from '../../theme';
import { type LabeledAction, Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { SwipeContext } from './RowContainer';

interface SwipeAction extends LabeledAction {
  icon: IconName;
  tone?: Tone;
}

interface SwipeRowProps {
  /** The row closes when a list recycles it for another item. */
  itemId: string;
  actions: readonly SwipeAction[];
  children: ReactNode;
}

/** Reveals `actions` on a swipe to the left. The row inside also offers them as accessibility actions. */
export function SwipeRow({ itemId, actions, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string>();
  const isOpen = openItemId === itemId;

  useEffect(() => {
    if (openItemId !== undefined && openItemId !== itemId) swipeableRef.current?.close();
  }, [itemId, openItemId]);

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ label, icon, tone = 'accent', onPress }) => (
          <Touchable
            key={label}
            label={label}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: colors[TONES[tone].tint] }]}
          >
            <Icon name={icon} color={TONES[tone].text} />
            <Text variant="caption" color={TONES[tone].text} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpenItemId(itemId)}
      onSwipeableClose={() => setOpenItemId(undefined)}
    >
      <View style={styles.content}>
        <SwipeContext value={{ actions, isOpen }}>{children}</SwipeContext>
      </View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.card },
  actions: { flexDirection: 'row' },
  action: { minWidth: 76, alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: SPACING.sm },
}));
