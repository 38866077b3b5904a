import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import {
  type ColorName,
  type Colors,
  createThemedStyles,
  FONT_FAMILIES,
  MAX_BAR_FONT_SCALE,
  SPACING,
  useTheme,
} from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';
import { layOutBars } from './geometry';
import { useMeasuredWidth } from './useMeasuredWidth';

interface BarColumn {
  label: string;
  /** The column's full name and its values. */
  accessibilityLabel: string;
  /** One value for each of the chart's `seriesColors`. */
  values: number[];
  isSelected: boolean;
  onPress(): void;
}

interface BarChartProps {
  columns: BarColumn[];
  seriesColors: ColorName[];
}

const PLOT_HEIGHT = 112;
const COLUMN_GAP = 12;
const BAR_GAP = 3;
const MAX_RADIUS = 9;
const UNSELECTED_OPACITY = 0.2;

function getBarPaint(colors: Colors, color: ColorName, isSelected: boolean): { fill: string; fillOpacity: number } {
  if (isSelected) return { fill: colors[color], fillOpacity: 1 };
  // A translucent accent looks grey, so it has a tint of its own.
  return color === 'accent'
    ? { fill: colors.accentTint, fillOpacity: 1 }
    : { fill: colors[color], fillOpacity: UNSELECTED_OPACITY };
}

export function BarChart({ columns, seriesColors }: BarChartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const { baselineY, getBarExtent } = layOutBars(
    columns.flatMap(({ values }) => values),
    PLOT_HEIGHT,
  );
  const columnWidth = width / columns.length;
  const barWidth = Math.max((columnWidth - COLUMN_GAP + BAR_GAP) / seriesColors.length - BAR_GAP, 0);

  return (
    <View onLayout={onLayout} style={styles.chart}>
      {baselineY < PLOT_HEIGHT && <View style={[styles.baseline, { top: baselineY }]} />}
      {columns.map(({ label, accessibilityLabel, values, isSelected, onPress }) => (
        <Touchable
          key={label}
          label={accessibilityLabel}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.column}
        >
          <Svg width={columnWidth} height={PLOT_HEIGHT}>
            {seriesColors.map((color, index) => {
              const extent = getBarExtent(values[index] ?? 0);
              return (
                <Rect
                  key={color}
                  {...extent}
                  x={COLUMN_GAP / 2 + index * (barWidth + BAR_GAP)}
                  width={barWidth}
                  rx={Math.min(MAX_RADIUS, barWidth / 3, extent.height / 2)}
                  {...getBarPaint(colors, color, isSelected)}
                />
              );
            })}
          </Svg>
          <Text
            variant="caption"
            color={isSelected ? 'text' : 'secondaryText'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={isSelected && styles.selectedLabel}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', marginHorizontal: -COLUMN_GAP / 2 },
  baseline: {
    position: 'absolute',
    left: COLUMN_GAP / 2,
    right: COLUMN_GAP / 2,
    height: 1,
    backgroundColor: colors.divider,
  },
  column: { flex: 1, gap: SPACING.sm },
  selectedLabel: { fontFamily: FONT_FAMILIES.extraBold },
}));
