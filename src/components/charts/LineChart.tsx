import { type ReactElement, useId } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { type ColorName, useTheme } from '../../theme';
import { layOutLine } from './geometry';
import { useMeasuredWidth } from './useMeasuredWidth';

interface LineChartProps {
  label: string;
  /** The selected point in words. A screen reader steps through the points as through a slider. */
  valueText: string;
  /** At least two. */
  values: number[];
  selectedIndex: number;
  onSelect(index: number): void;
  height: number;
  color: ColorName;
}

const HALO_RADIUS = 9;
const MARKER_RADIUS = 4.5;
/** A horizontal drag of this length selects points. A vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;
const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function LineChart({
  label,
  valueText,
  values,
  selectedIndex,
  onSelect,
  height,
  color,
}: LineChartProps): ReactElement {
  const stroke = useTheme().colors[color];
  const gradientId = useId();
  const { width, onLayout } = useMeasuredWidth();
  const { points, zeroY, findNearestIndex } = layOutLine(values, { width, height, inset: HALO_RADIUS });
  const linePath = `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;
  const marker = points[selectedIndex];

  const selectNearest = ({ x }: { x: number }): void => onSelect(findNearestIndex(x));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(selectNearest),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectNearest),
  );

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (index >= 0 && index < values.length) onSelect(index);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives `role="slider"` no adjustable trait, so VoiceOver would not step through the points.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={SLIDER_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={onLayout}
      >
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={stroke} stopOpacity={0.22} />
              <Stop offset="1" stopColor={stroke} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${linePath}V${height}H${HALO_RADIUS}Z`} fill={`url(#${gradientId})`} />
          {zeroY !== undefined && (
            <Line x1={0} x2={width} y1={zeroY} y2={zeroY} stroke={stroke} strokeOpacity={0.4} strokeDasharray="3 4" />
          )}
          <Path
            d={linePath}
            fill="none"
            stroke={stroke}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {marker && (
            <>
              {selectedIndex < values.length - 1 && (
                <Line x1={marker.x} x2={marker.x} y1={0} y2={height} stroke={stroke} strokeOpacity={0.3} />
              )}
              <Circle cx={marker.x} cy={marker.y} r={HALO_RADIUS} fill={stroke} fillOpacity={0.2} />
              <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={stroke} />
            </>
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
