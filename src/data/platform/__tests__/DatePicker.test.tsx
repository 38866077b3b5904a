import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildPicker(onSelect = jest.fn()) {
  return (
    <DatePicker
      date="2027-01-19"
      locale="en-GB"
      colorScheme="light"
      accentColor="brown"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

it('reports the local date of the instant that the iOS calendar picks', () => {
  const onSelect = jest.fn();
  render(buildPicker(onSelect));

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 0, 5, 23, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-01-05');
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(buildPicker());
  });

  it('does not open the dialog again when its parent renders', () => {
    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the date to the latest callback', () => {
    const onSelect = jest.fn();
    screen.rerender(buildPicker(onSelect));

    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, new Date(2027, 0, 5, 0, 30));

    expect(onSelect).toHaveBeenCalledWith('2027-01-05');
  });
});
