import type {Db} from './tables';

/** What differs between the embedded database and PostgreSQL. */
export interface Engine {
  reader: Db;
  /** Resolves only after a durable commit. */
  transact<T>(work: (db: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
