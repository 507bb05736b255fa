import {found, Refusal} from '../platform/refusal';
import type {Tx} from '../platform/services';
import type {EventRow} from './tables';

/** A write's first statement. Checking before locking lets concurrent calls past a limit. */
export const lockEvent = async (tx: Tx, id: string): Promise<EventRow> =>
  found(
    await tx.db
      .updateTable('events')
      .set(eb => ({requestsOpen: eb.ref('requestsOpen')}))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );

export const isLive = (event: EventRow, now: number): boolean =>
  event.status === 'live' && event.endsAt > now;

export function assertLive(event: EventRow, now: number): void {
  if (!isLive(event, now)) {
    throw new Refusal(
      'closed',
      event.status === 'draft'
        ? "This event hasn't started yet."
        : 'This event has ended.',
    );
  }
}
