import {
  boolean,
  id,
  instant,
  nullable,
  number,
  object,
  oneOf,
  optional,
  partial,
  string,
  text,
  type Infer,
} from '../schema';
import {role, searchWords, venueRecord} from '../venues/schemas';

const status = oneOf(['draft', 'live', 'ended']).label('Status');
export type EventStatus = Infer<typeof status>;

const eventFields = {
  title: text('Title', 80),
  startsAt: instant('Start'),
  endsAt: instant('End'),
};

export const eventInput = object(eventFields);
export type EventInput = Infer<typeof eventInput>;

export const eventChanges = partial({
  ...eventFields,
  status,
  requestsOpen: boolean(),
});
export type EventChanges = Infer<typeof eventChanges>;

export const eventRecord = object({
  id: id(),
  venueId: id(),
  venueName: string(),
  city: string(),
  timeZone: string(),
  title: string(),
  startsAt: instant(),
  endsAt: instant(),
  status,
  requestsOpen: boolean(),
  /** Only for people who work at the venue, and its TVs. */
  joinCode: optional(string()),
  /** Only in a listing that was given a position. */
  distanceKm: optional(number()),
});
export type VenueEvent = Infer<typeof eventRecord>;

export const eventSearch = object({
  q: searchWords,
  lat: optional(number(-90, 90).empty('')),
  lng: optional(number(-180, 180).empty('')),
});
export type EventSearch = Infer<typeof eventSearch>;

export const joinInput = object({code: text('Code', 200)});

export const joinAnswer = object({
  event: eventRecord,
  attendance: object({eventId: id(), userId: id(), joinedAt: instant()}),
});
export type JoinAnswer = Infer<typeof joinAnswer>;

/** An event as one caller stands to it. */
export const eventAnswer = object({
  event: eventRecord,
  venue: venueRecord,
  role: nullable(role),
  joined: boolean(),
});
export type EventAnswer = Infer<typeof eventAnswer>;

/** A venue's public page. */
export const venueAnswer = object({
  venue: venueRecord,
  liveEvent: nullable(eventRecord),
  role: nullable(role),
});
export type VenueAnswer = Infer<typeof venueAnswer>;
