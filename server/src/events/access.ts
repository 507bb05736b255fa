import {actsAs, type Role} from '@live-requests/domain/venues/roles';
import {sql} from 'kysely';
import {signedIn} from '../accounts/guards';
import type {UserRow} from '../accounts/tables';
import type {Db, Tables} from '../platform/database/tables';
import type {Standing} from '../platform/feature';
import type {Arrival, Guard} from '../platform/http/route';
import {found, Refusal} from '../platform/refusal';
import type {EventRow} from './tables';

export interface EventCaller extends Standing {
  user: UserRow;
  event: EventRow;
}

/** `guest` is anyone who joined. A manager passes wherever any role does. */
type Allowed = readonly (Role | 'guest')[];

export async function readAccess(
  db: Db,
  eventId: string,
  userId: string,
): Promise<Standing & {event: EventRow}> {
  const {role, joinedAt, ...event} = found(
    await db
      .selectFrom('events')
      .leftJoin('staff_members as crew', join =>
        join
          .onRef('crew.venueId', '=', 'events.venueId')
          .on('crew.userId', '=', userId),
      )
      .leftJoin('attendances as guest', join =>
        join
          .onRef('guest.eventId', '=', 'events.id')
          .on('guest.userId', '=', userId),
      )
      .selectAll('events')
      .select(['crew.role', 'guest.joinedAt'])
      .where('events.id', '=', eventId)
      .executeTakeFirst(),
  );
  return {event, role, joined: joinedAt !== null};
}

const guard = (
  allowed: Allowed,
  locate: (arrival: Arrival) => Promise<string> | string,
): Guard<EventCaller> => {
  const roles = allowed.filter(each => each !== 'guest');
  const takesGuests = allowed.includes('guest');
  return async arrival => {
    const {user} = await signedIn(arrival);
    const access = await readAccess(arrival.db, await locate(arrival), user.id);
    if (
      !(takesGuests && access.joined) &&
      !(roles.length > 0 && actsAs(access.role, ...roles))
    ) {
      throw new Refusal(
        'forbidden',
        takesGuests ? 'Join this event first.' : undefined,
      );
    }
    return {user, ...access};
  };
};

/** For a path whose `:id` is an event. */
export const atEvent = (allowed: Allowed): Guard<EventCaller> =>
  guard(allowed, ({param}) => param('id'));

/** For a path whose `:id` is a row that belongs to an event. */
export const atEventOf = (
  table: keyof Tables,
  allowed: Allowed,
): Guard<EventCaller> =>
  guard(allowed, async ({db, param}) => {
    const {rows} = await sql<{
      eventId: string;
    }>`select "eventId" from ${sql.id(table)} where id = ${param('id')}`.execute(
      db,
    );
    return found(rows[0]).eventId;
  });
