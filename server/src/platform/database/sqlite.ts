import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import {Kysely, SqliteDialect} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Engine} from './engine';
import {GroupCommit} from './groupCommit';
import {migrate, type Migrations} from './migrate';
import type {Db} from './tables';

export const DATABASE_FILE = 'live-requests.db';

function withStatementCache(handle: Database.Database): Db {
  const statements = new LRUCache<string, Database.Statement>({
    max: 1000,
    memoMethod: text => handle.prepare(text),
  });
  return new Kysely({
    dialect: new SqliteDialect({
      database: {
        prepare: text => statements.memo(text),
        close: () => handle.close(),
      },
    }),
  });
}

export async function openSqlite(
  dataDir: string,
  migrations: Migrations,
): Promise<Engine> {
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const file = join(dataDir, DATABASE_FILE);
  const writing = new Database(file);
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = ON',
  ]) {
    writing.pragma(pragma);
  }
  const writer = withStatementCache(writing);
  const commits = new GroupCommit(writing);
  await commits.run(() => migrate(writer, migrations));

  // A connection of its own, so that a read never sees a write that may yet roll back.
  const reading = new Database(file, {readonly: true});
  const reader = withStatementCache(reading);
  return {
    reader,
    transact: work => commits.run(() => work(writer)),
    close: async () => {
      await commits.drained();
      reading.close();
      writing.close();
    },
  };
}
