import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { androidCalendar, iosCalendar } from './calendar';

const [value, day] = [new Date(2026, 3, 3), new Date(2026, 4, 14)];

test('iOS shows a month and gives the day that is tapped', () => {
  const onChange = jest.fn();
  render(<iosCalendar.View value={value} onChange={onChange} scheme="dark" accent="orange" />);
  expect(screen.root.props).toMatchObject({ date: value.getTime(), displayIOS: 'inline' });
  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: day.getTime() } });
  expect(onChange.mock.calls).toEqual([[day]]);
});

test('Android opens its dialog and gives the day that is confirmed', () => {
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange(null, day));
  const onChange = jest.fn();
  androidCalendar.open({ value, onChange });
  expect(open.mock.calls).toMatchObject([[{ mode: 'date', value }]]);
  expect(onChange.mock.calls).toEqual([[day]]);
});
