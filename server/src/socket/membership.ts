import type {AppFrames} from '@live-requests/domain/live/frames';
import {authenticate} from '../accounts/sessions';
import {readAccess} from '../events/access';
import type {Db} from '../platform/database/tables';
import type {Standing} from '../platform/feature';
import {guestRoom, roleRoom} from '../platform/live/tell';
import {Refusal} from '../platform/refusal';
import {rolesOf} from '../venues/staff';

export type Join = AppFrames['join'];

interface Membership {
  rooms: string[];
  standing?: Standing;
}

/** What a socket may hear, from the same roles and attendance that REST checks. */
export async function readMembership(
  db: Db,
  {token, eventId}: Join,
): Promise<Membership> {
  const user = await authenticate(db, token);
  const rooms = (await rolesOf(db, user.id)).map(({venueId, role}) =>
    roleRoom(venueId, role),
  );
  if (!eventId) {
    return {rooms};
  }
  const {role, joined} = await readAccess(db, eventId, user.id);
  if (!role && !joined) {
    throw new Refusal('forbidden', 'Join this event first.');
  }
  // Crew hear of the event through their role's room, with its join code.
  return {
    rooms: role ? rooms : [...rooms, guestRoom(eventId)],
    standing: {role, joined},
  };
}
