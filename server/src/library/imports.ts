import {MINUTE} from '@live-requests/domain/time';
import {newId} from '../platform/ids';
import {Refusal} from '../platform/refusal';
import type {Services, Tx} from '../platform/services';
import type {Track} from './read/collector';

const LEASE_MS = 2 * MINUTE;
const TRACKS_PER_DELETE = 1000;
const DELETES_PER_SWEEP = 10;

async function setLease(
  tx: Tx,
  importId: string,
  leaseEndsAt: number | null,
): Promise<void> {
  const held = await tx.db
    .updateTable('library_imports')
    .set({leaseEndsAt})
    .where('id', '=', importId)
    .where('leaseEndsAt', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (!held) {
    throw new Refusal(
      'unavailable',
      'The import was interrupted, and nothing was changed. Try again.',
    );
  }
}

/**
 * Writes tracks in small transactions that live traffic can pass between, then lets
 * `putInUse` point a library at them. Whatever stops short of that is swept up later.
 */
export async function writeImport(
  {write}: Services,
  batches: AsyncIterable<Track[]>,
  putInUse: (tx: Tx, importId: string) => Promise<void>,
): Promise<void> {
  const importId = newId();
  await write(tx =>
    tx.db
      .insertInto('library_imports')
      .values({id: importId, leaseEndsAt: tx.now + LEASE_MS})
      .execute(),
  );
  let written = 0;
  for await (const batch of batches) {
    const rows = batch.map(track => ({
      ...track,
      importId,
      position: written++,
    }));
    await write(async tx => {
      await setLease(tx, importId, tx.now + LEASE_MS);
      await tx.db.insertInto('library_tracks').values(rows).execute();
    });
  }
  await write(async tx => {
    await setLease(tx, importId, null);
    await putInUse(tx, importId);
  });
}

/** Deletes some of an unused import's tracks, and with the last of them the import. */
export async function deleteSomeTracks(
  {db}: Tx,
  importId: string,
): Promise<void> {
  const first = await db
    .selectFrom('library_tracks')
    .select('position')
    .where('importId', '=', importId)
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();
  const {numDeletedRows} = await db
    .deleteFrom('library_tracks')
    .where('importId', '=', importId)
    .where('position', '<', (first?.position ?? 0) + TRACKS_PER_DELETE)
    .executeTakeFirstOrThrow();
  // A short count may only mean that another process is sweeping too.
  if (numDeletedRows < TRACKS_PER_DELETE) {
    await db
      .deleteFrom('library_imports')
      .where('id', '=', importId)
      .where(({not, exists, selectFrom}) =>
        not(
          exists(
            selectFrom('library_tracks')
              .select('position')
              .where('importId', '=', importId),
          ),
        ),
      )
      .execute();
  }
}

/** Clears away, a little at a time, imports that were replaced, removed or cut off by a crash. */
export async function sweepImports({
  db,
  write,
  clock,
}: Services): Promise<void> {
  for (let step = 0; step < DELETES_PER_SWEEP; step++) {
    const unused = await db
      .selectFrom('library_imports')
      .leftJoin('libraries', 'libraries.importId', 'library_imports.id')
      .select(['id', 'leaseEndsAt'])
      .where('libraries.importId', 'is', null)
      .where(eb =>
        eb.or([
          eb('leaseEndsAt', 'is', null),
          eb('leaseEndsAt', '<=', clock()),
        ]),
      )
      .limit(1)
      .executeTakeFirst();
    if (!unused) {
      return;
    }
    await write(async tx => {
      if (unused.leaseEndsAt === null) {
        return deleteSomeTracks(tx, unused.id);
      }
      // Its writer may only be slow, so it loses the lease before any track goes.
      await tx.db
        .updateTable('library_imports')
        .set({leaseEndsAt: null})
        .where('id', '=', unused.id)
        .where('leaseEndsAt', '<=', tx.now)
        .execute();
    });
  }
}
