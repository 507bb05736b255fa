import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {check, request} from 'react-native-permissions';
import {locate} from './locate';
import {checkPermission} from './permissions';

beforeEach(() => jest.clearAllMocks());

test('asks for a rough location while in use, then reads it', async () => {
  expect(await locate()).toEqual({status: 'granted', lat: 51.5, lng: -0.12});
  expect(request).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'ios.permission.LOCATION_WHEN_IN_USE'
      : 'android.permission.ACCESS_COARSE_LOCATION',
  );
});

test.each(['denied', 'blocked', 'unavailable'] as const)(
  'reads no position when the permission is %s',
  async status => {
    jest.mocked(request).mockResolvedValueOnce(status);
    expect(await locate()).toEqual({status});
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  },
);

test('no fix in time is unavailable', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementationOnce((_, onFailure) => onFailure?.({code: 3} as never));
  expect(await locate()).toEqual({status: 'unavailable'});
});

test('checking never prompts, and a limited grant is a grant', async () => {
  jest.mocked(check).mockResolvedValueOnce('limited');
  expect(await checkPermission('location')).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});
