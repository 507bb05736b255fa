import {
  boolean,
  cents,
  id,
  instant,
  integer,
  list,
  nullable,
  number,
  object,
  oneOf,
  optional,
  optionalText,
  string,
  text,
  type Infer,
} from '../schema';
import {MAX_NOTE, MAX_SONG_TEXT} from './limits';
import {REJECT_REASONS} from './rejectReasons';

const status = oneOf([
  'queued',
  'playing',
  'played',
  'skipped',
  'rejected',
  'cancelled',
]);
export type RequestStatus = Infer<typeof status>;

export const requestInput = object({
  title: text('Title', MAX_SONG_TEXT),
  artist: text('Artist', MAX_SONG_TEXT),
  note: optionalText('Note', MAX_NOTE),
});
export type RequestInput = Infer<typeof requestInput>;

export const rejectInput = object({
  reason: optional(oneOf(REJECT_REASONS)),
  /** Also puts the song, or all of its artist, on the do-not-play list. */
  ban: optional(oneOf(['song', 'artist'])),
});
export type RejectInput = Infer<typeof rejectInput>;

export const clearInput = object({requestIds: list(id(), {min: 1, max: 2000})});

// Flags are left out when false, since every guest gets every changed row.
const crowdFields = {
  id: id(),
  /** Who asked first; null for a walk-up or a deleted account. */
  userId: nullable(id()),
  title: string(),
  artist: string(),
  boostCents: integer(),
  supporters: integer(),
  status,
  createdAt: instant(),
  startedAt: optional(instant()),
  upNext: optional(boolean()),
  /** Reported: other guests get it without title and artist. */
  hidden: optional(boolean()),
  /** Over REST only, as of the answer's time. */
  priority: optional(number()),
};

const detailFields = {
  ...crowdFields,
  eventId: id(),
  note: string(),
  endedAt: optional(instant()),
  rejectReason: optional(oneOf(REJECT_REASONS)),
};

/** A row as the crowd and the TV get it. */
export const crowdRequest = object(crowdFields);
export type SongRequest = Infer<typeof crowdRequest>;

/** A row as the DJ and the manager get it. `note` is the first of `notes`. */
export const boothRequest = object({
  ...detailFields,
  notes: list(object({from: string(), text: string()})),
  walkUp: boolean(),
  inLibrary: boolean(),
  bpm: nullable(number()),
  musicalKey: nullable(string()),
});
export type BoothRequest = Infer<typeof boothRequest>;

/** A row as one of its supporters gets it, with their own note and money. */
export const myRequest = object({
  ...detailFields,
  /** Of two copies of a row, the higher version is the newer. */
  version: integer(),
  /** They asked for it first, rather than adding their support. */
  asked: boolean(),
  /** It counts towards their limit of requests (if asked) or of supported songs. */
  usesSlot: boolean(),
  withdrawn: boolean(),
  paidCents: cents(),
  refundedCents: cents(),
});
export type MyRequest = Infer<typeof myRequest>;

export interface QueueAnswer<Row extends SongRequest = SongRequest> {
  version: number;
  now: string;
  queue: Row[];
  playing: Row | null;
  mine: MyRequest[];
}

/** Without a title, it bans the artist. */
export const banInput = object({
  title: optionalText('Title', MAX_SONG_TEXT),
  artist: text('Artist', MAX_SONG_TEXT),
});
export type BanInput = Infer<typeof banInput>;

export const banRecord = object({
  id: id(),
  title: string(),
  artist: string(),
  createdAt: instant(),
});
export type Ban = Infer<typeof banRecord>;
