import Geolocation from '@react-native-community/geolocation';
import type {PositionReader} from './types';

// Its own prompt would ask for a precise location; `locate` has already asked.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

export const getCurrentPosition: PositionReader = (
  onPosition,
  onFailure,
  options,
) => Geolocation.getCurrentPosition(onPosition, onFailure, options);
