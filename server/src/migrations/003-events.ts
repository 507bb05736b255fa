import {createIndex, createTable} from '../platform/database/migrate';
import type {Db} from '../platform/database/tables';

export async function up(db: Db): Promise<void> {
  await createTable(db, 'events', {
    id: 'text primary key',
    venueId: 'text not null references venues',
    title: 'text not null',
    searchText: 'text not null',
    startsAt: 'bigint not null',
    endsAt: 'bigint not null',
    status: 'text not null',
    joinCode: 'text not null unique',
    requestsOpen: 'integer not null',
  });
  await createIndex(db, 'events', ['venueId'], {
    unique: true,
    where: "status = 'live'",
  });
  await createIndex(db, 'events', ['venueId', 'startsAt']);
  await createIndex(db, 'events', ['status', 'endsAt']);
  await createTable(
    db,
    'attendances',
    {
      eventId: 'text not null references events',
      userId: 'text not null references users on delete cascade',
      joinedAt: 'bigint not null',
    },
    ['eventId', 'userId'],
  );
  await createIndex(db, 'attendances', ['userId', 'joinedAt']);
  await createTable(
    db,
    'list_versions',
    {
      eventId: 'text not null references events',
      list: 'text not null',
      version: 'integer not null',
    },
    ['eventId', 'list'],
  );
}
