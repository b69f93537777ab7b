import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from './DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const turn = (picker, to) => act(() => picker.mock.lastCall[0].onValueChange({}, new Date(to)));

test("the system's pickers give a day and a time as wall-clock text", () => {
  const onChange = jest.fn();
  render(<DateTimeField label="Starts" value="2027-03-01T09:30" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Starts, Mar 1, 2027/ }));

  if (Platform.OS === 'android') {
    turn(DateTimePickerAndroid.open, '2027-04-02T09:30');
    turn(DateTimePickerAndroid.open, '2027-04-02T18:05');
  } else {
    turn(DateTimePicker, '2027-04-02T18:05');
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  expect(onChange.mock.calls).toEqual([['2027-04-02T18:05']]);
});
