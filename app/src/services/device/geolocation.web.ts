import type {PositionReader} from './types';

export const getCurrentPosition: PositionReader = (...args) =>
  navigator.geolocation.getCurrentPosition(...args);
