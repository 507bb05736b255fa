import type {Readable} from 'node:stream';
import {MAX_VENUE_TRACKS} from '@live-requests/domain/library/limits';
import type {ImportSummary, Library} from '@live-requests/domain/library/types';
import type {Db} from '../platform/database/tables';
import {Refusal} from '../platform/refusal';
import type {Services, Tx} from '../platform/services';
import {deleteSomeTracks, writeImport} from './imports';
import {parseUpload} from './parseUpload';
import {LibraryFileError} from './read/entry';

export interface Owner {
  venueId: string;
  userId: string;
}

const MAX_FILE_NAME = 120;

/** A picker may give a whole path as the name. */
const withoutFolders = (name: string): string =>
  Array.from(name.split(/[\\/]/).at(-1) ?? '')
    .slice(-MAX_FILE_NAME)
    .join('') || 'Library';

export async function readOwnLibrary(
  db: Db,
  {venueId, userId}: Owner,
): Promise<Library | null> {
  const row = await db
    .selectFrom('libraries')
    .select(['summary', 'importedAt'])
    .where('venueId', '=', venueId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row
    ? {
        ...(JSON.parse(row.summary) as ImportSummary),
        importedAt: new Date(row.importedAt).toISOString(),
      }
    : null;
}

async function requireRoom(
  db: Db,
  {venueId, userId}: Owner,
  tracks: number,
): Promise<void> {
  const others = await db
    .selectFrom('libraries')
    .select('trackCount')
    .where('venueId', '=', venueId)
    .where('userId', '!=', userId)
    .execute();
  if (
    others.reduce((sum, row) => sum + row.trackCount, tracks) > MAX_VENUE_TRACKS
  ) {
    throw new Refusal(
      'limit',
      `A venue's libraries can hold ${MAX_VENUE_TRACKS.toLocaleString('en')} songs together. Import a smaller list, or ask another DJ to remove theirs.`,
    );
  }
}

/** Replaces the owner's library, all or nothing. `onSwitch` runs in the transaction that does it. */
export async function importLibrary(
  services: Services,
  owner: Owner,
  {name, bytes}: {name: string; bytes: Readable},
  onSwitch: (tx: Tx) => Promise<void>,
): Promise<ImportSummary> {
  const fileName = withoutFolders(name);
  return parseUpload(bytes, fileName, async ({batches, ...parsed}) => {
    const skipped = parsed.skips.reduce((sum, {count}) => sum + count, 0);
    const summary = {...parsed, fileName, skipped};
    // Picking a file without songs must not cost anyone their library.
    if (summary.imported === 0) {
      return summary;
    }
    await requireRoom(services.db, owner, summary.imported);
    await writeImport(services, batches, async (tx, importId) => {
      const library = {
        importId,
        trackCount: summary.imported,
        summary: JSON.stringify(summary),
        importedAt: tx.now,
      };
      await tx.db
        .insertInto('libraries')
        .values({...owner, ...library})
        .onConflict(row =>
          row.columns(['venueId', 'userId']).doUpdateSet(library),
        )
        .execute();
      await onSwitch(tx);
    });
    return summary;
  }).catch((error: unknown) => {
    throw error instanceof LibraryFileError
      ? new Refusal(error.reason, error.message)
      : error;
  });
}

/** Removes a person's library at one venue or at all, and gives the venues that lost one. */
export async function removeLibraries(
  tx: Tx,
  userId: string,
  venueId?: string,
): Promise<string[]> {
  const theirs = tx.db.deleteFrom('libraries').where('userId', '=', userId);
  const removed = await (
    venueId ? theirs.where('venueId', '=', venueId) : theirs
  )
    .returning(['venueId', 'importId'])
    .execute();
  for (const {importId} of removed) {
    await deleteSomeTracks(tx, importId);
  }
  return removed.map(row => row.venueId);
}
