import {email, userRecord} from '../accounts/schemas';
import {
  boolean,
  cents,
  checked,
  id,
  instant,
  integer,
  list,
  nullable,
  number,
  object,
  oneOf,
  optionalText,
  partial,
  string,
  text,
  type Infer,
} from '../schema';
import {isTimeZone} from '../time';
import {ROLES} from './roles';

const geo = object({
  lat: number(-90, 90).label('Latitude'),
  lng: number(-180, 180).label('Longitude'),
});

const venueFields = {
  name: text('Name', 80),
  city: text('City', 80),
  geo,
  currency: checked(
    text('Currency', 20).custom((value: string) => value.toUpperCase()),
    value =>
      !/^[A-Z]{3}$/.test(value) &&
      'Currency must be a three-letter code such as EUR',
  ),
  timeZone: checked(
    text('Time zone', 64),
    value =>
      !isTimeZone(value) && 'Time zone must be a name such as Europe/London',
  ),
};

export const venueInput = object(venueFields);
export type VenueInput = Infer<typeof venueInput>;

export const venueChanges = partial({
  ...venueFields,
  boostTiers: list(cents(1), {max: 6, unique: true}).label('Boost tiers'),
  /** 0 is the free tier. */
  shoutoutTiers: list(cents(), {max: 6, unique: true}).label('Shoutout tiers'),
  cooldownMinutes: integer(0, 1440).label('Replay cooldown'),
});
export type VenueChanges = Infer<typeof venueChanges>;

export const venueRecord = object({
  id: id(),
  name: string(),
  city: string(),
  geo,
  currency: string(),
  timeZone: string(),
  ownerId: nullable(id()),
  /** Until approved, a venue is unlisted, sells nothing and adds staff by link only. */
  partner: boolean(),
  boostTiers: list(cents()),
  shoutoutTiers: list(cents()),
  cooldownMinutes: integer(),
  liveEventId: nullable(id()),
});
export type Venue = Infer<typeof venueRecord>;

export const searchWords = optionalText('Search', 120);

const terms = list(text('Term', 60), {max: 200});
export const venueTerms = object({
  banned: terms.label('Banned terms'),
  allowed: terms.label('Allowed terms'),
});
export type VenueTerms = Infer<typeof venueTerms>;

export const role = oneOf(ROLES).label('Role');

export const staffInput = object({email, role});
export type StaffInput = Infer<typeof staffInput>;

export const memberRecord = object({
  venueId: id(),
  userId: id(),
  displayName: string(),
  role,
  addedAt: instant(),
});
export type StaffMember = Infer<typeof memberRecord>;

export const meAnswer = object({
  user: userRecord,
  roles: list(object({venueId: id(), role})),
  /** The venues that `roles` names. */
  venues: list(venueRecord),
});
export type MeAnswer = Infer<typeof meAnswer>;
