import {Linking, Platform} from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {PermissionName, PermissionState} from './types';

const systemName = (name: 'camera' | 'location'): Permission => {
  const {IOS, ANDROID} = PERMISSIONS;
  // Finding nearby venues needs a neighbourhood, not a doorstep.
  const names =
    Platform.OS === 'ios'
      ? {camera: IOS.CAMERA, location: IOS.LOCATION_WHEN_IN_USE}
      : {camera: ANDROID.CAMERA, location: ANDROID.ACCESS_COARSE_LOCATION};
  return names[name];
};

const toState = (status: PermissionStatus): PermissionState =>
  status === 'limited' ? 'granted' : status;

/** Never prompts. Android says `denied` here even when it is blocked. */
export const checkPermission = async (
  name: PermissionName,
): Promise<PermissionState> =>
  toState(
    name === 'notifications'
      ? (await checkNotifications()).status
      : await check(systemName(name)),
  );

/** Prompts if the system still allows it, so call it at the moment of need. */
export const requestPermission = async (
  name: PermissionName,
): Promise<PermissionState> =>
  toState(
    name === 'notifications'
      ? (await requestNotifications(['alert', 'sound'])).status
      : await request(systemName(name)),
  );

/** Null in a browser, where a page cannot open its own settings. */
export const openAppSettings: (() => Promise<void>) | null = () =>
  Linking.openSettings();
