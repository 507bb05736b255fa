import type {Migration} from 'kysely';
import {createIndex, createTable} from '../platform/database/migrate';

export const up: Migration['up'] = async db => {
  await createTable(db, 'library_imports', {
    id: 'text primary key',
    leaseEndsAt: 'bigint',
  });
  await createTable(
    db,
    'libraries',
    {
      venueId: 'text not null references venues (id) on delete cascade',
      userId: 'text not null references users (id) on delete cascade',
      importId: 'text not null unique references library_imports (id)',
      trackCount: 'integer not null',
      summary: 'text not null',
      importedAt: 'bigint not null',
    },
    ['venueId', 'userId'],
  );
  await createIndex(db, 'libraries', ['userId']);
  await createTable(
    db,
    'library_tracks',
    {
      importId: 'text not null',
      position: 'integer not null',
      songKey: 'text not null',
      title: 'text not null',
      artist: 'text not null',
      bpm: 'double precision',
      musicalKey: 'text',
    },
    ['importId', 'position'],
  );
  await createIndex(db, 'library_tracks', ['importId', 'songKey']);
};
