import type {Area} from '../types';

export type TvParams = {Tv: {venueId?: string} | undefined};

export const tvArea: Area<TvParams> = {
  screens: {},
};
