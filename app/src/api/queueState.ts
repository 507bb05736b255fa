import type {
  MyRequest,
  QueueAnswer,
  SongRequest,
} from '@live-requests/domain/queue/schemas';
import {upsert} from './versionedList';

/** Unchanged rows keep their identity. Order is left to `inQueueOrder`, since it moves with the clock. */
export const withRows = (
  list: QueueAnswer,
  rows: readonly SongRequest[],
): QueueAnswer => {
  const changed = new Set(rows.map(({id}) => id));
  const stillPlaying =
    list.playing && !changed.has(list.playing.id) ? list.playing : null;
  return {
    ...list,
    queue: [
      ...list.queue.filter(({id}) => !changed.has(id)),
      ...rows.filter(({status}) => status === 'queued'),
    ],
    playing: rows.find(({status}) => status === 'playing') ?? stillPlaying,
  };
};

/** An action's answer and its frame may arrive in either order, so the newer copy wins. */
export const withMine = (list: QueueAnswer, request: MyRequest): QueueAnswer =>
  list.mine.some(old => old.id === request.id && old.version > request.version)
    ? list
    : {...list, mine: upsert(list.mine, request)};
