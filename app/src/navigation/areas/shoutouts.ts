import type {Area} from '../types';

export type ShoutoutsParams = Record<never, never>;

export const shoutoutsArea: Area<ShoutoutsParams> = {
  screens: {},
};
