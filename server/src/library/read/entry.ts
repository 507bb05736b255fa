/** One track as its file spells it, before any cleaning. */
export interface Entry {
  title?: string;
  artist?: string;
  bpm?: string;
  musicalKey?: string;
  /** Set on a table row whose cells no longer line up with the header. */
  hasExtraCells?: boolean;
}

export type EntrySink = (entry: Entry) => void;

/** A fault of the file, worded for the person who picked it. */
export class LibraryFileError extends Error {
  constructor(
    message: string,
    readonly reason: 'invalid' | 'too_large' = 'invalid',
  ) {
    super(message);
  }
}

/** The longest row, line or XML value that is held in memory. */
export const MAX_PIECE_LENGTH = 2 * 1024 * 1024;

export const EXPECTED_FILES =
  'Pick an export from Rekordbox, Serato, Traktor, VirtualDJ, iTunes or Mixxx, an M3U playlist, or a CSV file.';
