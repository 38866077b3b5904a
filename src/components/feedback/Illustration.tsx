import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { RADII, type Tone, TONES, useTheme } from '../../theme';
import { Icon, type IconName } from '../text/Icon';

const RECEIPT_OUTLINE = 'M54 16h52a8 8 0 0 1 8 8v88l-8.5-6-8.5 6-8.5-6-8.5 6-8.5-6-8.5 6-8.5-6-8.5 6V24a8 8 0 0 1 8-8z';

/** A perforated receipt, with `icon` in a circle at its corner. */
export function Illustration({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const toneColor = colors[TONES[tone].text];
  const tintColor = colors[TONES[tone].tint];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 160 132">
        <Circle cx={80} cy={68} r={60} fill={tintColor} />
        <Circle cx={14} cy={34} r={6} fill={tintColor} />
        <Circle cx={148} cy={30} r={4} fill={tintColor} />
        <G transform="rotate(-7 80 66)" strokeLinecap="round" strokeLinejoin="round">
          <Path d={RECEIPT_OUTLINE} fill={colors.card} stroke={colors.divider} strokeWidth={1.5} />
          <Path d="M59 34h24M59 90h16" stroke={toneColor} strokeWidth={5} />
          <Path d="M59 48h42M59 60h32" stroke={colors.divider} strokeWidth={5} />
          <Path d="M51 75h58" stroke={colors.secondaryText} strokeWidth={1.5} strokeDasharray="2 5" />
        </G>
      </Svg>
      <View style={[styles.icon, { backgroundColor: toneColor }]}>
        <Icon name={icon} size={24} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 160, height: 132, alignSelf: 'center' },
  icon: {
    position: 'absolute',
    right: 16,
    bottom: 6,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
