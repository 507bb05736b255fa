import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {ThemeProvider} from '../theme/ThemeProvider';
import {Button} from './Button';
import {CodeBoxes} from './CodeBoxes';
import {Stepper} from './Stepper';
import {TextField} from './TextField';

const show = (part: React.ReactElement) =>
  render(part, {wrapper: ThemeProvider});

test('a busy or disabled button sends nothing twice', async () => {
  const send = jest.fn();
  show(<Button label="Send" onPress={send} />);
  await userEvent.press(screen.getByRole('button', {name: 'Send'}));

  screen.rerender(<Button label="Send" onPress={send} busy />);
  expect(screen.getByRole('button', {name: 'Send'})).toBeBusy();
  await userEvent.press(screen.getByRole('button', {name: 'Send'}));

  screen.rerender(<Button label="Send" onPress={send} disabled />);
  expect(screen.getByRole('button', {name: 'Send'})).toHaveStyle({
    opacity: 0.45,
  });
  await userEvent.press(screen.getByRole('button', {name: 'Send'}));
  expect(send).toHaveBeenCalledTimes(1);
});

test.each(['AB39KQ', 'ab39kq', ' ab3 - 9kq\n'])(
  'code boxes read %j as the same code',
  pasted => {
    const filled = jest.fn();
    show(<CodeBoxes label="Event code" onFilled={filled} />);
    fireEvent.changeText(screen.getByLabelText('Event code'), pasted);
    expect(filled.mock.calls).toEqual([['AB39KQ']]);
  },
);

test('a password stays hidden until revealed', () => {
  show(<TextField label="Password" password value="secret" />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', {name: 'Show password'}));
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('a field counts an emoji once, and its error replaces its hint', () => {
  show(
    <TextField
      label="Note"
      value="Hi 🎉"
      limit={3}
      hint="Optional"
      error="Too long"
    />,
  );
  expect(screen.getByText('4/3')).toBeOnTheScreen();
  expect(screen.getByRole('alert', {name: 'Too long'})).toBeOnTheScreen();
  expect(screen.queryByText('Optional')).toBeNull();
});

test('a stepper stops at its limit', () => {
  const change = jest.fn();
  show(<Stepper label="party size" value={8} max={8} onChange={change} />);
  fireEvent.press(screen.getByRole('button', {name: 'Increase party size'}));
  fireEvent.press(screen.getByRole('button', {name: 'Decrease party size'}));
  expect(change.mock.calls).toEqual([[7]]);
});
