import {createIndex, createTable} from '../platform/database/migrate';
import type {Db} from '../platform/database/tables';

export async function up(db: Db): Promise<void> {
  await createTable(db, 'idempotency_keys', {
    key: 'text primary key',
    outcome: 'text not null',
    expiresAt: 'bigint not null',
  });
  await createIndex(db, 'idempotency_keys', ['expiresAt']);
  await createTable(db, 'wrong_guesses', {
    key: 'text primary key',
    count: 'integer not null',
    expiresAt: 'bigint not null',
  });
  await createIndex(db, 'wrong_guesses', ['expiresAt']);
  await createTable(db, 'users', {
    id: 'text primary key',
    email: 'text not null unique',
    passwordHash: 'text not null',
    displayName: 'text not null',
    platformRole: 'text not null',
    suspended: 'integer not null',
    createdAt: 'bigint not null',
  });
  await createTable(db, 'sessions', {
    tokenHash: 'text primary key',
    userId: 'text not null references users on delete cascade',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'sessions', ['userId']);
}
