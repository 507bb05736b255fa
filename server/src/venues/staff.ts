import {toIso} from '@live-requests/domain/time';
import type {Role} from '@live-requests/domain/venues/roles';
import type {StaffMember} from '@live-requests/domain/venues/schemas';
import type {Db} from '../platform/database/tables';
import {tellAccountChanged} from '../platform/live/tell';
import {Refusal} from '../platform/refusal';
import type {Tx} from '../platform/services';
import {lockVenue} from './queries';

export const MAX_LISTED = 500;

export const rolesOf = (
  db: Db,
  userId: string,
): Promise<{venueId: string; role: Role}[]> =>
  db
    .selectFrom('staff_members')
    .select(['venueId', 'role'])
    .where('userId', '=', userId)
    .orderBy('addedAt')
    .limit(MAX_LISTED)
    .execute();

export async function roleAt(
  db: Db,
  venueId: string,
  userId: string,
): Promise<Role | null> {
  const row = await db
    .selectFrom('staff_members')
    .select('role')
    .where('venueId', '=', venueId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.role ?? null;
}

export async function listMembers(
  db: Db,
  venueId: string,
  userId?: string,
): Promise<StaffMember[]> {
  const all = db
    .selectFrom('staff_members')
    .innerJoin('users', 'users.id', 'userId')
    .select(['venueId', 'userId', 'displayName', 'role', 'addedAt'])
    .where('venueId', '=', venueId);
  const rows = await (userId ? all.where('userId', '=', userId) : all)
    .orderBy('addedAt')
    .limit(MAX_LISTED)
    .execute();
  return rows.map(row => ({...row, addedAt: toIso(row.addedAt)}));
}

/** Gives, changes or, with null, takes away someone's one role at a venue. */
export async function setRole(
  tx: Tx,
  venueId: string,
  userId: string,
  role: Role | null,
): Promise<void> {
  await lockVenue(tx, venueId);
  if (role) {
    await tx.db
      .insertInto('staff_members')
      .values({venueId, userId, role, addedAt: tx.now})
      .onConflict(row => row.columns(['venueId', 'userId']).doUpdateSet({role}))
      .execute();
  } else {
    await tx.db
      .deleteFrom('staff_members')
      .where('venueId', '=', venueId)
      .where('userId', '=', userId)
      .execute();
  }
  if (role !== 'manager') {
    const manager = await tx.db
      .selectFrom('staff_members')
      .select('userId')
      .where('venueId', '=', venueId)
      .where('role', '=', 'manager')
      .executeTakeFirst();
    if (!manager) {
      throw new Refusal(
        'invalid',
        'A venue needs a manager. Make someone else one first.',
      );
    }
    // Otherwise a removed manager could come back through a link of their own.
    await tx.db
      .deleteFrom('staff_invites')
      .where('venueId', '=', venueId)
      .where('invitedBy', '=', userId)
      .execute();
  }
  tellAccountChanged(tx, userId);
}
