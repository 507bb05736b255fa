import {Migrator, sql, type Migration} from 'kysely';
import type {Db} from './tables';

export type Migrations = Record<string, Migration>;

export async function migrate(
  db: Db,
  migrations: Migrations,
  schema?: string,
): Promise<void> {
  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => migrations},
    migrationTableSchema: schema,
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}

/** Creates a table from each column's SQL definition, which must suit both engines. */
export async function createTable(
  db: Db,
  table: string,
  columns: Record<string, string>,
  primaryKey?: string[],
): Promise<void> {
  const parts = Object.entries(columns).map(
    ([name, definition]) => sql`${sql.id(name)} ${sql.raw(definition)}`,
  );
  if (primaryKey) {
    parts.push(
      sql`primary key (${sql.join(primaryKey.map(name => sql.id(name)))})`,
    );
  }
  await sql`create table ${sql.id(table)} (${sql.join(parts)})`.execute(db);
}

export async function createIndex(
  db: Db,
  table: string,
  columns: string[],
  {unique = false, where}: {unique?: boolean; where?: string} = {},
): Promise<void> {
  const name = [table, ...columns, unique ? 'key' : 'index'].join('_');
  await sql`create ${sql.raw(unique ? 'unique index' : 'index')} ${sql.id(name)}
    on ${sql.id(table)} (${sql.join(columns.map(column => sql.id(column)))})
    ${sql.raw(where ? `where ${where}` : '')}`.execute(db);
}
