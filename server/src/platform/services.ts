import type {FastifyBaseLogger} from 'fastify';
import type {PaymentProvider} from '../payments/provider';
import type {Db} from './database/tables';
import type {Feature} from './feature';
import type {Bus, Notice} from './live/bus';
import type {RateLimit} from './rateLimit';
import type {Settings} from './settings';

/** One transaction. Inside it, use only this `db`, and await nothing but it. */
export interface Tx {
  db: Db;
  now: number;
  features: readonly Feature[];
  /** Goes out after the commit, and never after a rollback. */
  publish(notice: Notice): void;
}

/** Resolves once the work is on disk. After a deadlock the work runs again. */
export type Write = <T>(work: (tx: Tx) => Promise<T>) => Promise<T>;

export interface Services {
  settings: Settings;
  /** Epoch milliseconds: the server's one clock. */
  clock(): number;
  /** Reads what is committed. */
  db: Db;
  write: Write;
  bus: Bus;
  features: readonly Feature[];
  provider: PaymentProvider;
  rateLimit: RateLimit;
  log: FastifyBaseLogger;
}
