import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '../../theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** `x` and `y` are the offset of the content's centre from the frame's centre. */
type Transform = { scale: number; x: number; y: number };
type Size = { width: number; height: number };

interface ZoomGesture {
  gesture: ComposedGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  onFrameLayout(event: LayoutChangeEvent): void;
}

/** Keeps the edges of the content outside `frame`. */
function clampOffset({ scale, x, y }: Transform, frame: Size): Transform {
  'worklet';
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales around `focalPoint`, given in the frame's coordinates, so that the content under it stays there. */
function scaleAround(
  transform: Transform,
  scale: number,
  focalPoint: { x: number; y: number },
  frame: Size,
): Transform {
  'worklet';
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - frame.width / 2;
  const focalY = focalPoint.y - frame.height / 2;
  return clampOffset(
    { scale, x: focalX + (transform.x - focalX) * ratio, y: focalY + (transform.y - focalY) * ratio },
    frame,
  );
}

/** Pinch, pan and double tap for content that fills a frame. */
export function useZoomGesture(): ZoomGesture {
  const frame = useSharedValue<Size>({ width: 0, height: 0 });
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(scaleAround(transform.get(), scale, { x: focalX, y: focalY }, frame.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, frame.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const target = scaleAround(transform.get(), scale, { x, y }, frame.get());
      transform.set(withTiming(target, { duration: DURATIONS_MS.medium }));
    });

  const contentStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap),
    contentStyle,
    onFrameLayout: ({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height }),
  };
}
