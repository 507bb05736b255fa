import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {watchNetwork} from './network';

jest.mock('./serverAddress', () => ({
  serverAddress: () => 'https://club.example',
}));

test('reachability is configured once, against our own server', () => {
  watchNetwork(() => {});
  watchNetwork(() => {});
  expect(jest.mocked(NetInfo.configure).mock.calls).toMatchObject([
    [
      {
        reachabilityUrl: 'https://club.example/health',
        useNativeReachability: false,
      },
    ],
  ]);
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, true, true],
  [true, false, false],
  [false, null, false],
])(
  'connected %s, reachable %s: online is %s',
  (isConnected, isInternetReachable, online) => {
    const listener = jest.fn();
    watchNetwork(listener);
    const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    report({isConnected, isInternetReachable} as NetInfoState);
    expect(listener).toHaveBeenLastCalledWith(online);
  },
);
