import type {VenueEvent} from '../events/schemas';
import type {Payment} from '../payments/schemas';
import type {BoothRequest, MyRequest, SongRequest} from '../queue/schemas';
import type {Problem} from '../reasons';
import type {Versioned} from './versioned';

/** One of these is set in each `mine:update`. */
export interface MineUpdate {
  request?: MyRequest;
  payment?: Payment;
}

/** What the server sends: each frame's `data`, by its `type`. */
export interface ServerFrames {
  joined: {now: string; eventId?: string; version?: number};
  pong: {now: string};
  ack: {key: string};
  refused: Problem & {key?: string};
  /** DJs and managers get booth rows. */
  'queue:update': Versioned & {requests: (SongRequest | BoothRequest)[]};
  'event:update': {event: VenueEvent};
  'event:ended': {eventId: string};
  /** The venue's name, tiers, cooldown or approval changed. */
  'venue:update': {venueId: string};
  /** The user's roles, name or suspension changed: fetch `/me` again. */
  'account:update': Record<string, never>;
  'mine:update': MineUpdate;
}

export interface AppFrames {
  join: {token: string; eventId?: string};
  ping: Record<string, never>;
  'chat:send': {key: string; text: string};
}

type FrameOf<Frames> = {
  [Type in keyof Frames]: {type: Type; data: Frames[Type]};
}[keyof Frames];

export type ServerFrame = FrameOf<ServerFrames>;
export type AppFrame = FrameOf<AppFrames>;

export const CLOSE_CODES = {
  /** The session is over: sign in again. */
  signedOut: 4401,
  /** A role or a place at the event was lost: connect again and refetch. */
  accessChanged: 4403,
  /** No `join` came in time, or a limit was passed. */
  limit: 4429,
} as const;
