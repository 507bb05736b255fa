import type {Area} from '../types';

export type AnalyticsParams = {Dashboard: {venueId: string}};

export const analyticsArea: Area<AnalyticsParams> = {
  screens: {},
};
