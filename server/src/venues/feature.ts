import {foldText} from '@live-requests/domain/queue/songKey';
import {list, object} from '@live-requests/domain/schema';
import {ROLES} from '@live-requests/domain/venues/roles';
import {
  meAnswer,
  searchWords,
  venueChanges,
  venueInput,
  venueRecord,
  type VenueChanges,
} from '@live-requests/domain/venues/schemas';
import {signedIn} from '../accounts/guards';
import {toUser} from '../accounts/sessions';
import {screen} from '../filter/screen';
import {holdsWords} from '../platform/database/search';
import {flag} from '../platform/database/tables';
import type {Feature} from '../platform/feature';
import {route} from '../platform/http/route';
import {newId} from '../platform/ids';
import {guestRoom, roleRoom, tellRooms} from '../platform/live/tell';
import {fieldRefusal} from '../platform/refusal';
import {atVenue} from './guards';
import {findVenues, loadVenue, lockVenue} from './queries';
import {MAX_LISTED, rolesOf, setRole} from './staff';
import {staffRoutes} from './staffRoutes';

const tiersText = (tiers: number[] | undefined): string | undefined =>
  tiers && JSON.stringify([...tiers].sort((a, b) => a - b));

const DEFAULTS = {
  boostTiers: '[200,500,1000,2000]',
  shoutoutTiers: '[0,500,1500]',
  cooldownMinutes: 60,
  terms: '{"banned":[],"allowed":[]}',
};

function checkDetails({name, city, currency}: VenueChanges): void {
  screen({name, city});
  if (currency && !Intl.supportedValuesOf('currency').includes(currency)) {
    throw fieldRefusal('currency', `${currency} is not a currency code`);
  }
}

const me = route({
  method: 'GET',
  url: '/me',
  summary: 'The signed-in user and their roles',
  allow: signedIn,
  answer: meAnswer,
  handle: async ({db}, {user}) => {
    const roles = await rolesOf(db, user.id);
    const ids = roles.map(role => role.venueId);
    return {
      user: toUser(user),
      roles,
      venues:
        ids.length > 0
          ? await findVenues(db, eb => eb('id', 'in', ids), MAX_LISTED)
          : [],
    };
  },
});

const search = route({
  method: 'GET',
  url: '/venues',
  summary: 'Partner venues by name or city',
  allow: signedIn,
  query: object({q: searchWords}),
  answer: object({venues: list(venueRecord)}),
  handle: async ({db, query}) => ({
    venues: await findVenues(db, eb =>
      eb.and([
        eb('partner', '=', 1),
        holdsWords(eb.ref('searchText'), query.q),
      ]),
    ),
  }),
});

const open = route({
  method: 'POST',
  url: '/venues',
  summary: 'Opens a venue with the caller as its manager',
  status: 201,
  allow: signedIn,
  body: venueInput,
  answer: object({venue: venueRecord}),
  handle: async ({body: {geo, ...fields}, db, write, exposure}, {user}) => {
    checkDetails(fields);
    const venueId = await write(async tx => {
      const id = newId();
      await tx.db
        .insertInto('venues')
        .values({
          ...DEFAULTS,
          ...fields,
          ...geo,
          id,
          searchText: foldText(`${fields.name} ${fields.city}`),
          ownerId: user.id,
          partner: flag(!exposure().isPublic),
          createdAt: tx.now,
        })
        .execute();
      await setRole(tx, id, user.id, 'manager');
      return id;
    });
    return {venue: await loadVenue(db, venueId)};
  },
});

const change = route({
  method: 'PATCH',
  url: '/venues/:id',
  summary: "Changes a venue's details, tiers or cooldown",
  allow: atVenue(['manager']),
  body: venueChanges,
  answer: object({venue: venueRecord}),
  handle: async (
    {body: {geo, boostTiers, shoutoutTiers, ...fields}, db, write},
    {venue: {id}},
  ) => {
    checkDetails(fields);
    await write(async tx => {
      const before = await lockVenue(tx, id);
      const {name, city, currency} = {...before, ...fields};
      if (
        currency !== before.currency &&
        (await tx.db
          .selectFrom('payments')
          .select('id')
          .where('venueId', '=', id)
          .limit(1)
          .executeTakeFirst())
      ) {
        throw fieldRefusal(
          'currency',
          'The currency is fixed after the first payment',
        );
      }
      await tx.db
        .updateTable('venues')
        .set({
          ...fields,
          ...geo,
          boostTiers: tiersText(boostTiers),
          shoutoutTiers: tiersText(shoutoutTiers),
          searchText: foldText(`${name} ${city}`),
        })
        .where('id', '=', id)
        .execute();
      const {liveEventId} = await loadVenue(tx.db, id);
      const rooms = [
        ...ROLES.map(role => roleRoom(id, role)),
        ...(liveEventId ? [guestRoom(liveEventId)] : []),
      ];
      tellRooms(tx, rooms, {type: 'venue:update', data: {venueId: id}});
    });
    return {venue: await loadVenue(db, id)};
  },
});

export const venues: Feature = {
  routes: [me, search, open, change, ...staffRoutes],
};
