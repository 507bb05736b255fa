import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import type {Engine} from './engine';
import {migrate, type Migrations} from './migrate';
import type {Db} from './tables';

const DEADLOCK = '40P01';
const MAX_TRIES = 4;

// Times, counts and sums all fit a double, and SQLite gives them as numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function connect(url: string, onError: (error: Error) => void): Db {
  const pool = new pg.Pool({
    connectionString: url,
    max: 8,
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails its query; unheard, its error event would also end the process.
  pool
    .on('error', onError)
    .on('connect', client => client.on('error', onError));
  return new Kysely({dialect: new PostgresDialect({pool})});
}

export async function openPostgres(
  url: string,
  migrations: Migrations,
  onError: (error: Error) => void,
): Promise<Engine> {
  // Two pools, so that writes waiting on one event's lock never starve the reads.
  const reader = connect(url, onError);
  const writer = connect(url, onError);
  const {rows} = await sql<{
    name: string;
  }>`select current_schema() as name`.execute(writer);
  await migrate(writer, migrations, rows[0]?.name);

  async function transact<T>(
    work: (db: Db) => Promise<T>,
    tries = 1,
  ): Promise<T> {
    try {
      return await writer.transaction().execute(work);
    } catch (error) {
      if (
        error instanceof pg.DatabaseError &&
        error.code === DEADLOCK &&
        tries < MAX_TRIES
      ) {
        return transact(work, tries + 1);
      }
      throw error;
    }
  }

  return {
    reader,
    transact,
    close: async () => {
      await Promise.all([reader.destroy(), writer.destroy()]);
    },
  };
}
