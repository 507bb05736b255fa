import type {Db} from '../platform/database/tables';
import type {TrackRow} from './tables';

export type LibraryMatch = Pick<TrackRow, 'bpm' | 'musicalKey'>;

const KEYS_PER_QUERY = 500;

/** The imports in use at a venue, newest first. */
export async function importsInUse(db: Db, venueId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('libraries')
    .select('importId')
    .where('venueId', '=', venueId)
    .orderBy('importedAt', 'desc')
    .execute();
  return rows.map(row => row.importId);
}

/** Which of these songs are in any of the venue's libraries. The newest to know a BPM or key gives it. */
export async function findInLibrary(
  db: Db,
  venueId: string,
  songKeys: readonly string[],
): Promise<Map<string, LibraryMatch>> {
  const matches = new Map<string, LibraryMatch>();
  for (const importId of await importsInUse(db, venueId)) {
    for (let at = 0; at < songKeys.length; at += KEYS_PER_QUERY) {
      const tracks = await db
        .selectFrom('library_tracks')
        .select(['songKey', 'bpm', 'musicalKey'])
        .where('importId', '=', importId)
        .where('songKey', 'in', songKeys.slice(at, at + KEYS_PER_QUERY))
        .execute();
      for (const {songKey, bpm, musicalKey} of tracks) {
        const newer = matches.get(songKey);
        matches.set(songKey, {
          bpm: newer?.bpm ?? bpm,
          musicalKey: newer?.musicalKey ?? musicalKey,
        });
      }
    }
  }
  return matches;
}
