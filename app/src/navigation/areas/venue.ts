import type {Area} from '../types';

export type VenueParams = {
  OpenVenue: undefined;
  ManageVenue: {venueId: string};
};

export const venueArea: Area<VenueParams> = {
  screens: {},
};
