import {LRUCache} from 'lru-cache';
import {MAX_SUGGESTIONS} from '@live-requests/domain/library/limits';
import type {SongSuggestion} from '@live-requests/domain/library/types';
import type {EventRow} from '../events/tables';
import type {Db} from '../platform/database/tables';
import {songFacts} from '../queue/songFacts';
import {loadVenueRow} from '../venues/queries';
import {findInLibrary} from './lookup';
import {markSongs} from './marks';
import {playedSongs, queuedSongs, type SongList} from './requestedSongs';
import {buildIndex} from './search/buildIndex';
import {searchIndex} from './search/searchIndex';
import type {SongIndex} from './search/songIndex';
import {queryWords} from './search/words';
import {
  searchLibraries,
  type FoundSong,
  type KeyedSong,
} from './searchLibraries';

interface IndexedList {
  version: SongList['version'];
  ready: Promise<{songs: KeyedSong[]; index: SongIndex}>;
}

/** Between similar matches, the crowd's songs lead; neither bonus outweighs a typo. */
const BONUS = {queued: 6, played: 3};

const lists = new LRUCache<string, IndexedList>({max: 200});

async function searchList(
  list: SongList,
  words: string[],
  bonus: number,
): Promise<FoundSong[]> {
  let indexed = lists.get(list.id);
  if (indexed?.version !== list.version) {
    const ready = list
      .load()
      .then(async songs => ({songs, index: await buildIndex([songs])}));
    ready.catch(() => lists.delete(list.id));
    indexed = {version: list.version, ready};
    lists.set(list.id, indexed);
  }
  const {songs, index} = await indexed.ready;
  return searchIndex(index, words, MAX_SUGGESTIONS).map(
    ({position, score}) => ({
      ...songs[position]!,
      score: score + bonus,
    }),
  );
}

/** Each song once, in its first spelling, so that a library's wins over a guest's. */
function bestOf(found: FoundSong[]): FoundSong[] {
  const bySongKey = new Map<string, FoundSong>();
  for (const song of found) {
    const first = bySongKey.get(song.songKey) ?? song;
    bySongKey.set(song.songKey, {
      ...first,
      score: Math.max(first.score, song.score),
    });
  }
  return [...bySongKey.values()]
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_SUGGESTIONS);
}

/** The best matches among the libraries, the queue and what the venue has played. */
export async function suggestSongs(
  db: Db,
  event: EventRow,
  query: string,
  now: number,
): Promise<SongSuggestion[]> {
  const words = queryWords(query);
  if (words.length === 0) {
    return [];
  }
  const venue = await loadVenueRow(db, event.venueId);
  const owned = await searchLibraries(db, venue.id, words, MAX_SUGGESTIONS);
  const requested = [
    ...(await searchList(await queuedSongs(db, event.id), words, BONUS.queued)),
    ...(await searchList(await playedSongs(db, venue.id), words, BONUS.played)),
  ];
  const matches = await findInLibrary(
    db,
    venue.id,
    requested.map(song => song.songKey),
  );
  // The venue may have banned a term since a guest typed it.
  const fitToShow = requested.filter(song => {
    const shown = songFacts(venue, song, matches.get(song.songKey));
    return shown.crowdTitle === song.title && shown.crowdArtist === song.artist;
  });
  const best = bestOf([...owned, ...fitToShow]);
  if (best.length === 0) {
    return [];
  }
  const markOf = await markSongs(db, {venue, eventId: event.id, now}, best);
  return best.map(song => ({
    title: song.title,
    artist: song.artist,
    inLibrary:
      matches.has(song.songKey) ||
      owned.some(each => each.songKey === song.songKey),
    ...markOf(song),
  }));
}
