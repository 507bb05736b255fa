import type {
  EventSearch,
  VenueEvent,
} from '@live-requests/domain/events/schemas';
import {toIso} from '@live-requests/domain/time';
import {sql} from 'kysely';
import {holdsWords} from '../platform/database/search';
import type {Db} from '../platform/database/tables';
import {found} from '../platform/refusal';
import type {EventRow} from './tables';

const PAGE = 50;
const KM_PER_RADIAN = 6371;
const RADIANS = Math.PI / 180;

const withVenue = (db: Db) =>
  db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .selectAll('events')
    .select(['venues.name as venueName', 'venues.city', 'venues.timeZone']);

type Row = EventRow & Pick<VenueEvent, 'venueName' | 'city' | 'timeZone'>;

const toEvent = (row: Row, forCrew = false): VenueEvent => ({
  id: row.id,
  venueId: row.venueId,
  venueName: row.venueName,
  city: row.city,
  timeZone: row.timeZone,
  title: row.title,
  startsAt: toIso(row.startsAt),
  endsAt: toIso(row.endsAt),
  status: row.status,
  requestsOpen: row.requestsOpen === 1,
  ...(forCrew && {joinCode: row.joinCode}),
});

export const loadEvent = async (
  db: Db,
  id: string,
  forCrew: boolean,
): Promise<VenueEvent> =>
  toEvent(
    found(await withVenue(db).where('events.id', '=', id).executeTakeFirst()),
    forCrew,
  );

export async function venueEvents(
  db: Db,
  venueId: string,
): Promise<VenueEvent[]> {
  const rows = await withVenue(db)
    .where('venueId', '=', venueId)
    .orderBy(eb => eb('status', '=', 'ended'))
    .orderBy('startsAt', 'desc')
    .limit(4 * PAGE)
    .execute();
  return rows.map(row => toEvent(row, true));
}

export async function joinedEvents(
  db: Db,
  userId: string,
): Promise<VenueEvent[]> {
  const rows = await withVenue(db)
    .innerJoin('attendances', 'attendances.eventId', 'events.id')
    .where('userId', '=', userId)
    .orderBy('joinedAt', 'desc')
    .limit(PAGE)
    .execute();
  return rows.map(row => toEvent(row));
}

export async function searchLiveEvents(
  db: Db,
  {q, lat, lng}: EventSearch,
  now: number,
): Promise<VenueEvent[]> {
  const live = withVenue(db)
    .where('status', '=', 'live')
    .where('endsAt', '>', now)
    .where('partner', '=', 1)
    .where(
      holdsWords(
        sql<string>`(events."searchText" || ' ' || venues."searchText")`,
        q,
      ),
    )
    .limit(PAGE);
  if (lat === undefined || lng === undefined) {
    return (await live.orderBy('startsAt', 'desc').execute()).map(row =>
      toEvent(row),
    );
  }
  // The cosine of the great-circle angle: the larger, the nearer.
  const nearness = sql<number>`${Math.sin(lat * RADIANS)} * sin(radians(lat)) + ${Math.cos(lat * RADIANS)} * cos(radians(lat)) * cos(radians(lng - ${lng}))`;
  const rows = await live
    .select(nearness.as('nearness'))
    .orderBy('nearness', 'desc')
    .execute();
  return rows.map(row => ({
    ...toEvent(row),
    distanceKm:
      KM_PER_RADIAN * Math.acos(Math.max(-1, Math.min(1, row.nearness))),
  }));
}
