import type {
  EventAnswer,
  EventSearch,
  JoinAnswer,
  VenueAnswer,
  VenueEvent,
} from '@live-requests/domain/events/schemas';
import type {Venue} from '@live-requests/domain/venues/schemas';
import {api, UNSAVED} from './base';
import {onFrame, refetchOn} from './frames';
import {post} from './http';

export const eventsApi = api.injectEndpoints({
  endpoints: build => ({
    event: build.query<EventAnswer, string>({
      query: eventId => `/events/${encodeURIComponent(eventId)}`,
      providesTags: (answer, _error, eventId) => [
        {type: 'Event', id: eventId},
        answer && {type: 'Venue', id: answer.venue.id},
      ],
    }),
    venue: build.query<VenueAnswer, string>({
      query: venueId => `/venues/${encodeURIComponent(venueId)}`,
      providesTags: (_answer, _error, venueId) => [
        {type: 'Venue', id: venueId},
        'Events',
      ],
    }),
    joinedEvents: build.query<{events: VenueEvent[]}, void>({
      query: () => '/me/events',
      providesTags: ['Events'],
    }),
    findEvents: build.query<{events: VenueEvent[]}, EventSearch>({
      query: params => ({url: '/events', params}),
      ...UNSAVED,
    }),
    findVenues: build.query<{venues: Venue[]}, string>({
      query: q => ({url: '/venues', params: {q}}),
      ...UNSAVED,
    }),
    joinEvent: build.mutation<JoinAnswer, string>({
      query: code => post('/events/join', {code}),
      invalidatesTags: answer =>
        answer ? ['Events', {type: 'Event', id: answer.event.id}] : [],
    }),
  }),
});

export const {
  useEventQuery,
  useVenueQuery,
  useJoinedEventsQuery,
  useFindEventsQuery,
  useFindVenuesQuery,
  useJoinEventMutation,
} = eventsApi;

onFrame('event:update', ({event}, {dispatch, getState}) => {
  dispatch(
    eventsApi.util.updateQueryData('event', event.id, answer => {
      Object.assign(answer.event, event);
    }),
  );
  // An answer already on its way would undo the change.
  const {isLoading} = eventsApi.endpoints.event.select(event.id)(getState());
  dispatch(
    api.util.invalidateTags([
      'Events',
      isLoading ? {type: 'Event', id: event.id} : null,
    ]),
  );
});

onFrame('event:ended', ({eventId}, {dispatch}) => {
  dispatch(
    eventsApi.util.updateQueryData('event', eventId, answer => {
      answer.event.status = 'ended';
    }),
  );
});

refetchOn('event:ended', ({eventId}) => [
  'Events',
  {type: 'Event', id: eventId},
]);
