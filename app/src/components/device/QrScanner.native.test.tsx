import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {Camera} from 'react-native-camera-kit';
import {request} from 'react-native-permissions';
import {ThemeProvider} from '../theme/ThemeProvider';
import {QrScanner} from './QrScanner';

const onScan = jest.fn();
const onUnavailable = jest.fn();

const show = async (active = true) => {
  render(<QrScanner {...{active, onScan, onUnavailable}} />, {
    wrapper: ThemeProvider,
  });
  await act(async () => {});
};
const see = (codeStringValue: string) =>
  fireEvent(screen.UNSAFE_getByType(Camera), 'readCode', {
    nativeEvent: {codeStringValue},
  });

beforeEach(() => jest.clearAllMocks());

test('a code held in view counts once, and again after it was taken away', async () => {
  await show();
  const now = jest.spyOn(Date, 'now');
  for (const [at, code] of [
    [0, 'A'],
    [2000, 'A'],
    [4000, 'A'],
    [4300, 'B'],
    [9000, 'B'],
  ] as const) {
    now.mockReturnValue(at);
    see(code);
  }
  now.mockRestore();

  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  expect(onScan.mock.calls.flat()).toEqual(['A', 'B', 'B']);
});

test.each(['denied', 'blocked', 'unavailable'] as const)(
  'a camera that is %s is reported and not drawn',
  async why => {
    jest.mocked(request).mockResolvedValueOnce(why);
    await show();
    expect(onUnavailable.mock.calls).toEqual([[why]]);
    expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
  },
);

test('nothing is asked while inactive', async () => {
  await show(false);
  expect(request).not.toHaveBeenCalled();
});

test('the torch turns on', async () => {
  await show();
  fireEvent.press(screen.getByLabelText('Turn the torch on'));
  expect(screen.UNSAFE_getByType(Camera).props.torchMode).toBe('on');
});
