import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDialogPicker, IosInlinePicker } from './deviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(() => Promise.resolve(true)) },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function buildProps() {
  const appearance = { language: 'en', colorScheme: 'light', accentColor: '#0066FF' } as const;
  return { ...appearance, mode: 'date', value: '2027-01-15', onChange: jest.fn(), onDismiss: jest.fn() } as const;
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('the iOS picker reports the selection as a local date', () => {
  const props = buildProps();
  render(<IosInlinePicker {...props} />);

  jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date(2027, 0, 20, 23, 30));

  expect(props.onChange).toHaveBeenCalledWith('2027-01-20');
});

test('the Android dialog does not reopen when its parent renders again', () => {
  const { rerender } = render(<AndroidDialogPicker {...buildProps()} />);

  rerender(<AndroidDialogPicker {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the Android dialog reports a selection to the latest callbacks', () => {
  const latestProps = buildProps();
  render(<AndroidDialogPicker {...buildProps()} />).rerender(<AndroidDialogPicker {...latestProps} />);

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date(2027, 0, 20));

  expect(latestProps.onChange).toHaveBeenCalledWith('2027-01-20');
  expect(latestProps.onDismiss).toHaveBeenCalledTimes(1);
});

test('the Android dialog closes on unmount', () => {
  render(<AndroidDialogPicker {...buildProps()} />).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
