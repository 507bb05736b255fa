import {byAge, inQueueOrder} from '@live-requests/domain/queue/priority';
import type {
  MyRequest,
  QueueAnswer,
  SongRequest,
} from '@live-requests/domain/queue/schemas';
import {useMemo} from 'react';
import type {QueryResult} from '../../api/base';
import {liveQueue} from '../../api/queue';
import {usableData} from '../../components/data/QueryState';
import {useServerNow} from '../../hooks/useServerNow';
import {isWaiting} from './wording';

export type GuestQueue = {
  query: QueryResult<QueueAnswer>;
  now: number;
  playing: SongRequest | null;
  /** In order of priority. */
  queue: SongRequest[];
  /** Those still waiting come first, then the newest. */
  mine: MyRequest[];
};

export const useGuestQueue = (eventId: string): GuestQueue => {
  const query = liveQueue.useList(eventId);
  const list = usableData(query);
  const tick = useServerNow();
  const view = useMemo(() => {
    // Between ticks, rows newer than the clock would tie and show in another order than the DJ's.
    const now = (list?.queue ?? []).reduce(
      (latest, row) => Math.max(latest, Date.parse(row.createdAt)),
      tick,
    );
    return {
      now,
      playing: list?.playing ?? null,
      queue: inQueueOrder(list?.queue ?? [], now),
      mine: [...(list?.mine ?? [])].sort(
        (a, b) => Number(isWaiting(b)) - Number(isWaiting(a)) || byAge(b, a),
      ),
    };
  }, [list, tick]);
  return {query, ...view};
};
