import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date('2027-03-10T06:30:00Z');

if (Platform.OS === 'android') {
  test('a date and time is asked for in two dialogs, in Brisbane time', async () => {
    DateTimePickerAndroid.open.mockImplementation((dialog) => dialog.onValueChange({}, value));

    await dateTimePicker.openDialog({ mode: 'datetime', value });

    expect(DateTimePickerAndroid.open.mock.calls.flat()).toMatchObject([
      { mode: 'date', timeZoneName: 'Australia/Brisbane' },
      { mode: 'time', timeZoneName: 'Australia/Brisbane' },
    ]);
  });

  test('a dismissed dialog gives no value', async () => {
    DateTimePickerAndroid.open.mockImplementation((dialog) => dialog.onDismiss());

    expect(await dateTimePicker.openDialog({ mode: 'datetime', value })).toBeNull();
  });
} else {
  test('the inline picker shows Brisbane time', () => {
    render(<dateTimePicker.InlinePicker mode="datetime" value={value} />);

    expect(screen.root).toHaveProp('timeZoneName', 'Australia/Brisbane');
  });
}
