import {LRUCache} from 'lru-cache';
import type {Db} from '../platform/database/tables';
import {importsInUse} from './lookup';
import {buildIndex, type NamedSong} from './search/buildIndex';
import {searchIndex} from './search/searchIndex';
import {indexBytes, type SongIndex} from './search/songIndex';

export interface KeyedSong extends NamedSong {
  songKey: string;
}

export interface FoundSong extends KeyedSong {
  score: number;
}

const CACHE_BYTES = 96 * 1024 * 1024;
const PAGE_SIZE = 1000;

async function* trackPages(
  db: Db,
  importId: string,
): AsyncGenerator<NamedSong[]> {
  for (let from = 0; ; from += PAGE_SIZE) {
    const page = await db
      .selectFrom('library_tracks')
      .select(['title', 'artist'])
      .where('importId', '=', importId)
      .where('position', '>=', from)
      .where('position', '<', from + PAGE_SIZE)
      .orderBy('position')
      .execute();
    yield page;
    if (page.length < PAGE_SIZE) {
      return;
    }
  }
}

// An import never changes and its id is never reused, so no process has anything to invalidate.
const indexes = new LRUCache<string, SongIndex, Db>({
  maxSize: CACHE_BYTES,
  sizeCalculation: indexBytes,
  ignoreFetchAbort: true,
  fetchMethod: (importId, _stale, {context}) =>
    buildIndex(trackPages(context, importId)),
});

/** Builds the venue's indexes now, so that no guest waits for them. */
export async function prepareSearch(db: Db, venueId: string): Promise<void> {
  for (const importId of await importsInUse(db, venueId)) {
    await indexes.fetch(importId, {context: db});
  }
}

/** Up to `limit` songs from each of the venue's libraries. */
export async function searchLibraries(
  db: Db,
  venueId: string,
  words: string[],
  limit: number,
): Promise<FoundSong[]> {
  const found: FoundSong[] = [];
  for (const importId of await importsInUse(db, venueId)) {
    const index = await indexes.forceFetch(importId, {context: db});
    const scores = new Map(
      searchIndex(index, words, limit).map(hit => [hit.position, hit.score]),
    );
    if (scores.size > 0) {
      const tracks = await db
        .selectFrom('library_tracks')
        .select(['position', 'songKey', 'title', 'artist'])
        .where('importId', '=', importId)
        .where('position', 'in', [...scores.keys()])
        .execute();
      found.push(
        ...tracks.map(({position, ...track}) => ({
          ...track,
          score: scores.get(position) ?? 0,
        })),
      );
    }
  }
  return found;
}
