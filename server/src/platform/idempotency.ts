import {DAY} from '@live-requests/domain/time';
import {digest} from './ids';
import type {Tx} from './services';

/** What a write hands back for its answer to be rebuilt from: ids and flags, never users' text. */
export type Outcome =
  void | string | Record<string, string | number | boolean | null>;

export interface Attempt {
  userId: string;
  route: string;
  key: string;
}

/** Does `work` the first time an attempt is seen, and afterwards repeats its outcome. */
export async function once<T extends Outcome>(
  tx: Tx,
  attempt: Attempt,
  work: (tx: Tx) => Promise<T>,
): Promise<T> {
  const key = digest(
    JSON.stringify([attempt.userId, attempt.route, attempt.key]),
  );
  // On PostgreSQL this insert waits for a concurrent twin to commit or roll back.
  const claimed = await tx.db
    .insertInto('idempotency_keys')
    .values({key, outcome: 'null', expiresAt: tx.now + DAY})
    .onConflict(row => row.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (!claimed) {
    const first = await tx.db
      .selectFrom('idempotency_keys')
      .select('outcome')
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
    return JSON.parse(first.outcome) as T;
  }
  const outcome = await work(tx);
  if (outcome !== undefined) {
    await tx.db
      .updateTable('idempotency_keys')
      .set({outcome: JSON.stringify(outcome)})
      .where('key', '=', key)
      .execute();
  }
  return outcome;
}
