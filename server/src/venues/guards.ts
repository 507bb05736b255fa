import {actsAs, type Role} from '@live-requests/domain/venues/roles';
import {signedIn} from '../accounts/guards';
import type {UserRow} from '../accounts/tables';
import type {Arrival, Guard} from '../platform/http/route';
import {Refusal} from '../platform/refusal';
import {loadVenueRow} from './queries';
import {roleAt} from './staff';
import type {VenueRow} from './tables';

export interface Crew {
  user: UserRow;
  token: string;
  venue: VenueRow;
  role: Role;
}

/** Lets in these roles, and always a manager, of the venue that the path names. */
export const atVenue =
  (
    roles: readonly Role[],
    locate: (arrival: Arrival) => Promise<string> | string = ({param}) =>
      param('id'),
  ): Guard<Crew> =>
  async arrival => {
    const {user, token} = await signedIn(arrival);
    const venue = await loadVenueRow(arrival.db, await locate(arrival));
    const role = await roleAt(arrival.db, venue.id, user.id);
    if (!role || !actsAs(role, ...roles)) {
      throw new Refusal('forbidden');
    }
    return {user, token, venue, role};
  };
