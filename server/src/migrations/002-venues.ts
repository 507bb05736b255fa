import {createIndex, createTable} from '../platform/database/migrate';
import type {Db} from '../platform/database/tables';

export async function up(db: Db): Promise<void> {
  await createTable(db, 'venues', {
    id: 'text primary key',
    name: 'text not null',
    city: 'text not null',
    searchText: 'text not null',
    lat: 'double precision not null',
    lng: 'double precision not null',
    currency: 'text not null',
    timeZone: 'text not null',
    ownerId: 'text references users on delete set null',
    partner: 'integer not null',
    boostTiers: 'text not null',
    shoutoutTiers: 'text not null',
    cooldownMinutes: 'integer not null',
    terms: 'text not null',
    createdAt: 'bigint not null',
  });
  await createTable(
    db,
    'staff_members',
    {
      venueId: 'text not null references venues',
      userId: 'text not null references users on delete cascade',
      role: 'text not null',
      addedAt: 'bigint not null',
    },
    ['venueId', 'userId'],
  );
  await createIndex(db, 'staff_members', ['userId']);
  await createTable(db, 'staff_invites', {
    tokenHash: 'text primary key',
    venueId: 'text not null references venues',
    role: 'text not null',
    invitedBy: 'text not null references users on delete cascade',
    expiresAt: 'bigint not null',
  });
}
