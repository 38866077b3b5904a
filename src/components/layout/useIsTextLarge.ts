import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** Returns whether the system text size leaves too little width for a label and a value on one line. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
