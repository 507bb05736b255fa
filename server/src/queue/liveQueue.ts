import {inQueueOrder, priorityAt} from '@live-requests/domain/queue/priority';
import type {
  QueueAnswer,
  SongRequest,
} from '@live-requests/domain/queue/schemas';
import {toIso} from '@live-requests/domain/time';
import {actsAs} from '@live-requests/domain/venues/roles';
import type {EventCaller} from '../events/access';
import type {Db} from '../platform/database/tables';
import {readVersion, type LiveList} from '../platform/live/lists';
import {requestsIn} from './rows';
import type {RequestRow} from './tables';
import {readMine, toBooth, toCrowd} from './views';

const shape = async (
  db: Db,
  rows: RequestRow[],
  forBooth: boolean,
): Promise<SongRequest[]> => (forBooth ? toBooth(db, rows) : rows.map(toCrowd));

export const withPriority = <Row extends SongRequest>(
  request: Row,
  now: number,
): Row => ({...request, priority: priorityAt(request, now)});

export const liveQueue: LiveList = {
  name: 'queue',
  viewFor: ({role, joined}) =>
    actsAs(role, 'dj') ? 'crew' : joined ? 'guest' : undefined,
  changes: async (db, span, view) => {
    const rows = await db
      .selectFrom('song_requests')
      .selectAll()
      .where('eventId', '=', span.eventId)
      .where('version', '>', span.since)
      .where('version', '<=', span.version)
      .orderBy('version')
      .execute();
    const requests = await shape(db, rows, view === 'crew');
    return rows.length > 0
      ? [{frame: {type: 'queue:update', data: {...span, requests}}}]
      : [];
  },
};

export async function readQueue(
  db: Db,
  {event, role, user}: EventCaller,
  clock: () => number,
): Promise<QueueAnswer> {
  const version = await readVersion(db, event.id, 'queue');
  const rows = await shape(
    db,
    await requestsIn(db, event.id, ['queued', 'playing']),
    actsAs(role, 'dj'),
  );
  const mine = await readMine(db, {eventId: event.id, userId: user.id});
  const now = clock();
  const ranked = rows.map(row => withPriority(row, now));
  return {
    version,
    now: toIso(now),
    queue: inQueueOrder(
      ranked.filter(row => row.status === 'queued'),
      now,
    ),
    playing: ranked.find(row => row.status === 'playing') ?? null,
    mine: mine.map(({request}) => withPriority(request, now)),
  };
}
