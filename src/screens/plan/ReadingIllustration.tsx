import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { HUES, useTheme } from '../../theme';

const VIEWFINDER =
  'M14 24V14a8 8 0 0 1 8-8h10M92 6h10a8 8 0 0 1 8 8v10M110 80v10a8 8 0 0 1-8 8H92M32 98H22a8 8 0 0 1-8-8V80';
const RECEIPT = 'M40 16h44a6 6 0 0 1 6 6v68l-7-5-7 5-7-5-7 5-7-5-7 5-7-5-7 5V22a6 6 0 0 1 6-6z';
const SPARKLE = 'M0-12Q2-2 12 0 2 2 0 12-2 2-12 0-2-2 0-12z';

/** A receipt in a viewfinder, and the ledger row that is read from it. */
export function ReadingIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="10 0 310 104">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={VIEWFINDER} stroke={colors.onSummarySecondary} strokeWidth={2.5} />
          <G transform="rotate(-6 62 52)">
            <Path d={RECEIPT} fill={colors.onSummary} />
            <Path d="M45 29h20M45 72h10M68 72h11" stroke={colors.summary} strokeWidth={4} />
            <Path d="M45 41h34M45 51h24M45 61h30" stroke={colors.onSummarySecondary} strokeWidth={4} />
          </G>
          <Path d={SPARKLE} transform="translate(138 52)" fill={colors.onSummary} />
          <Path d={SPARKLE} transform="translate(150 33) scale(0.5)" fill={colors.onSummarySecondary} />
          <Path d={SPARKLE} transform="translate(127 70) scale(0.38)" fill={colors.onSummarySecondary} />
          <Rect x={178} y={6} width={132} height={18} rx={9} fill={colors.onSummary} opacity={0.14} />
          <Rect x={178} y={80} width={132} height={18} rx={9} fill={colors.onSummary} opacity={0.14} />
          <Rect x={168} y={29} width={152} height={46} rx={15} fill={colors.onSummary} />
          <Circle cx={191} cy={52} r={13} fill={HUES.green} />
          <Path d="M185.5 52.5l4 4 7-8" stroke={colors.onSummary} strokeWidth={2.5} />
          <Path d="M215 46h46M286 52h20" stroke={colors.summary} strokeWidth={5} />
          <Path d="M215 58h30" stroke={colors.onSummarySecondary} strokeWidth={5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 104 },
});
