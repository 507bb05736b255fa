import {fireEvent, render, screen} from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';
import {ThemeProvider} from '../theme/ThemeProvider';
import {DateField} from './DateField';
import type {DateFieldProps} from './types';

const open = (props: Partial<DateFieldProps>) => {
  const onChange = jest.fn();
  render(<DateField label="Starts" value="" onChange={onChange} {...props} />, {
    wrapper: ThemeProvider,
  });
  fireEvent.press(screen.getByLabelText('Starts'));
  return {onChange, picker: screen.UNSAFE_getByType(DatePicker)};
};

test.each([
  ['date', '2027-03-05'],
  ['datetime', '2027-03-05T23:30'],
] as const)('a %s is the wall clock that the wheels showed', (mode, value) => {
  const {onChange, picker} = open({mode});
  fireEvent(picker, 'confirm', new Date(2027, 2, 5, 23, 30));
  expect(onChange.mock.calls).toEqual([[value]]);
  expect(screen.UNSAFE_queryByType(DatePicker)).toBeNull();
});

test.each([
  [{value: '2001-02-03'}, new Date(2001, 1, 3)],
  [{openAt: '2000-01-01'}, new Date(2000, 0, 1)],
  [{min: '2999-01-01'}, new Date(2999, 0, 1)],
  [{max: '1999-12-31'}, new Date(1999, 11, 31, 23, 59, 59, 999)],
])('with %j the wheels start within the limits', (props, date) => {
  expect(open(props).picker.props.date).toEqual(date);
});

test('cancelling keeps the value, and the error shows', () => {
  const {onChange, picker} = open({value: '2001-02-03', error: 'Too early'});
  fireEvent(picker, 'cancel');
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByText('3 February 2001')).toBeTruthy();
  expect(screen.getByText('Too early')).toBeTruthy();
});
