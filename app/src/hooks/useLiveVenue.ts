import type {VenueAnswer} from '@live-requests/domain/events/schemas';
import type {QueryResult} from '../api/base';
import {useVenueQuery} from '../api/events';
import {useLiveEvent} from './useLiveEvent';

/** For people who work at a venue: it follows whichever event is live there, night after night. */
export const useLiveVenue = (venueId: string): QueryResult<VenueAnswer> => {
  const {currentData: data, ...query} = useVenueQuery(venueId);
  useLiveEvent(data?.role && data.liveEvent?.id);
  return {...query, data};
};
