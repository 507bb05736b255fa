import type {SessionAnswer, User} from '@live-requests/domain/accounts/schemas';
import {toIso} from '@live-requests/domain/time';
import type {Db} from '../platform/database/tables';
import {digest, newSecret} from '../platform/ids';
import {Refusal} from '../platform/refusal';
import type {Tx} from '../platform/services';
import type {UserRow} from './tables';

export const toUser = (row: UserRow): User => ({
  id: row.id,
  displayName: row.displayName,
  email: row.email,
  platformRole: row.platformRole,
  suspended: row.suspended === 1,
  createdAt: toIso(row.createdAt),
});

export async function startSession(
  tx: Tx,
  user: UserRow,
): Promise<SessionAnswer> {
  const token = newSecret();
  await tx.db
    .insertInto('sessions')
    .values({tokenHash: digest(token), userId: user.id, createdAt: tx.now})
    .execute();
  return {token, user: toUser(user)};
}

export async function endSession(
  tx: Tx,
  userId: string,
  token: string,
): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('tokenHash', '=', digest(token))
    .execute();
  tx.publish({kind: 'access', userId});
}

/** Not cached, so that a revoked session stops at once. */
export async function authenticate(db: Db, token: string): Promise<UserRow> {
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('tokenHash', '=', digest(token))
    .executeTakeFirst();
  if (!user) {
    throw new Refusal('unauthorized');
  }
  return user;
}
