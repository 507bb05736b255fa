import type {Area} from '../types';

export type BoothParams = {Booth: {venueId: string}};

export const boothArea: Area<BoothParams> = {
  screens: {},
};
