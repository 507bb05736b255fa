import type {ServerFrames} from '@live-requests/domain/live/frames';
import type {Versioned} from '@live-requests/domain/live/versioned';
import {skipToken} from '@reduxjs/toolkit/query';
import type {AppThunk} from '../store/createStore';
import {api, type QueryResult} from './base';
import {onFrame, type FrameStore, type FrameType} from './frames';
import {advance, type Change, type HasVersion} from './versionedList';

type VersionedFrameType = {
  [Type in FrameType]: ServerFrames[Type] extends Versioned ? Type : never;
}[FrameType];

interface LiveListSpec<List> {
  /** Where the snapshot is fetched. It also identifies the list in the cache. */
  path(eventId: string): string;
  /** A pure function for each frame type; the version is kept for you. */
  frames: {
    [Type in VersionedFrameType]?: (
      list: List,
      data: ServerFrames[Type],
    ) => List;
  };
}

export interface LiveList<List> {
  /** Fetches the list and keeps it live. Without an id it waits. */
  useList(eventId: string | null | undefined): QueryResult<List>;
  /** Changes the cached list in a way that has no version, and survives a fetch in flight. */
  patch(eventId: string, change: (list: List) => List): AppThunk;
  refetch(eventId: string): AppThunk;
}

interface Target {
  url: string;
  eventId: string;
}

/** What arrived while one snapshot was on its way. */
interface Fetch {
  url: string;
  changes: Change<HasVersion>[];
  patches: ((list: HasVersion) => HasVersion)[];
}

const fetches = new Set<Fetch>();
const fetchesOf = (url: string): Fetch[] =>
  [...fetches].filter(fetch => fetch.url === url);

const refetch =
  (url: string): AppThunk =>
  dispatch => {
    dispatch(api.util.invalidateTags([{type: 'LiveList', id: url}]));
  };

const {endpoints, util} = api.injectEndpoints({
  endpoints: build => ({
    liveList: build.query<HasVersion, Target>({
      async queryFn({url}, {dispatch}, _options, baseQuery) {
        const held: Fetch = {url, changes: [], patches: []};
        fetches.add(held);
        const {data, error} = await baseQuery(url);
        fetches.delete(held);
        if (error) {
          return {error};
        }
        const {list, behind} = advance(data as HasVersion, held.changes);
        if (behind) {
          dispatch(refetch(url));
        }
        return {data: held.patches.reduce((next, patch) => patch(next), list)};
      },
      providesTags: (_list, _error, {url, eventId}) => [
        {type: 'LiveList', id: url},
        {type: 'Event', id: eventId},
      ],
    }),
  }),
});

const receive = (
  target: Target,
  change: Change<HasVersion>,
  {dispatch, getState}: FrameStore,
): void => {
  const waiting = fetchesOf(target.url);
  waiting.forEach(({changes}) => changes.push(change));
  const cached = endpoints.liveList.select(target)(getState());
  const next = cached.data && advance(cached.data, [change]);
  if (next && next.list !== cached.data) {
    dispatch(util.updateQueryData('liveList', target, () => next.list));
  }
  // A frame also shows that the server is back after a first fetch failed.
  if (waiting.length === 0 && (next ? next.behind : cached.isError)) {
    dispatch(refetch(target.url));
  }
};

/** A list that is fetched once and then follows its versioned frames. */
export const defineLiveList = <List extends HasVersion>({
  path,
  frames,
}: LiveListSpec<List>): LiveList<List> => {
  const targetOf = (eventId: string): Target => ({url: path(eventId), eventId});

  // One endpoint caches every list, so each list's own type is restored here.
  for (const type of Object.keys(frames) as VersionedFrameType[]) {
    const apply = frames[type] as (list: HasVersion, data: Versioned) => List;
    onFrame(type, (data, store) => {
      const {eventId, since, version} = data;
      receive(
        targetOf(eventId),
        {since, version, apply: list => apply(list, data)},
        store,
      );
    });
  }

  return {
    useList: eventId => {
      const {currentData, ...query} = endpoints.liveList.useQuery(
        eventId ? targetOf(eventId) : skipToken,
      );
      // `data` would be the previous event's list until this one's arrives.
      return {...query, data: currentData as List | undefined};
    },
    patch: (eventId, change) => (dispatch, getState) => {
      const target = targetOf(eventId);
      const patch = (list: HasVersion): List => change(list as List);
      fetchesOf(target.url).forEach(({patches}) => patches.push(patch));
      const {data} = endpoints.liveList.select(target)(getState());
      if (data) {
        dispatch(util.updateQueryData('liveList', target, () => patch(data)));
      }
    },
    refetch: eventId => refetch(path(eventId)),
  };
};
