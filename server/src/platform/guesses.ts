import {MINUTE} from '@live-requests/domain/time';
import type {Db} from './database/tables';
import {digest} from './ids';
import {Refusal} from './refusal';
import type {Services} from './services';

const MAX_WRONG_GUESSES = 10;
const LOCKOUT = 15 * MINUTE;

const lockedOut = (retryAfterMs: number): Refusal =>
  new Refusal(
    'rate_limited',
    `Too many wrong tries. Try again in ${Math.ceil(retryAfterMs / MINUTE)} min.`,
    {retryAfterMs},
  );

async function refuseIfLockedOut(
  db: Db,
  key: string,
  now: number,
): Promise<void> {
  const row = await db
    .selectFrom('wrong_guesses')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();
  if (row && row.count >= MAX_WRONG_GUESSES && row.expiresAt > now) {
    throw lockedOut(row.expiresAt - now);
  }
}

const countWrongGuess = (services: Services, key: string): Promise<void> =>
  services.write(async ({db, now}) => {
    await db
      .deleteFrom('wrong_guesses')
      .where('key', '=', key)
      .where('expiresAt', '<=', now)
      .execute();
    const {count} = await db
      .insertInto('wrong_guesses')
      .values({key, count: 1, expiresAt: now + LOCKOUT})
      .onConflict(row =>
        row.column('key').doUpdateSet(eb => ({
          count: eb('wrong_guesses.count', '+', 1),
          expiresAt: now + LOCKOUT,
        })),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
    if (count > MAX_WRONG_GUESSES) {
      throw lockedOut(LOCKOUT);
    }
  });

/**
 * Runs a guess at a password or code, which gives undefined when wrong. Ten wrong
 * ones lock `guesser` out. The count is in the database, so it holds across processes.
 */
export async function limitGuesses<T>(
  services: Services,
  guesser: string,
  guess: () => Promise<T | undefined>,
): Promise<T | undefined> {
  const key = digest(guesser);
  await refuseIfLockedOut(services.db, key, services.clock());
  const result = await guess();
  if (result === undefined) {
    await countWrongGuess(services, key);
  } else {
    // Guesses sent in one burst all pass the first check.
    await refuseIfLockedOut(services.db, key, services.clock());
  }
  return result;
}
