import {
  MAX_QUEUED_REQUESTS,
  MAX_SUPPORTED_REQUESTS,
} from '@live-requests/domain/queue/limits';
import type {RequestInput} from '@live-requests/domain/queue/schemas';
import {songKey} from '@live-requests/domain/queue/songKey';
import {MINUTE} from '@live-requests/domain/time';
import {assertLive, lockEvent} from '../events/lock';
import type {EventRow} from '../events/tables';
import {findInLibrary} from '../library/lookup';
import {refundAll} from '../payments/refunds';
import {flag} from '../platform/database/tables';
import {newId} from '../platform/ids';
import {nextVersion} from '../platform/live/lists';
import {Refusal} from '../platform/refusal';
import type {Tx} from '../platform/services';
import {loadVenueRow} from '../venues/queries';
import {screenText} from '../venues/terms';
import {isBanned} from './doNotPlay';
import {
  isSupporter,
  lockRequest,
  recount,
  saveRequest,
  tellSupporters,
} from './rows';
import {songFacts} from './songFacts';
import type {RequestRow} from './tables';

export function assertTakingRequests(event: EventRow, now: number): void {
  assertLive(event, now);
  if (!event.requestsOpen) {
    throw new Refusal('paused');
  }
}

export function assertQueued(row: RequestRow): void {
  if (row.status !== 'queued') {
    throw new Refusal('stale', 'That song is no longer in the queue.');
  }
}

/** The queued row for this song, made now if there is none. */
async function findOrQueue(
  tx: Tx,
  event: EventRow,
  userId: string | null,
  {title, artist, note}: RequestInput,
): Promise<{row: RequestRow; merged: boolean}> {
  const venue = await loadVenueRow(tx.db, event.venueId);
  screenText(venue, {note});
  if (await isBanned(tx.db, venue.id, {title, artist})) {
    throw new Refusal('do_not_play');
  }
  const key = songKey({title, artist});
  const same = await tx.db
    .selectFrom('song_requests')
    .selectAll()
    .where('venueId', '=', venue.id)
    .where('songKey', '=', key)
    .where(eb =>
      eb.or([
        eb('status', 'in', ['queued', 'playing']),
        eb('status', '=', 'played').and(
          'endedAt',
          '>',
          tx.now - venue.cooldownMinutes * MINUTE,
        ),
      ]),
    )
    .execute();
  const queued = same.find(row => row.status === 'queued');
  if (queued) {
    return {row: queued, merged: true};
  }
  if (same.length > 0) {
    throw new Refusal(
      'recently_played',
      same.some(row => row.status === 'playing')
        ? 'That song is playing right now.'
        : undefined,
    );
  }
  const match = (await findInLibrary(tx.db, venue.id, [key])).get(key);
  const row = await tx.db
    .insertInto('song_requests')
    .values({
      id: newId(),
      eventId: event.id,
      venueId: venue.id,
      userId,
      title,
      artist,
      songKey: key,
      ...songFacts(venue, {title, artist}, match),
      boostCents: 0,
      supporters: 1,
      walkUps: 0,
      walkUpNote: '',
      status: 'queued',
      upNext: 0,
      putBack: 0,
      createdAt: tx.now,
      version: await nextVersion(tx, event.id, 'queue'),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return {row, merged: false};
}

async function addSupport(
  tx: Tx,
  row: RequestRow,
  userId: string,
  {asked, note}: {asked: boolean; note: string},
): Promise<void> {
  const {held} = await tx.db
    .selectFrom('request_supports as support')
    .innerJoin('song_requests', 'song_requests.id', 'requestId')
    .select(({fn}) => fn.countAll<number>().as('held'))
    .where('support.userId', '=', userId)
    .where('support.eventId', '=', row.eventId)
    .where('asked', '=', flag(asked))
    .where('withdrawn', '=', 0)
    .where('status', '=', 'queued')
    .where('putBack', '=', 0)
    .executeTakeFirstOrThrow();
  if (held >= (asked ? MAX_QUEUED_REQUESTS : MAX_SUPPORTED_REQUESTS)) {
    throw new Refusal(
      'limit',
      asked
        ? `You've reached the limit of ${MAX_QUEUED_REQUESTS} requests in the queue. Withdraw one, or wait for one to play.`
        : `You've reached the limit of ${MAX_SUPPORTED_REQUESTS} songs you can support at a time.`,
    );
  }
  const support = {
    note,
    asked: flag(asked),
    withdrawn: 0,
    createdAt: tx.now,
  } as const;
  await tx.db
    .insertInto('request_supports')
    .values({requestId: row.id, userId, eventId: row.eventId, ...support})
    .onConflict(known =>
      known.columns(['requestId', 'userId']).doUpdateSet(support),
    )
    .execute();
  if (!asked) {
    await recount(tx, row);
  }
  await tellSupporters(tx, row.id, userId);
}

export async function requestSong(
  tx: Tx,
  eventId: string,
  userId: string,
  input: RequestInput,
): Promise<{id: string; merged: boolean}> {
  const event = await lockEvent(tx, eventId);
  assertTakingRequests(event, tx.now);
  const {row, merged} = await findOrQueue(tx, event, userId, input);
  if (merged && (await isSupporter(tx.db, row.id, userId))) {
    throw new Refusal('duplicate');
  }
  await addSupport(tx, row, userId, {asked: !merged, note: input.note});
  return {id: row.id, merged};
}

/** The DJ's own entry for someone at the booth: no limit applies, and no pause. */
export async function addWalkUp(
  tx: Tx,
  eventId: string,
  input: RequestInput,
): Promise<{id: string; merged: boolean}> {
  const event = await lockEvent(tx, eventId);
  assertLive(event, tx.now);
  const {row, merged} = await findOrQueue(tx, event, null, input);
  await saveRequest(tx, row, {
    walkUps: row.walkUps + 1,
    walkUpNote: input.note || row.walkUpNote,
    supporters: row.supporters + Number(merged),
  });
  return {id: row.id, merged};
}

export async function supportRequest(
  tx: Tx,
  id: string,
  userId: string,
): Promise<void> {
  const {event, row} = await lockRequest(tx, id);
  if (row.status === 'queued' && (await isSupporter(tx.db, id, userId))) {
    return;
  }
  assertTakingRequests(event, tx.now);
  assertQueued(row);
  await addSupport(tx, row, userId, {asked: false, note: ''});
}

export async function withdrawRequest(
  tx: Tx,
  id: string,
  userId: string,
): Promise<void> {
  const {event, row} = await lockRequest(tx, id);
  const support = await tx.db
    .selectFrom('request_supports')
    .select('withdrawn')
    .where('requestId', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!support) {
    throw new Refusal('forbidden', "That isn't one of your requests.");
  }
  if (support.withdrawn) {
    return;
  }
  assertLive(event, tx.now);
  assertQueued(row);
  if (row.upNext) {
    throw new Refusal(
      'stale',
      "That song is up next, so it can't be withdrawn.",
    );
  }
  await tx.db
    .updateTable('request_supports')
    .set({withdrawn: 1})
    .where('requestId', '=', id)
    .where('userId', '=', userId)
    .execute();
  await refundAll(tx, {kind: 'boost', refIds: [id], userId}, 'withdrawn');
  await recount(tx, row);
  await tellSupporters(tx, id, userId);
}
