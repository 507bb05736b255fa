import {
  eventAnswer,
  eventChanges,
  eventInput,
  eventRecord,
} from '@live-requests/domain/events/schemas';
import {object} from '@live-requests/domain/schema';
import {ROLES} from '@live-requests/domain/venues/roles';
import type {Feature} from '../platform/feature';
import {route} from '../platform/http/route';
import {Refusal} from '../platform/refusal';
import {atVenue} from '../venues/guards';
import {loadVenue, loadVenueRow} from '../venues/queries';
import {screenText} from '../venues/terms';
import {atEvent} from './access';
import {eventList, joinRoutes} from './joinRoutes';
import {changeEvent, createEvent, endOverdueEvents} from './lifecycle';
import {loadEvent, venueEvents} from './queries';

export const events: Feature = {
  deadlines: endOverdueEvents,
  routes: [
    ...joinRoutes,
    route({
      method: 'GET',
      url: '/venues/:id/events',
      summary: "A venue's events, for those who work there",
      allow: atVenue(ROLES),
      answer: eventList,
      handle: async ({db}, {venue}) => ({
        events: await venueEvents(db, venue.id),
      }),
    }),
    route({
      method: 'POST',
      url: '/venues/:id/events',
      summary: 'Makes a draft event',
      status: 201,
      allow: atVenue(['manager']),
      body: eventInput,
      answer: object({event: eventRecord}),
      handle: async ({body, db, write}, {venue}) => {
        screenText(venue, {title: body.title});
        const id = await write(tx => createEvent(tx, venue.id, body));
        return {event: await loadEvent(db, id, true)};
      },
    }),
    route({
      method: 'GET',
      url: '/events/:id',
      summary: 'An event, its venue and how the caller stands to it',
      allow: atEvent(['guest', ...ROLES]),
      answer: eventAnswer,
      handle: async ({db}, {event, role, joined}) => ({
        event: await loadEvent(db, event.id, role !== null),
        venue: await loadVenue(db, event.venueId),
        role,
        joined,
      }),
    }),
    route({
      method: 'PATCH',
      url: '/events/:id',
      summary: 'Edits, starts or ends an event. A DJ may set only requestsOpen',
      allow: atEvent(['dj']),
      body: eventChanges,
      answer: object({event: eventRecord}),
      handle: async ({body, db, write}, {event, role}) => {
        if (
          role !== 'manager' &&
          Object.keys(body).some(field => field !== 'requestsOpen')
        ) {
          throw new Refusal('forbidden');
        }
        screenText(await loadVenueRow(db, event.venueId), {title: body.title});
        await write(tx => changeEvent(tx, event.id, body));
        return {event: await loadEvent(db, event.id, true)};
      },
    }),
  ],
};
