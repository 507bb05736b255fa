import {SECOND} from '@live-requests/domain/time';
import type {Services} from './services';

/** How many due rows one pass takes on, so that a backlog never holds up a live queue. */
export const DEADLINE_BATCH = 200;

async function forgetExpired({db, write, clock}: Services): Promise<void> {
  for (const table of ['idempotency_keys', 'wrong_guesses'] as const) {
    const due = await db
      .selectFrom(table)
      .select('key')
      .where('expiresAt', '<=', clock())
      .limit(DEADLINE_BATCH)
      .execute();
    if (due.length > 0) {
      const keys = due.map(row => row.key);
      await write(tx =>
        tx.db
          .deleteFrom(table)
          .where('key', 'in', keys)
          .where('expiresAt', '<=', tx.now)
          .execute(),
      );
    }
  }
}

/** One pass over every deadline. They live in the database, so a restart misses none. */
export async function runDeadlines(services: Services): Promise<void> {
  for (const run of [
    ...services.features.map(feature => feature.deadlines),
    forgetExpired,
  ]) {
    await run?.(services).catch((error: unknown) =>
      services.log.error(
        {err: error},
        'a deadline failed and will be tried again',
      ),
    );
  }
}

/** Returns the way to stop, which waits for a pass that is under way. */
export function watchDeadlines(services: Services): () => Promise<void> {
  let pass: Promise<void> | undefined;
  const timer = setInterval(() => {
    pass ??= runDeadlines(services).finally(() => {
      pass = undefined;
    });
  }, SECOND);
  return async () => {
    clearInterval(timer);
    await pass;
  };
}
