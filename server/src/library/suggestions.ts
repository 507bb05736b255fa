import {LRUCache} from 'lru-cache';
import {MAX_SUGGESTIONS} from '@live-requests/domain/library/limits';
import type {SongSuggestion} from '@live-requests/domain/library/types';
import type {Db} from '../platform/database/tables';
import {findInLibrary} from './lookup';
import {buildIndex} from './search/buildIndex';
import {searchIndex} from './search/searchIndex';
import type {SongIndex} from './search/songIndex';
import {queryWords} from './search/words';
import {searchLibraries, type FoundSong} from './searchLibraries';

export type KeyedSong = Omit<FoundSong, 'score'>;
export type SongMark = Pick<SongSuggestion, 'state' | 'requestId' | 'playedAt'>;

export interface SongList {
  /** Names the list, such as one event's queue as guests see it. */
  id: string;
  /** Must change whenever `load` would give other songs. */
  version: string | number;
  /** Only songs whose text the caller may see in full. */
  load(): Promise<KeyedSong[]>;
}

/** What the queue knows, for one caller at one event. */
export interface EventSongs {
  venueId: string;
  queued: SongList;
  played: SongList;
  /** By song key. A song left out is available and was never played. */
  marks(songs: KeyedSong[]): Promise<Map<string, SongMark>>;
}

interface IndexedList {
  version: SongList['version'];
  ready: Promise<{songs: KeyedSong[]; index: SongIndex}>;
}

/** Between similar matches, the crowd's songs lead; neither bonus outweighs a typo. */
const BONUS = {queued: 6, played: 3};
const UNMARKED: SongMark = {
  state: 'available',
  requestId: null,
  playedAt: null,
};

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

/** The best matches among the libraries, the queue and what the venue has played. */
export async function suggestSongs(
  db: Db,
  event: EventSongs,
  query: string,
): Promise<SongSuggestion[]> {
  const words = queryWords(query);
  if (words.length === 0) {
    return [];
  }
  const found = await Promise.all([
    searchLibraries(db, event.venueId, words, MAX_SUGGESTIONS),
    searchList(event.queued, words, BONUS.queued),
    searchList(event.played, words, BONUS.played),
  ]);
  // The first spelling is kept, so a library's wins over a guest's.
  const bySongKey = new Map<string, FoundSong>();
  for (const song of found.flat()) {
    const first = bySongKey.get(song.songKey) ?? song;
    bySongKey.set(song.songKey, {
      ...first,
      score: Math.max(first.score, song.score),
    });
  }
  const best = [...bySongKey.values()]
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_SUGGESTIONS);
  if (best.length === 0) {
    return [];
  }
  const [marks, inLibrary] = await Promise.all([
    event.marks(best),
    findInLibrary(
      db,
      event.venueId,
      best.map(song => song.songKey),
    ),
  ]);
  return best.map(({songKey, title, artist}) => ({
    title,
    artist,
    inLibrary: inLibrary.has(songKey),
    ...(marks.get(songKey) ?? UNMARKED),
  }));
}
