import type {SongSuggestions} from '@live-requests/domain/library/types';
import type {
  BoothRequest,
  MyRequest,
  QueueAnswer,
  RequestInput,
} from '@live-requests/domain/queue/schemas';
import type {AppThunk} from '../store/createStore';
import {api, UNSAVED, type QueryResult} from './base';
import {onFrame} from './frames';
import {post} from './http';
import {defineLiveList} from './liveList';
import {withMine, withRows} from './queueState';

/** `queue` is in no order once frames have arrived: sort it with `inQueueOrder`. */
export const liveQueue = defineLiveList<QueueAnswer>({
  path: eventId => `/events/${eventId}/requests`,
  frames: {'queue:update': (list, {requests}) => withRows(list, requests)},
});

/** The same list for a DJ or manager, to whom the server sends fuller rows. */
export const useBoothQueue = (
  eventId: string | null | undefined,
): QueryResult<QueueAnswer<BoothRequest>> =>
  liveQueue.useList(eventId) as QueryResult<QueueAnswer<BoothRequest>>;

const keepMine = (request: MyRequest): AppThunk =>
  liveQueue.patch(request.eventId, list => withMine(list, request));

onFrame('mine:update', ({request}, {dispatch}) => {
  if (request) {
    dispatch(keepMine(request));
  }
});

interface MyAnswer {
  request: MyRequest;
  merged?: boolean;
}

interface Lifecycle {
  dispatch(thunk: AppThunk): unknown;
  queryFulfilled: Promise<{data: MyAnswer}>;
}

const keepAnswer = (
  _: unknown,
  {dispatch, queryFulfilled}: Lifecycle,
): Promise<void> =>
  queryFulfilled.then(
    ({data}) => {
      dispatch(keepMine(data.request));
    },
    // The screen that sent it shows the failure.
    () => undefined,
  );

export const queueApi = api.injectEndpoints({
  endpoints: build => ({
    suggestSongs: build.query<SongSuggestions, {eventId: string; q: string}>({
      query: ({eventId, q}) => ({url: `/events/${eventId}/songs`, params: {q}}),
      ...UNSAVED,
    }),
    requestSong: build.mutation<
      MyAnswer,
      RequestInput & {eventId: string; key: string}
    >({
      query: ({eventId, key, ...body}) =>
        post(`/events/${eventId}/requests`, body, key),
      onQueryStarted: keepAnswer,
    }),
    supportRequest: build.mutation<MyAnswer, string>({
      query: id => post(`/requests/${id}/support`),
      onQueryStarted: keepAnswer,
    }),
    withdrawRequest: build.mutation<MyAnswer, string>({
      query: id => post(`/requests/${id}/withdraw`),
      onQueryStarted: keepAnswer,
    }),
  }),
});

export const {
  useSuggestSongsQuery,
  useRequestSongMutation,
  useSupportRequestMutation,
  useWithdrawRequestMutation,
} = queueApi;
