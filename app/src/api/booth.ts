import type {
  BoothRequest,
  QueueAnswer,
  RejectInput,
} from '@live-requests/domain/queue/schemas';
import {api, type QueryResult} from './base';
import {post} from './http';
import {liveQueue} from './queue';

export type BoothAction =
  'play' | 'finish' | 'skip' | 'reject' | 'requeue' | 'cue' | 'uncue';

export interface BoothMove extends RejectInput {
  requestId: string;
  action: BoothAction;
}

export const boothApi = api.injectEndpoints({
  endpoints: build => ({
    moveRequest: build.mutation<{request: BoothRequest}, BoothMove>({
      query: ({requestId, action, ...body}) =>
        post(`/requests/${requestId}/${action}`, body),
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
  }),
});

export const {useSetIntakeMutation} = boothApi;

/** The guests' live list; the server sends a DJ or a manager fuller rows. */
export const useBoothQueue = (
  eventId: string,
): QueryResult<QueueAnswer<BoothRequest>> =>
  liveQueue.useList(eventId) as QueryResult<QueueAnswer<BoothRequest>>;
