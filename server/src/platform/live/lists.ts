import type {ServerFrame} from '@live-requests/domain/live/frames';
import type {ListName, Versioned} from '@live-requests/domain/live/versioned';
import type {Db} from '../database/tables';
import type {Standing} from '../feature';
import type {Tx} from '../services';

/** Who a list is shaped for. Guests' changes are coalesced in a busy room; the rest go at once. */
export type View = 'guest' | 'crew' | 'display';

export type VersionedFrame = Extract<ServerFrame, {data: Versioned}>;

export interface Outgoing {
  frame: VersionedFrame;
  /** These users get another frame in its place, so that their versions stay unbroken. */
  except?: {userIds: ReadonlySet<string>; frame: VersionedFrame};
}

export interface LiveList {
  name: ListName;
  viewFor(standing: Standing): View | undefined;
  /**
   * Frames for the rows whose version is above `since` and at most `version`. The first
   * frame's `since` is the one given, and each later one's is the version before it.
   */
  changes(db: Db, span: Versioned, view: View): Promise<Outgoing[]>;
}

/** The version to stamp on changed rows. Lock the event first, so versions commit in order. */
export async function nextVersion(
  tx: Tx,
  eventId: string,
  list: ListName,
): Promise<number> {
  const {version} = await tx.db
    .insertInto('list_versions')
    .values({eventId, list, version: 1})
    .onConflict(row =>
      row
        .columns(['eventId', 'list'])
        .doUpdateSet(eb => ({version: eb('list_versions.version', '+', 1)})),
    )
    .returning('version')
    .executeTakeFirstOrThrow();
  tx.publish({kind: 'list', eventId, list, version});
  return version;
}

/** A snapshot reads this before its rows, so that it never claims more than it holds. */
export async function readVersion(
  db: Db,
  eventId: string,
  list: ListName,
): Promise<number> {
  const row = await db
    .selectFrom('list_versions')
    .select('version')
    .where('eventId', '=', eventId)
    .where('list', '=', list)
    .executeTakeFirst();
  return row?.version ?? 0;
}
