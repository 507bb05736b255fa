import notifee from '@notifee/react-native';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {renderHook} from '@testing-library/react-native';
import {StatusBar, Vibration} from 'react-native';
import SystemNavigationBar from 'react-native-system-navigation-bar';
import {buzz, chime} from './attention';
import {useFullscreen} from './useFullscreen';
import {useKeepAwake} from './useKeepAwake';
import {
  hasKeyboardShortcuts,
  useKeyboardShortcuts,
} from './useKeyboardShortcuts';

beforeEach(() => jest.clearAllMocks());

test('the screen stays awake until its last holder leaves', () => {
  renderHook(() => useKeepAwake(false));
  expect(activateKeepAwake).not.toHaveBeenCalled();

  const booth = renderHook(() => useKeepAwake());
  const tv = renderHook(() => useKeepAwake());
  expect(activateKeepAwake).toHaveBeenCalled();
  tv.unmount();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  booth.unmount();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("full screen needs no tap, and gives the system's bars back", () => {
  const setHidden = jest.spyOn(StatusBar, 'setHidden').mockReturnValue();
  const {result, unmount} = renderHook(useFullscreen);
  expect(result.current.canEnter).toBe(false);
  unmount();

  expect(setHidden.mock.calls).toEqual([[true], [false]]);
  expect(jest.mocked(SystemNavigationBar.setImmersive).mock.calls).toEqual([
    ['sticky', true],
    ['sticky', false],
  ]);
});

test('a buzz vibrates, and a chime sounds without a banner', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  buzz();
  await chime();

  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(
    jest.mocked(notifee.displayNotification).mock.lastCall![0],
  ).toMatchObject({
    android: {channelId: 'chime'},
    ios: {foregroundPresentationOptions: {sound: true, banner: false}},
  });
});

test('a phone offers no shortcuts, and mounts the hook without a DOM', () => {
  expect(hasKeyboardShortcuts).toBe(false);
  expect(() =>
    renderHook(() => useKeyboardShortcuts({p: () => {}})),
  ).not.toThrow();
});
