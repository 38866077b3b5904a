import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles, DURATIONS_MS, RADII, type Tone, TONES, useTheme } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1, as is `markerFraction`. */
  fraction: number;
  markerFraction?: number;
  tone?: Tone;
}

function toPercent(fraction: number): number {
  return Math.min(Math.max(fraction || 0, 0), 1) * 100;
}

export function ProgressBar({ label, fraction, markerFraction, tone = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = toPercent(fraction);
  const animatedPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: DURATIONS_MS.long }));
  }, [animatedPercent, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.container}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, { backgroundColor: colors[TONES[tone].fill] }, fillStyle]} />
      </View>
      {markerFraction !== undefined && <View style={[styles.marker, { left: `${toPercent(markerFraction)}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: 'stretch', height: 16, justifyContent: 'center' },
  track: { height: 10, borderRadius: RADII.full, backgroundColor: colors.inset, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.full },
  marker: { position: 'absolute', width: 2, height: '100%', marginLeft: -1, backgroundColor: colors.text },
}));
