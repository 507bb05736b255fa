import {getCurrentPosition} from './geolocation';
import {requestPermission} from './permissions';
import type {LocateResult} from './types';

const ROUGH_AND_QUICK = {
  enableHighAccuracy: false,
  maximumAge: 5 * 60_000,
  timeout: 10_000,
};

/** Asks for permission if needed. No fix in time counts as `unavailable`. */
export const locate = async (): Promise<LocateResult> => {
  const status = await requestPermission('location');
  if (status !== 'granted') {
    return {status};
  }
  return new Promise(resolve =>
    getCurrentPosition(
      ({coords}) =>
        resolve({status, lat: coords.latitude, lng: coords.longitude}),
      () => resolve({status: 'unavailable'}),
      ROUGH_AND_QUICK,
    ),
  );
};
