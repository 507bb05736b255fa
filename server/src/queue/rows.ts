import type {RequestStatus} from '@live-requests/domain/queue/schemas';
import {lockEvent} from '../events/lock';
import type {EventRow} from '../events/tables';
import type {Db} from '../platform/database/tables';
import {nextVersion} from '../platform/live/lists';
import {tellOwner} from '../platform/live/tell';
import {found} from '../platform/refusal';
import type {Tx} from '../platform/services';
import type {RequestRow} from './tables';
import {readMine} from './views';

export const loadRequest = async (db: Db, id: string): Promise<RequestRow> =>
  found(
    await db
      .selectFrom('song_requests')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );

export const requestsIn = (
  db: Db,
  eventId: string,
  statuses: RequestStatus[],
): Promise<RequestRow[]> =>
  db
    .selectFrom('song_requests')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('status', 'in', statuses)
    .execute();

/** Locks a request's event, then reads the request as it stands under that lock. */
export async function lockRequest(
  tx: Tx,
  id: string,
): Promise<{event: EventRow; row: RequestRow}> {
  const event = await lockEvent(tx, (await loadRequest(tx.db, id)).eventId);
  return {event, row: await loadRequest(tx.db, id)};
}

export async function saveRequest(
  tx: Tx,
  row: RequestRow,
  changes: Partial<RequestRow>,
): Promise<void> {
  const version = await nextVersion(tx, row.eventId, 'queue');
  await tx.db
    .updateTable('song_requests')
    .set({...changes, version})
    .where('id', '=', row.id)
    .execute();
}

/** Sends `mine:update` to one supporter, or to all who have not withdrawn. */
export async function tellSupporters(
  tx: Tx,
  requestId: string,
  userId?: string,
): Promise<void> {
  for (const {supporterId, request} of await readMine(
    tx.db,
    userId ? {requestId, userId} : {requestId},
  )) {
    if (userId || !request.withdrawn) {
      tellOwner(tx, supporterId, {request});
    }
  }
}

export async function isSupporter(
  db: Db,
  requestId: string,
  userId: string,
): Promise<boolean> {
  const support = await db
    .selectFrom('request_supports')
    .select('withdrawn')
    .where('requestId', '=', requestId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return support?.withdrawn === 0;
}

/** Derives supporters and boost from the supports and the ledger, so that they cannot drift. */
export async function recount(tx: Tx, row: RequestRow): Promise<void> {
  const {guests} = await tx.db
    .selectFrom('request_supports')
    .select(({fn}) => fn.countAll<number>().as('guests'))
    .where('requestId', '=', row.id)
    .where('withdrawn', '=', 0)
    .executeTakeFirstOrThrow();
  const {cents} = await tx.db
    .selectFrom('payments')
    .select(eb =>
      eb.fn
        .sum<number | null>(eb('amountCents', '-', eb.ref('refundedCents')))
        .as('cents'),
    )
    .where('refId', '=', row.id)
    .where('status', '=', 'paid')
    .executeTakeFirstOrThrow();
  const supporters = guests + row.walkUps;
  await saveRequest(tx, row, {
    supporters,
    boostCents: cents ?? 0,
    ...(supporters === 0 && {status: 'cancelled', endedAt: tx.now}),
  });
}
