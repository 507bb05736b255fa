export const SKIP_REASONS = [
  'no_tags',
  'no_title',
  'no_artist',
  'duplicate',
  'extra_cells',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const LIBRARY_FORMATS = [
  'rekordbox',
  'traktor',
  'virtualdj',
  'itunes',
  'm3u',
  'table',
] as const;
export type LibraryFormat = (typeof LIBRARY_FORMATS)[number];

export interface SkipGroup {
  reason: SkipReason;
  count: number;
  /** The first few, by title or artist and never by file path. */
  examples: string[];
}

export interface ImportSummary {
  fileName: string;
  format: LibraryFormat;
  /** Distinct songs with a title and an artist. */
  imported: number;
  /** Every other entry of the file, the sum of `skips`. */
  skipped: number;
  skips: SkipGroup[];
}

export interface Library extends ImportSummary {
  importedAt: string;
}

/** `library` is what is in use afterwards: a file without songs leaves the earlier one in place. */
export interface ImportResult extends ImportSummary {
  library: Library | null;
}

export const SUGGESTION_STATES = [
  'available',
  'queued',
  'playing',
  'recently_played',
  'do_not_play',
] as const;
export type SuggestionState = (typeof SUGGESTION_STATES)[number];

export interface SongSuggestion {
  title: string;
  artist: string;
  /** What sending it now would meet: `queued` adds support, the last three are refused. */
  state: SuggestionState;
  inLibrary: boolean;
  /** The request to support or show, while it is queued or playing. */
  requestId: string | null;
  /** When the venue last played it, inside the cooldown or not. */
  playedAt: string | null;
}

export interface SongSuggestions {
  songs: SongSuggestion[];
}
