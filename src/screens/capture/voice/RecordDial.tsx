import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '../../../components';
import { MAX_RECORDING_MS, PROGRESS_INTERVAL_MS, type RecordingProgress } from '../../../domain/capture/recordVoice';
import { RADII, useTheme } from '../../../theme';

const DIAL_SIZE = 184;
const BUTTON_SIZE = 104;
const RING_WIDTH = 6;
const RING_RADIUS = (DIAL_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { cx: DIAL_SIZE / 2, cy: DIAL_SIZE / 2, r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
/** At the highest level the pulse ends just inside the ring. */
const MAX_PULSE_GROWTH = 0.6;

interface RecordDialProps extends RecordingProgress {
  icon: IconName;
  tone: 'accent' | 'negative';
}

/** The record button, a pulse that follows the input level, and a ring that fills over the longest recording. */
export function RecordDial({ elapsedMs, level, icon, tone }: RecordDialProps): ReactElement {
  const { colors } = useTheme();
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(1 + level * MAX_PULSE_GROWTH, { duration: PROGRESS_INTERVAL_MS }) }],
  }));
  return (
    <View style={styles.dial}>
      <View style={styles.ring}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          <Circle {...RING_PROPS} stroke={colors.divider} />
          {elapsedMs > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * elapsedMs) / MAX_RECORDING_MS, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Animated.View style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }, pulseStyle]} />
      <View style={[styles.disc, { backgroundColor: colors[tone] }]}>
        <Icon name={icon} size={40} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
  disc: {
    position: 'absolute',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
