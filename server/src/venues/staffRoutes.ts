import {
  list,
  object,
  optional,
  string,
  text,
} from '@live-requests/domain/schema';
import {DAY} from '@live-requests/domain/time';
import {memberRecord, staffInput} from '@live-requests/domain/venues/schemas';
import {signedIn} from '../accounts/guards';
import {route, type Route} from '../platform/http/route';
import {digest, newSecret} from '../platform/ids';
import {found, Refusal} from '../platform/refusal';
import {atVenue} from './guards';
import {listMembers, roleAt, setRole} from './staff';

const INVITE_LASTS = 7 * DAY;

export const staffRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/venues/:id/staff',
    summary: "A venue's staff",
    allow: atVenue(['manager']),
    answer: object({members: list(memberRecord)}),
    handle: async ({db}, {venue}) => ({
      members: await listMembers(db, venue.id),
    }),
  }),
  route({
    method: 'POST',
    url: '/venues/:id/staff',
    summary: 'Gives an account a role, or makes a single-use link that does',
    status: 201,
    allow: atVenue(['manager']),
    body: staffInput,
    answer: object({
      member: optional(memberRecord),
      invite: optional(object({url: string()})),
    }),
    handle: async (
      {body: {email, role}, db, write, exposure},
      {user, venue, token},
    ) => {
      // A Retry rebuilds the link from its stored seed, which is useless without the session.
      const secretFrom = (seed: string): string => digest(token + seed);
      const outcome = await write(async tx => {
        const known = await tx.db
          .selectFrom('users')
          .select('id')
          .where('email', '=', email)
          .executeTakeFirst();
        // Anyone can open a venue, so an unapproved one must not learn who has an account.
        if (known && venue.partner) {
          await setRole(tx, venue.id, known.id, role);
          return {userId: known.id, seed: ''};
        }
        const seed = newSecret();
        await tx.db
          .insertInto('staff_invites')
          .values({
            tokenHash: digest(secretFrom(seed)),
            venueId: venue.id,
            role,
            invitedBy: user.id,
            expiresAt: tx.now + INVITE_LASTS,
          })
          .execute();
        return {userId: null, seed};
      });
      const {userId, seed} = outcome;
      return userId
        ? {member: found((await listMembers(db, venue.id, userId))[0])}
        : {invite: {url: `${exposure().linkBase}/invite/${secretFrom(seed)}`}};
    },
  }),
  route({
    method: 'POST',
    url: '/invites/accept',
    summary: "Takes the role that an invite's link offers",
    allow: signedIn,
    body: object({token: text('Invite', 200)}),
    answer: object({member: memberRecord}),
    handle: async ({body, db, write}, {user}) => {
      const venueId = await write(async tx => {
        const invite = found(
          await tx.db
            .deleteFrom('staff_invites')
            .where('tokenHash', '=', digest(body.token))
            .where('expiresAt', '>', tx.now)
            .returningAll()
            .executeTakeFirst(),
          'This invite has been used or has expired. Ask for a new one.',
        );
        if ((await roleAt(tx.db, invite.venueId, user.id)) === 'manager') {
          throw new Refusal(
            'invalid',
            'You already manage this venue. Pass the link on.',
          );
        }
        await setRole(tx, invite.venueId, user.id, invite.role);
        return invite.venueId;
      });
      return {member: found((await listMembers(db, venueId, user.id))[0])};
    },
  }),
  route({
    method: 'DELETE',
    url: '/venues/:id/staff/:userId',
    summary: "Takes away someone's role",
    allow: atVenue(['manager']),
    handle: ({param, write}, {venue}) =>
      write(tx => setRole(tx, venue.id, param('userId'), null)),
  }),
];
