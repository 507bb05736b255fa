import type {
  Ban,
  BanInput,
  BoothRequest,
  RejectInput,
  RequestInput,
} from '@live-requests/domain/queue/schemas';
import {api} from './base';
import {post} from './http';

export interface BoothMove extends RejectInput {
  requestId: string;
  action: 'play' | 'finish' | 'skip' | 'reject' | 'requeue' | 'cue' | 'uncue';
}

export const boothApi = api
  .enhanceEndpoints({addTagTypes: ['Bans', 'QueueHistory']})
  .injectEndpoints({
    endpoints: build => ({
      moveRequest: build.mutation<{request: BoothRequest}, BoothMove>({
        query: ({requestId, action, ...body}) =>
          post(`/requests/${requestId}/${action}`, body),
        invalidatesTags: ['Bans', 'QueueHistory'],
      }),
      setIntake: build.mutation<
        unknown,
        {eventId: string; requestsOpen: boolean}
      >({
        query: ({eventId, ...data}) => ({
          method: 'PATCH',
          url: `/events/${eventId}`,
          data,
        }),
        invalidatesTags: ['Events'],
      }),
      addWalkUp: build.mutation<
        unknown,
        RequestInput & {eventId: string; key: string}
      >({
        query: ({eventId, key, ...body}) =>
          post(`/events/${eventId}/walk-ups`, body, key),
      }),
      clearRequests: build.mutation<
        unknown,
        {eventId: string; requestIds: string[]}
      >({
        query: ({eventId, ...body}) =>
          post(`/events/${eventId}/requests/clear`, body),
        invalidatesTags: ['QueueHistory'],
      }),
      queueHistory: build.query<{requests: BoothRequest[]}, string>({
        query: eventId => `/events/${encodeURIComponent(eventId)}/history`,
        providesTags: ['QueueHistory'],
      }),
      bans: build.query<{bans: Ban[]}, string>({
        query: venueId => `/venues/${encodeURIComponent(venueId)}/do-not-play`,
        providesTags: ['Bans'],
      }),
      addBan: build.mutation<
        {ban: Ban},
        BanInput & {venueId: string; key: string}
      >({
        query: ({venueId, key, ...body}) =>
          post(`/venues/${venueId}/do-not-play`, body, key),
        invalidatesTags: ['Bans'],
      }),
      liftBan: build.mutation<void, string>({
        query: banId => ({method: 'DELETE', url: `/do-not-play/${banId}`}),
        invalidatesTags: ['Bans'],
      }),
    }),
  });

export const {
  useSetIntakeMutation,
  useAddWalkUpMutation,
  useClearRequestsMutation,
  useQueueHistoryQuery,
  useBansQuery,
  useAddBanMutation,
  useLiftBanMutation,
} = boothApi;
