import {createIndex, createTable} from '../platform/database/migrate';
import type {Db} from '../platform/database/tables';

export async function up(db: Db): Promise<void> {
  await createTable(db, 'song_requests', {
    id: 'text primary key',
    eventId: 'text not null references events',
    venueId: 'text not null references venues',
    userId: 'text references users on delete set null',
    title: 'text not null',
    artist: 'text not null',
    songKey: 'text not null',
    crowdTitle: 'text not null',
    crowdArtist: 'text not null',
    inLibrary: 'integer not null',
    bpm: 'double precision',
    musicalKey: 'text',
    boostCents: 'integer not null',
    supporters: 'integer not null',
    walkUps: 'integer not null',
    walkUpNote: 'text not null',
    status: 'text not null',
    upNext: 'integer not null',
    putBack: 'integer not null',
    rejectReason: 'text',
    createdAt: 'bigint not null',
    startedAt: 'bigint',
    endedAt: 'bigint',
    version: 'integer not null',
  });
  await createIndex(db, 'song_requests', ['eventId', 'version']);
  await createIndex(db, 'song_requests', ['eventId', 'status']);
  await createIndex(db, 'song_requests', ['venueId', 'songKey']);
  await createIndex(db, 'song_requests', ['venueId', 'status', 'endedAt']);
  await createTable(
    db,
    'request_supports',
    {
      requestId: 'text not null references song_requests',
      userId: 'text not null references users on delete cascade',
      eventId: 'text not null references events',
      note: 'text not null',
      asked: 'integer not null',
      withdrawn: 'integer not null',
      createdAt: 'bigint not null',
    },
    ['requestId', 'userId'],
  );
  await createIndex(db, 'request_supports', ['userId', 'eventId']);
  await createTable(db, 'do_not_play', {
    id: 'text primary key',
    venueId: 'text not null references venues',
    title: 'text not null',
    artist: 'text not null',
    key: 'text not null',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'do_not_play', ['venueId', 'key'], {unique: true});
}
