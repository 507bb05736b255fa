import type {SongSuggestion} from '@live-requests/domain/library/types';
import {MINUTE, toIso} from '@live-requests/domain/time';
import type {Db} from '../platform/database/tables';
import {banKeysOf} from '../queue/doNotPlay';
import type {VenueRow} from '../venues/tables';
import type {KeyedSong} from './searchLibraries';

type SongMark = Pick<SongSuggestion, 'state' | 'requestId' | 'playedAt'>;

/** Tells, for each of these songs, what requesting it would meet, in the queue's own order of checks. */
export async function markSongs(
  db: Db,
  {venue, eventId, now}: {venue: VenueRow; eventId: string; now: number},
  songs: KeyedSong[],
): Promise<(song: KeyedSong) => SongMark> {
  const bans = await db
    .selectFrom('do_not_play')
    .select('key')
    .where('venueId', '=', venue.id)
    .where('key', 'in', songs.flatMap(banKeysOf))
    .execute();
  const requests = db
    .selectFrom('song_requests')
    .where('venueId', '=', venue.id)
    .where(
      'songKey',
      'in',
      songs.map(song => song.songKey),
    );
  const open = await requests
    .select(['id', 'songKey', 'status'])
    .where('eventId', '=', eventId)
    .where('status', 'in', ['queued', 'playing'])
    .execute();
  const plays = await requests
    .select(({fn}) => ['songKey', fn.max<number>('endedAt').as('endedAt')])
    .where('status', '=', 'played')
    .groupBy('songKey')
    .execute();

  return song => {
    const request = open.find(row => row.songKey === song.songKey);
    const play = plays.find(row => row.songKey === song.songKey);
    const playedAt = play ? toIso(play.endedAt) : null;
    if (banKeysOf(song).some(key => bans.some(ban => ban.key === key))) {
      return {state: 'do_not_play', requestId: null, playedAt};
    }
    if (request) {
      const state = request.status === 'playing' ? 'playing' : 'queued';
      return {state, requestId: request.id, playedAt};
    }
    const isRecent =
      play && play.endedAt > now - venue.cooldownMinutes * MINUTE;
    return {
      state: isRecent ? 'recently_played' : 'available',
      requestId: null,
      playedAt,
    };
  };
}
