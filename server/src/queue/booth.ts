import {COUNTS_AS_PLAYED_AFTER} from '@live-requests/domain/queue/limits';
import type {
  RejectInput,
  RequestStatus,
} from '@live-requests/domain/queue/schemas';
import {assertLive, lockEvent} from '../events/lock';
import type {EventRow} from '../events/tables';
import {refundAll} from '../payments/refunds';
import {Refusal} from '../platform/refusal';
import type {Tx} from '../platform/services';
import {addBan} from './doNotPlay';
import {lockRequest, requestsIn, saveRequest, tellSupporters} from './rows';
import type {RequestRow} from './tables';

async function change(
  tx: Tx,
  row: RequestRow,
  changes: Partial<RequestRow>,
): Promise<void> {
  await saveRequest(tx, row, changes);
  await tellSupporters(tx, row.id);
}

/** The one way a request ends at the DJ's hand. A boost is kept only if the song was played. */
async function settle(
  tx: Tx,
  row: RequestRow,
  status: 'played' | 'skipped' | 'rejected',
  rejectReason: RequestRow['rejectReason'] = null,
): Promise<void> {
  if (status !== 'played') {
    await refundAll(tx, {kind: 'boost', refIds: [row.id]}, 'not_played');
  }
  await change(tx, row, {status, rejectReason, upNext: 0, endedAt: tx.now});
}

const ranLongEnough = (row: RequestRow, until: number | null): boolean =>
  row.startedAt !== null &&
  until !== null &&
  until - row.startedAt >= COUNTS_AS_PLAYED_AFTER;

interface BoothAction {
  summary: string;
  from: RequestStatus[];
  /** The row is already as asked, so a double tap changes nothing. */
  isDone(row: RequestRow): boolean;
  apply(tx: Tx, row: RequestRow, input: RejectInput): Promise<void>;
}

export const BOOTH_ACTIONS: Record<string, BoothAction> = {
  play: {
    summary: 'Plays a song and finishes the one before it',
    from: ['queued'],
    isDone: row => row.status === 'playing',
    apply: async (tx, row) => {
      for (const before of await requestsIn(tx.db, row.eventId, ['playing'])) {
        await settle(tx, before, 'played');
      }
      await change(tx, row, {status: 'playing', upNext: 0, startedAt: tx.now});
    },
  },
  finish: {
    summary: 'Marks a song as played',
    from: ['playing', 'queued'],
    isDone: row => row.status === 'played',
    apply: (tx, row) => settle(tx, row, 'played'),
  },
  skip: {
    summary: 'Skips a song; after 30 seconds of play it counts as played',
    from: ['playing', 'queued'],
    isDone: row => row.status === 'skipped' || ranLongEnough(row, row.endedAt),
    apply: (tx, row) =>
      settle(tx, row, ranLongEnough(row, tx.now) ? 'played' : 'skipped'),
  },
  reject: {
    summary: 'Turns a song down',
    from: ['queued'],
    isDone: row => row.status === 'rejected',
    apply: async (tx, row, {reason, ban}) => {
      await settle(tx, row, 'rejected', reason);
      if (ban) {
        await addBan(tx, row.venueId, {
          title: ban === 'song' ? row.title : '',
          artist: row.artist,
        });
      }
    },
  },
  requeue: {
    summary: 'Puts the playing song back',
    from: ['playing'],
    isDone: row => row.status === 'queued',
    apply: (tx, row) =>
      change(tx, row, {status: 'queued', putBack: 1, startedAt: null}),
  },
  cue: {
    summary: 'Marks a song Up next, in place of any other',
    from: ['queued'],
    isDone: row => row.upNext === 1,
    apply: async (tx, row) => {
      for (const other of (
        await requestsIn(tx.db, row.eventId, ['queued'])
      ).filter(each => each.upNext)) {
        await change(tx, other, {upNext: 0});
      }
      await change(tx, row, {upNext: 1});
    },
  },
  uncue: {
    summary: 'Takes the Up next mark away',
    from: ['queued'],
    isDone: row => row.upNext === 0,
    apply: (tx, row) => change(tx, row, {upNext: 0}),
  },
};

export async function actOnRequest(
  tx: Tx,
  id: string,
  action: BoothAction,
  input: RejectInput,
): Promise<void> {
  const {row} = await lockRequest(tx, id);
  if (action.isDone(row)) {
    return;
  }
  if (!action.from.includes(row.status)) {
    throw new Refusal('stale', `That song is already ${row.status}.`);
  }
  await action.apply(tx, row, input);
}

/** Skips those of the named rows that are still queued, and counts them. */
export async function clearRequests(
  tx: Tx,
  eventId: string,
  ids: string[],
): Promise<{cleared: number}> {
  assertLive(await lockEvent(tx, eventId), tx.now);
  const named = new Set(ids);
  const rows = (await requestsIn(tx.db, eventId, ['queued'])).filter(row =>
    named.has(row.id),
  );
  for (const row of rows) {
    await settle(tx, row, 'skipped');
  }
  return {cleared: rows.length};
}

export async function closeQueue(tx: Tx, event: EventRow): Promise<void> {
  for (const row of await requestsIn(tx.db, event.id, ['queued', 'playing'])) {
    await settle(tx, row, row.status === 'playing' ? 'played' : 'skipped');
  }
}
