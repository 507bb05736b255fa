import type {LibraryFormat} from '@live-requests/domain/library/types';
import type {Entry, EntrySink} from './entry';
import {keyName} from './musicalKey';

type Attributes = Record<string, string | undefined>;

/** `path` holds the names of the open elements, from the root to the current one. */
export interface XmlDialect {
  format: LibraryFormat;
  open(path: string[], attributes: Attributes): void;
  close?(path: string[], text: string): void;
}

function isAt(path: string[], depth: number, ...names: string[]): boolean {
  const start = depth - names.length;
  return (
    path.length === depth && names.every((name, i) => path[start + i] === name)
  );
}

function rekordbox(sink: EntrySink): XmlDialect {
  return {
    format: 'rekordbox',
    open(path, {Name, Artist, AverageBpm, Tonality}) {
      if (isAt(path, 3, 'COLLECTION', 'TRACK')) {
        sink({
          title: Name,
          artist: Artist,
          bpm: AverageBpm,
          musicalKey: Tonality,
        });
      }
    },
  };
}

function traktor(sink: EntrySink): XmlDialect {
  let entry: Entry = {};
  return {
    format: 'traktor',
    open(path, {TITLE, ARTIST, BPM, KEY, VALUE}) {
      if (isAt(path, 3, 'COLLECTION', 'ENTRY')) {
        entry = {title: TITLE, artist: ARTIST};
      } else if (isAt(path, 4, 'ENTRY', 'TEMPO')) {
        entry.bpm = BPM;
      } else if (isAt(path, 4, 'ENTRY', 'INFO') && KEY) {
        entry.musicalKey = KEY;
      } else if (isAt(path, 4, 'ENTRY', 'MUSICAL_KEY')) {
        entry.musicalKey ??= keyName(Number(VALUE) % 12, Number(VALUE) >= 12);
      }
    },
    close(path) {
      if (isAt(path, 3, 'COLLECTION', 'ENTRY')) {
        sink(entry);
      }
    },
  };
}

/** VirtualDJ's database stores the seconds between beats. */
function bpmFromBeatLength(seconds: string | undefined): string | undefined {
  return Number(seconds) > 0 ? String(60 / Number(seconds)) : undefined;
}

function virtualDjDatabase(sink: EntrySink): XmlDialect {
  let entry: Entry = {};
  return {
    format: 'virtualdj',
    open(path, {Title, Author, Bpm, Key}) {
      if (isAt(path, 2, 'Song')) {
        entry = {};
      } else if (isAt(path, 3, 'Song', 'Tags')) {
        entry.title = Title;
        entry.artist = Author;
        entry.bpm ??= bpmFromBeatLength(Bpm);
        entry.musicalKey ??= Key;
      } else if (isAt(path, 3, 'Song', 'Scan')) {
        entry.bpm = bpmFromBeatLength(Bpm) ?? entry.bpm;
        entry.musicalKey = Key ?? entry.musicalKey;
      }
    },
    close(path) {
      if (isAt(path, 2, 'Song')) {
        sink(entry);
      }
    },
  };
}

function virtualDjList(sink: EntrySink): XmlDialect {
  return {
    format: 'virtualdj',
    open(path, {title, artist, bpm, key}) {
      if (isAt(path, 2, 'song')) {
        sink({title, artist, bpm, musicalKey: key});
      }
    },
  };
}

const ITUNES_FIELDS = new Map<string, 'title' | 'artist' | 'bpm'>([
  ['Name', 'title'],
  ['Artist', 'artist'],
  ['BPM', 'bpm'],
]);

function iTunes(sink: EntrySink): XmlDialect {
  let section = '';
  let fieldName = '';
  let entry: Entry = {};
  return {
    format: 'itunes',
    open() {},
    close(path, text) {
      if (isAt(path, 3, 'key')) {
        section = text.trim();
      } else if (section !== 'Tracks') {
        return;
      } else if (isAt(path, 4, 'dict')) {
        sink(entry);
        entry = {};
      } else if (isAt(path, 5, 'key')) {
        fieldName = text.trim();
      } else if (path.length === 5) {
        const field = ITUNES_FIELDS.get(fieldName);
        if (field) {
          entry[field] = text;
        }
      }
    },
  };
}

export const DIALECT_BY_ROOT = new Map([
  ['DJ_PLAYLISTS', rekordbox],
  ['NML', traktor],
  ['VirtualDJ_Database', virtualDjDatabase],
  ['VirtualFolder', virtualDjList],
  ['plist', iTunes],
]);
