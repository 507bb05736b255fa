import type {
  EventChanges,
  EventInput,
  VenueEvent,
} from '@live-requests/domain/events/schemas';
import type {
  StaffInput,
  StaffMember,
  Venue,
  VenueChanges,
  VenueInput,
} from '@live-requests/domain/venues/schemas';
import {api} from './base';
import {post} from './http';

type Keyed = {key: string};
type AtVenue = {venueId: string};
type StaffAnswer = {member?: StaffMember; invite?: {url: string}};

const venuePath = (id: string): string => `/venues/${encodeURIComponent(id)}`;

export const manageApi = api
  .enhanceEndpoints({addTagTypes: ['Staff']})
  .injectEndpoints({
    endpoints: build => ({
      openVenue: build.mutation<{venue: Venue}, VenueInput & Keyed>({
        query: ({key, ...body}) => post('/venues', body, key),
        invalidatesTags: ['Me'],
      }),
      changeVenue: build.mutation<{venue: Venue}, VenueChanges & AtVenue>({
        query: ({venueId, ...data}) => ({
          method: 'PATCH',
          url: venuePath(venueId),
          data,
        }),
        invalidatesTags: ['Me', 'Venue'],
      }),
      venueEvents: build.query<{events: VenueEvent[]}, string>({
        query: venueId => `${venuePath(venueId)}/events`,
        providesTags: ['Events'],
      }),
      createEvent: build.mutation<
        {event: VenueEvent},
        EventInput & AtVenue & Keyed
      >({
        query: ({venueId, key, ...body}) =>
          post(`${venuePath(venueId)}/events`, body, key),
        invalidatesTags: ['Events'],
      }),
      editEvent: build.mutation<
        {event: VenueEvent},
        EventChanges & {eventId: string}
      >({
        query: ({eventId, ...data}) => ({
          method: 'PATCH',
          url: `/events/${eventId}`,
          data,
        }),
        invalidatesTags: ['Events', 'Event', 'Me'],
      }),
      venueStaff: build.query<{members: StaffMember[]}, string>({
        query: venueId => `${venuePath(venueId)}/staff`,
        providesTags: ['Staff'],
      }),
      addStaff: build.mutation<StaffAnswer, StaffInput & AtVenue & Keyed>({
        query: ({venueId, key, ...body}) =>
          post(`${venuePath(venueId)}/staff`, body, key),
        invalidatesTags: ['Staff'],
      }),
      removeStaff: build.mutation<void, AtVenue & {userId: string}>({
        query: ({venueId, userId}) => ({
          method: 'DELETE',
          url: `${venuePath(venueId)}/staff/${userId}`,
        }),
        invalidatesTags: ['Staff'],
      }),
      acceptInvite: build.mutation<{member: StaffMember}, string>({
        query: token => post('/invites/accept', {token}),
        invalidatesTags: ['Me', 'Venue'],
      }),
    }),
  });

export const {
  useOpenVenueMutation,
  useChangeVenueMutation,
  useVenueEventsQuery,
  useCreateEventMutation,
  useEditEventMutation,
  useVenueStaffQuery,
  useAddStaffMutation,
  useRemoveStaffMutation,
  useAcceptInviteMutation,
} = manageApi;
