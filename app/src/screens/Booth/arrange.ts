import {byAge, inQueueOrder} from '@live-requests/domain/queue/priority';
import type {BoothRequest} from '@live-requests/domain/queue/schemas';
import {foldText} from '@live-requests/domain/queue/songKeyFold';
import {MINUTE} from '@live-requests/domain/time';

export type QueueView = 'priority' | 'wanted' | 'waiting';

export interface Slot {
  request: BoothRequest;
  /** Its place by priority, in every view; null once it has left the queue. */
  rank: number | null;
}

const ORDERS: Record<QueueView, (a: BoothRequest, b: BoothRequest) => number> =
  {
    priority: () => 0,
    wanted: (a, b) => b.supporters - a.supporters,
    waiting: byAge,
  };

export const rankQueue = (
  queue: readonly BoothRequest[],
  now: number,
): Slot[] =>
  inQueueOrder(queue, now).map((request, index) => ({
    request,
    rank: index + 1,
  }));

export const arrange = (
  ranked: readonly Slot[],
  view: QueueView,
  search: string,
): Slot[] => {
  const words = foldText(search).split(' ').filter(Boolean);
  const matches = ({request}: Slot): boolean => {
    const song = foldText(`${request.title} ${request.artist}`);
    return words.every(word => song.includes(word));
  };
  return (words.length > 0 ? ranked.filter(matches) : [...ranked]).sort(
    (a, b) =>
      ORDERS[view](a.request, b.request) || Number(a.rank) - Number(b.rank),
  );
};

/** Every held row keeps its position, even one that has left; new rows join at the end. */
export const keepPositions = (
  held: readonly Slot[],
  live: readonly Slot[],
): Slot[] => {
  const unplaced = new Map(live.map(slot => [slot.request.id, slot]));
  const kept = held.map(({request}): Slot => {
    const current = unplaced.get(request.id);
    unplaced.delete(request.id);
    // A new note would make the row taller and push the rest down.
    return current?.request.notes.length === request.notes.length
      ? current
      : {request, rank: current?.rank ?? null};
  });
  return [...kept, ...unplaced.values()];
};

export const STALE_MINUTES = 30;

/** A paid or promised song is never cleared in bulk. */
export const staleIds = (ranked: readonly Slot[], now: number): string[] =>
  ranked
    .map(({request}) => request)
    .filter(
      ({boostCents, upNext, createdAt}) =>
        boostCents === 0 &&
        !upNext &&
        now - Date.parse(createdAt) > STALE_MINUTES * MINUTE,
    )
    .map(({id}) => id);
