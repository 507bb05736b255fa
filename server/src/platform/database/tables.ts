import type {Kysely} from 'kysely';

/**
 * Each feature adds its tables in its own `tables.ts`. So that one query suits both
 * engines, flags are 0 or 1, times are epoch milliseconds and JSON is text.
 */
export interface Tables {
  idempotency_keys: {key: string; outcome: string; expiresAt: number};
  wrong_guesses: {key: string; count: number; expiresAt: number};
  list_versions: {eventId: string; list: string; version: number};
}

export type Db = Kysely<Tables>;

export type Flag = 0 | 1;

export const flag = (value: boolean): Flag => (value ? 1 : 0);
