import {
  boolean,
  id,
  instant,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optionalText,
  string,
  type Schema,
} from '../schema';
import {MAX_SONG_TEXT} from '../queue/limits';
import {
  LIBRARY_FORMATS,
  SKIP_REASONS,
  SUGGESTION_STATES,
  type ImportResult,
  type Library,
  type SongSuggestion,
} from './types';

export const importQuery = object({name: optionalText('File name', 1024)});

/** Long enough for a title, " - " and an artist. */
export const songQuery = object({
  q: optionalText('Search', MAX_SONG_TEXT * 2 + 3),
});

const summaryFields = {
  fileName: string(),
  format: oneOf(LIBRARY_FORMATS),
  imported: integer(),
  skipped: integer(),
  skips: list(
    object({
      reason: oneOf(SKIP_REASONS),
      count: integer(),
      examples: list(string()),
    }),
  ),
};

export const libraryRecord: Schema<Library> = object({
  ...summaryFields,
  importedAt: instant(),
});

export const importResult: Schema<ImportResult> = object({
  ...summaryFields,
  library: nullable(libraryRecord),
});

export const songSuggestion: Schema<SongSuggestion> = object({
  title: string(),
  artist: string(),
  state: oneOf(SUGGESTION_STATES),
  inLibrary: boolean(),
  requestId: nullable(id()),
  playedAt: nullable(instant()),
});
