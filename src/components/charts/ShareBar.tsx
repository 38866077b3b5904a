import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { sumItems } from '../../domain/collections';
import { getTileColors, useTheme } from '../../theme';
import { layOutSegments } from './geometry';
import { useMeasuredWidth } from './useMeasuredWidth';

interface ShareBarProps {
  /** The largest first. */
  segments: { share: number; color?: string }[];
}

const HEIGHT = 14;
const MAX_RADIUS = 5;
/** The remaining segments are merged into one. */
const MAX_COLORED_COUNT = 8;

/** Hidden from screen readers: the rows that follow it must give the same shares as text. */
export function ShareBar({ segments }: ShareBarProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const visibleSegments = [
    ...segments
      .slice(0, MAX_COLORED_COUNT)
      .map(({ share, color }) => ({ share, fill: getTileColors(color, colorScheme).fill })),
    { share: sumItems(segments.slice(MAX_COLORED_COUNT), ({ share }) => share), fill: colors.divider },
  ].filter(({ share }) => share > 0);
  const extents = layOutSegments(
    visibleSegments.map(({ share }) => share),
    width,
  );

  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width={width} height={HEIGHT}>
        {extents.map((extent, index) => (
          <Rect
            key={index}
            {...extent}
            height={HEIGHT}
            rx={Math.min(MAX_RADIUS, extent.width / 2)}
            fill={visibleSegments[index]?.fill}
          />
        ))}
      </Svg>
    </View>
  );
}
