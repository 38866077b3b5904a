import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

/** These library components set their own state from timers, which no test can wrap in `act`. */
const LIBRARY_ACT_WARNING =
  /not wrapped in act.* (BottomTabView|ForwardRef\(FlashList\)|StickyHeaders|ViewHolderCollection|VirtualizedList|Icon)$/s;
const logError = console.error;
console.error = (...values) => {
  if (!LIBRARY_ACT_WARNING.test(values.join(' '))) logError(...values);
};
