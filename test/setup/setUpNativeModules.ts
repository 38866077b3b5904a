import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

/** Library noise: state that these components set from their own timers, and gestures that Jest cannot compile. */
const IGNORED_ERRORS = [
  /not wrapped in act.* (BottomTabView|ForwardRef\(FlashList\)|StickyHeaders|ViewHolderCollection|VirtualizedList|Icon)$/s,
  /^\[react-native-gesture-handler\] Some of the callbacks/,
];
const logError = console.error;
console.error = (...values) => {
  if (!IGNORED_ERRORS.some((pattern) => pattern.test(values.join(' ')))) logError(...values);
};
