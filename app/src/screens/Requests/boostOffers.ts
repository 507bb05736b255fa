import {
  boostRaises,
  placeInQueue,
  type Ranked,
} from '@live-requests/domain/queue/priority';
import type {SongRequest} from '@live-requests/domain/queue/schemas';
import {songKey} from '@live-requests/domain/queue/songKey';

export type BoostOffer = {cents: number; place: number};

/** The tiers that would raise a request, each with the place it would reach. */
export const boostOffers = (
  tiers: readonly number[],
  queue: readonly Ranked[],
  request: Ranked,
  now: number,
): BoostOffer[] =>
  tiers
    .filter(cents => boostRaises(request, cents, now))
    .sort((a, b) => a - b)
    .map(cents => ({cents, place: placeInQueue(queue, request, now, cents)}));

/** Queued songs by their key, to tell when a typed song would join one. */
export const bySong = (
  queue: readonly SongRequest[],
): Map<string, SongRequest> =>
  new Map(queue.filter(row => row.title).map(row => [songKey(row), row]));

/** The row as it would stand once sent: new, or `twin` with one more supporter. */
export const onceSent = (twin: Ranked | undefined, now: number): Ranked =>
  twin
    ? {...twin, supporters: twin.supporters + 1}
    : {
        id: '',
        boostCents: 0,
        supporters: 1,
        createdAt: new Date(now).toISOString(),
      };
