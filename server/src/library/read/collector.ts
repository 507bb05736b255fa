import {MAX_LIBRARY_TRACKS} from '@live-requests/domain/library/limits';
import type {SkipGroup, SkipReason} from '@live-requests/domain/library/types';
import {MAX_SONG_TEXT} from '@live-requests/domain/queue/limits';
import {songKey} from '@live-requests/domain/queue/songKey';
import {LibraryFileError, type Entry} from './entry';

export interface Track {
  songKey: string;
  title: string;
  artist: string;
  bpm: number | null;
  musicalKey: string | null;
}

const MAX_EXAMPLES = 5;
const BLANKS = /[\s\p{Cc}\u200b]+/gu;
const FILE_PATH =
  /^(?:[a-z]:\\|\\\\\w|file:\/|(?:[a-z]:|~|\.*)\/.*\.\w{3,4}$)|[\\/].*\.(?:mp3|m4a|flac|wav|aiff?|ogg)$/i;
const MUSICAL_KEY =
  /^(?:\d{1,2}[abdm]|[a-h][#b♯♭]? ?(?:m|maj|min|major|minor)?)$/i;

/** A slice keeps its whole chunk of the file in memory; a copy does not. */
const copy = (text: string): string => Buffer.from(text).toString();

function cleanName(raw = ''): string {
  const name = raw.slice(0, 1000).replace(BLANKS, ' ').trim().normalize();
  if (FILE_PATH.test(name)) {
    return '';
  }
  const letters = name.length > MAX_SONG_TEXT ? Array.from(name) : [];
  return copy(
    letters.length > MAX_SONG_TEXT
      ? `${letters.slice(0, MAX_SONG_TEXT - 1).join('')}…`
      : name,
  );
}

function cleanBpm(raw = ''): number | null {
  const bpm = Number.parseFloat(raw.normalize('NFKC').replace(',', '.'));
  return bpm >= 20 && bpm < 1000 ? Math.round(bpm * 10) / 10 : null;
}

function cleanKey(raw = ''): string | null {
  const key = raw.trim();
  return MUSICAL_KEY.test(key) ? key : null;
}

/** Turns a file's entries into distinct songs, and accounts for every other one. */
export class TrackCollector {
  private readonly bySongKey = new Map<string, Track>();
  private readonly skipsByReason = new Map<SkipReason, SkipGroup>();
  private entries = 0;

  add(entry: Entry): void {
    if (++this.entries > MAX_LIBRARY_TRACKS) {
      throw new LibraryFileError(
        `That file holds more than ${MAX_LIBRARY_TRACKS.toLocaleString('en')} tracks. Export a playlist or crate instead of the whole collection.`,
        'too_large',
      );
    }
    const title = cleanName(entry.title);
    const artist = cleanName(entry.artist);
    if (entry.hasExtraCells) {
      this.skip('extra_cells', title);
    } else if (!title) {
      this.skip(artist ? 'no_title' : 'no_tags', artist);
    } else if (!artist) {
      this.skip('no_artist', title);
    } else {
      this.keep({
        songKey: songKey({title, artist}),
        title,
        artist,
        bpm: cleanBpm(entry.bpm),
        musicalKey: cleanKey(entry.musicalKey),
      });
    }
  }

  get tracks(): Track[] {
    return [...this.bySongKey.values()];
  }

  get skips(): SkipGroup[] {
    return [...this.skipsByReason.values()];
  }

  private keep(track: Track): void {
    const earlier = this.bySongKey.get(track.songKey);
    if (!earlier) {
      this.bySongKey.set(track.songKey, track);
      return;
    }
    earlier.bpm ??= track.bpm;
    earlier.musicalKey ??= track.musicalKey;
    this.skip('duplicate', `${track.title} – ${track.artist}`);
  }

  private skip(reason: SkipReason, example: string): void {
    const group = this.skipsByReason.get(reason) ?? {
      reason,
      count: 0,
      examples: [],
    };
    this.skipsByReason.set(reason, group);
    group.count += 1;
    const {examples} = group;
    if (
      example &&
      examples.length < MAX_EXAMPLES &&
      !examples.includes(example)
    ) {
      examples.push(example);
    }
  }
}
