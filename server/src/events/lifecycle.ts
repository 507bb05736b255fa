import type {
  EventChanges,
  EventInput,
} from '@live-requests/domain/events/schemas';
import {foldText} from '@live-requests/domain/queue/songKey';
import {ROLES} from '@live-requests/domain/venues/roles';
import {flag} from '../platform/database/tables';
import {DEADLINE_BATCH} from '../platform/deadlines';
import {runHook} from '../platform/feature';
import {newCode, newId} from '../platform/ids';
import {guestRoom, roleRoom, tellCrew, tellRooms} from '../platform/live/tell';
import {fieldRefusal, Refusal} from '../platform/refusal';
import type {Services, Tx} from '../platform/services';
import {lockVenue} from '../venues/queries';
import {lockEvent} from './lock';
import {loadEvent} from './queries';
import type {EventRow} from './tables';

function assertOrdered({
  startsAt,
  endsAt,
}: Pick<EventRow, 'startsAt' | 'endsAt'>): void {
  if (endsAt <= startsAt) {
    throw fieldRefusal('endsAt', 'The end must be after the start');
  }
}

async function announce(tx: Tx, {id, venueId}: EventRow): Promise<void> {
  const event = await loadEvent(tx.db, id, true);
  tellCrew(tx, venueId, ROLES, {type: 'event:update', data: {event}});
  tellRooms(tx, [guestRoom(id)], {
    type: 'event:update',
    data: {event: {...event, joinCode: undefined}},
  });
}

export async function createEvent(
  tx: Tx,
  venueId: string,
  input: EventInput,
): Promise<string> {
  const times = {
    startsAt: Date.parse(input.startsAt),
    endsAt: Date.parse(input.endsAt),
  };
  assertOrdered(times);
  const made = await tx.db
    .insertInto('events')
    .values({
      id: newId(),
      venueId,
      title: input.title,
      searchText: foldText(input.title),
      ...times,
      status: 'draft',
      joinCode: newCode(),
      requestsOpen: 1,
    })
    .onConflict(row => row.doNothing())
    .returning('id')
    .executeTakeFirst();
  // Nothing is made when the drawn code is taken.
  return made?.id ?? createEvent(tx, venueId, input);
}

/** Repeatable. Each feature settles its own part through `onEventEnd`. */
async function endEvent(tx: Tx, event: EventRow): Promise<void> {
  if (event.status === 'ended') {
    return;
  }
  await tx.db
    .updateTable('events')
    .set({status: 'ended'})
    .where('id', '=', event.id)
    .execute();
  await runHook(tx, 'onEventEnd', {...event, status: 'ended'});
  await announce(tx, event);
  tellRooms(
    tx,
    [guestRoom(event.id), ...ROLES.map(role => roleRoom(event.venueId, role))],
    {type: 'event:ended', data: {eventId: event.id}},
  );
}

async function assertNoOtherLive(tx: Tx, venueId: string): Promise<void> {
  await lockVenue(tx, venueId);
  const other = await tx.db
    .selectFrom('events')
    .select('title')
    .where('venueId', '=', venueId)
    .where('status', '=', 'live')
    .executeTakeFirst();
  if (other) {
    throw new Refusal(
      'invalid',
      `"${other.title}" is still live. End it first.`,
    );
  }
}

export async function changeEvent(
  tx: Tx,
  id: string,
  changes: EventChanges,
): Promise<void> {
  const before = await lockEvent(tx, id);
  const {status = before.status, title = before.title} = changes;
  if (changes.status === 'ended') {
    return endEvent(tx, before);
  }
  if (
    before.status === 'ended' ||
    (status === 'draft' && before.status === 'live')
  ) {
    throw changes.status
      ? new Refusal('stale', `This event is already ${before.status}.`)
      : new Refusal('closed', 'This event has ended.');
  }
  const after = {
    status,
    title,
    searchText: foldText(title),
    startsAt: changes.startsAt ? Date.parse(changes.startsAt) : before.startsAt,
    endsAt: changes.endsAt ? Date.parse(changes.endsAt) : before.endsAt,
    requestsOpen: flag(changes.requestsOpen ?? before.requestsOpen === 1),
  };
  assertOrdered(after);
  if (status === 'live' && after.endsAt <= tx.now) {
    throw fieldRefusal('endsAt', 'The end time has passed. Set a later one.');
  }
  if (status !== before.status) {
    await assertNoOtherLive(tx, before.venueId);
  }
  await tx.db.updateTable('events').set(after).where('id', '=', id).execute();
  await announce(tx, before);
}

export async function endOverdueEvents({
  db,
  write,
  clock,
}: Services): Promise<void> {
  const due = await db
    .selectFrom('events')
    .select('id')
    .where('status', '=', 'live')
    .where('endsAt', '<=', clock())
    .limit(DEADLINE_BATCH)
    .execute();
  for (const {id} of due) {
    await write(async tx => {
      const event = await lockEvent(tx, id);
      // It may have been extended since it was read.
      if (event.endsAt <= tx.now) {
        await endEvent(tx, event);
      }
    });
  }
}
