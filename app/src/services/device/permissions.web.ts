import type {PermissionName, PermissionState} from './types';

const BROWSER_NAMES = {
  camera: 'camera',
  location: 'geolocation',
  notifications: 'notifications',
} as const;

const STATES = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'denied',
  default: 'denied',
} as const;

// A plain-HTTP page has none of these, and iOS Safari has no notifications.
const isAvailable = (name: PermissionName): boolean =>
  window.isSecureContext &&
  (name !== 'notifications' || 'Notification' in window);

export const checkPermission = async (
  name: PermissionName,
): Promise<PermissionState> => {
  if (!isAvailable(name)) {
    return 'unavailable';
  }
  try {
    const {state} = await navigator.permissions.query({
      name: BROWSER_NAMES[name],
    });
    return STATES[state];
  } catch {
    // Some browsers only tell when asked for the feature itself.
    return 'denied';
  }
};

/** A browser prompts for camera and location when the feature is first used. */
const PROMPTS: Record<PermissionName, () => Promise<PermissionState>> = {
  notifications: async () => STATES[await Notification.requestPermission()],
  camera: () =>
    navigator.mediaDevices.getUserMedia({video: true}).then(
      stream => {
        stream.getTracks().forEach(track => track.stop());
        return 'granted';
      },
      (error: Error) =>
        error.name === 'NotAllowedError' ? 'blocked' : 'unavailable',
    ),
  location: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        error =>
          resolve(
            error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted',
          ),
        {maximumAge: Infinity, timeout: 0},
      ),
    ),
};

export const requestPermission = async (
  name: PermissionName,
): Promise<PermissionState> => {
  const state = await checkPermission(name);
  return state === 'denied' ? PROMPTS[name]() : state;
};

export const openAppSettings: (() => Promise<void>) | null = null;
