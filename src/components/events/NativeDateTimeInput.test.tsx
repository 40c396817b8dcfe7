import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from './NativeDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the system's picker: inline on iOS, and a dialog on Android. */
function openPicker(mode: 'date' | 'time', onChange = jest.fn()) {
  render(
    <NativeDateTimeInput
      mode={mode}
      label="Start"
      value={{ date: '2027-06-12', time: '18:00' }}
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test('shows the value in UTC, whatever the phone’s zone', () => {
  expect(openPicker('time')).toMatchObject({
    value: new Date('2027-06-12T18:00Z'),
    timeZoneName: 'UTC',
  });
});

test.each([
  ['date', { date: '2027-07-01', time: '18:00' }],
  ['time', { date: '2027-06-12', time: '00:30' }],
] as const)('a picked %s changes only that part', (mode, expected) => {
  const onChange = jest.fn();

  openPicker(mode, onChange).onValueChange({}, new Date('2027-07-01T00:30Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});
