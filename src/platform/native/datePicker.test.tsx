import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: '2027-03-04',
  label: 'Date',
  language: 'en',
  colorScheme: 'dark',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

function getPickerOptions() {
  return Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open }).mock.lastCall[0];
}

it('shows the calendar date in UTC', () => {
  render(<datePicker.Component {...props} />);
  expect(getPickerOptions()).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-03-04T12:00:00Z') });
});

it('reports the picked calendar date', () => {
  render(<datePicker.Component {...props} />);
  getPickerOptions().onValueChange({}, new Date('2027-03-11T00:15:00Z'));
  expect(props.onChange).toHaveBeenCalledWith('2027-03-11');
});

if (Platform.OS === 'android') {
  it.each(['onDismiss', 'onError'])('closes after %s', callbackName => {
    render(<datePicker.Component {...props} />);
    getPickerOptions()[callbackName]();
    expect(props.onDismiss).toHaveBeenCalled();
  });

  it('does not reopen the dialog on a render', () => {
    render(<datePicker.Component {...props} />).rerender(
      <datePicker.Component {...props} onChange={jest.fn()} />,
    );
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
