import type {RejectReason} from '@live-requests/domain/queue/rejectReasons';
import type {RequestStatus} from '@live-requests/domain/queue/schemas';
import type {Flag} from '../platform/database/tables';

export interface RequestRow {
  id: string;
  eventId: string;
  venueId: string;
  userId: string | null;
  title: string;
  artist: string;
  songKey: string;
  /** As other guests see them, with any offending part masked. */
  crowdTitle: string;
  crowdArtist: string;
  inLibrary: Flag;
  bpm: number | null;
  musicalKey: string | null;
  boostCents: number;
  /** Guests who have not withdrawn, plus `walkUps`. */
  supporters: number;
  walkUps: number;
  walkUpNote: string;
  status: RequestStatus;
  upNext: Flag;
  /** The DJ put it back, so it uses nobody's slot. */
  putBack: Flag;
  rejectReason: RejectReason | null;
  createdAt: number;
  startedAt: number | null;
  endedAt: number | null;
  version: number;
}

export interface SupportRow {
  requestId: string;
  userId: string;
  eventId: string;
  note: string;
  asked: Flag;
  withdrawn: Flag;
  createdAt: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    song_requests: RequestRow;
    request_supports: SupportRow;
    /** An empty title bans the artist. */
    do_not_play: {
      id: string;
      venueId: string;
      title: string;
      artist: string;
      key: string;
      createdAt: number;
    };
  }
}
