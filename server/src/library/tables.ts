/** One run of an import. Its tracks count for nothing until a library points at it. */
export interface ImportRow {
  id: string;
  /** Renewed while tracks are being written; null once they no longer are. */
  leaseEndsAt: number | null;
}

/** A person's library at a venue. Changing `importId` swaps all of it at once. */
export interface LibraryRow {
  venueId: string;
  userId: string;
  importId: string;
  trackCount: number;
  /** An `ImportSummary` as JSON. */
  summary: string;
  importedAt: number;
}

export interface TrackRow {
  importId: string;
  /** Counts from 0, and is how the search index names a track. */
  position: number;
  songKey: string;
  title: string;
  artist: string;
  bpm: number | null;
  musicalKey: string | null;
}

declare module '../platform/database/tables' {
  interface Tables {
    library_imports: ImportRow;
    libraries: LibraryRow;
    library_tracks: TrackRow;
  }
}
