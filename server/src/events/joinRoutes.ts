import {tidyCode} from '@live-requests/domain/codes';
import {
  eventRecord,
  eventSearch,
  joinAnswer,
  joinInput,
  venueAnswer,
} from '@live-requests/domain/events/schemas';
import {list, object} from '@live-requests/domain/schema';
import {toIso} from '@live-requests/domain/time';
import {signedIn} from '../accounts/guards';
import {limitGuesses} from '../platform/guesses';
import {route, type Route} from '../platform/http/route';
import {found} from '../platform/refusal';
import {loadVenue} from '../venues/queries';
import {roleAt} from '../venues/staff';
import {assertLive} from './lock';
import {joinedEvents, loadEvent, searchLiveEvents} from './queries';

export const eventList = object({events: list(eventRecord)});

/** How a guest finds an event and gets in. */
export const joinRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/events',
    summary: 'Live events, nearest first',
    allow: signedIn,
    query: eventSearch,
    answer: eventList,
    handle: async ({db, query, now}) => ({
      events: await searchLiveEvents(db, query, now),
    }),
  }),
  route({
    method: 'GET',
    url: '/me/events',
    summary: 'The events the caller joined, newest first',
    allow: signedIn,
    answer: eventList,
    handle: async ({db}, {user}) => ({events: await joinedEvents(db, user.id)}),
  }),
  route({
    method: 'GET',
    url: '/venues/:id',
    summary: "A venue's page",
    allow: signedIn,
    answer: venueAnswer,
    handle: async ({db, param}, {user}) => {
      const venue = await loadVenue(db, param('id'));
      const role = await roleAt(db, venue.id, user.id);
      return {
        venue,
        role,
        liveEvent: venue.liveEventId
          ? await loadEvent(db, venue.liveEventId, role !== null)
          : null,
      };
    },
  }),
  route({
    method: 'POST',
    url: '/events/join',
    summary: 'Joins a live event by its code',
    allow: signedIn,
    body: joinInput,
    answer: joinAnswer,
    handle: async ({body, db, services, write}, {user}) => {
      const event = found(
        await limitGuesses(services, `join code ${user.id}`, () =>
          db
            .selectFrom('events')
            .selectAll()
            .where('joinCode', '=', tidyCode(body.code))
            .executeTakeFirst(),
        ),
        'No event has that code. Check it and try again.',
      );
      const {eventId, joinedAt} = await write(async tx => {
        assertLive(event, tx.now);
        return tx.db
          .insertInto('attendances')
          .values({eventId: event.id, userId: user.id, joinedAt: tx.now})
          .onConflict(row =>
            row.columns(['eventId', 'userId']).doUpdateSet({userId: user.id}),
          )
          .returning(['eventId', 'joinedAt'])
          .executeTakeFirstOrThrow();
      });
      return {
        event: await loadEvent(db, eventId, false),
        attendance: {eventId, userId: user.id, joinedAt: toIso(joinedAt)},
      };
    },
  }),
];
