import type {Db} from '../platform/database/tables';
import {readVersion} from '../platform/live/lists';
import type {KeyedSong} from './searchLibraries';

export interface SongList {
  id: string;
  /** Changes whenever `load` would give other songs. */
  version: string | number;
  load(): Promise<KeyedSong[]>;
}

const MAX_PLAYS_SEARCHED = 2000;

/** A masked song is left out whole, since matching it would give its hidden words away. */
const unmaskedRequests = (db: Db) =>
  db
    .selectFrom('song_requests')
    .select(['songKey', 'title', 'artist'])
    .whereRef('crowdTitle', '=', 'title')
    .whereRef('crowdArtist', '=', 'artist');

export async function queuedSongs(db: Db, eventId: string): Promise<SongList> {
  return {
    id: `queued ${eventId}`,
    version: await readVersion(db, eventId, 'queue'),
    load: () =>
      unmaskedRequests(db)
        .where('eventId', '=', eventId)
        .where('status', 'in', ['queued', 'playing'])
        .execute(),
  };
}

export async function playedSongs(db: Db, venueId: string): Promise<SongList> {
  const newestFirst = unmaskedRequests(db)
    .where('venueId', '=', venueId)
    .where('status', '=', 'played')
    .orderBy('endedAt', 'desc')
    .orderBy('version', 'desc');
  const last = await newestFirst.select('id').limit(1).executeTakeFirst();
  return {
    id: `played ${venueId}`,
    version: last?.id ?? '',
    load: async () => {
      const plays = await newestFirst.limit(MAX_PLAYS_SEARCHED).execute();
      return [...new Map(plays.map(song => [song.songKey, song])).values()];
    },
  };
}
