import {
  banInput,
  banRecord,
  type Ban,
  type BanInput,
} from '@live-requests/domain/queue/schemas';
import {artistKey, songKey} from '@live-requests/domain/queue/songKey';
import {list, object} from '@live-requests/domain/schema';
import {toIso} from '@live-requests/domain/time';
import type {Db} from '../platform/database/tables';
import {route, type Route} from '../platform/http/route';
import {newId} from '../platform/ids';
import {found, Refusal} from '../platform/refusal';
import type {Tx} from '../platform/services';
import {atVenue} from '../venues/guards';

const MAX_BANS = 1000;

interface Song {
  title: string;
  artist: string;
}

const banKey = (song: Song): string =>
  song.title ? `song ${songKey(song)}` : `artist ${artistKey(song.artist)}`;

/** The keys under which a song can be on the list: its own, and its artist's. */
export const banKeysOf = (song: Song): string[] => [
  banKey(song),
  banKey({...song, title: ''}),
];

export async function isBanned(
  db: Db,
  venueId: string,
  song: Song,
): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom('do_not_play')
      .select('id')
      .where('venueId', '=', venueId)
      .where('key', 'in', banKeysOf(song))
      .executeTakeFirst(),
  );
}

async function listBans(db: Db, venueId: string): Promise<Ban[]> {
  const rows = await db
    .selectFrom('do_not_play')
    .select(['id', 'title', 'artist', 'createdAt'])
    .where('venueId', '=', venueId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(row => ({...row, createdAt: toIso(row.createdAt)}));
}

export async function addBan(
  tx: Tx,
  venueId: string,
  song: BanInput,
): Promise<string> {
  const {id} = await tx.db
    .insertInto('do_not_play')
    .values({
      id: newId(),
      venueId,
      ...song,
      key: banKey(song),
      createdAt: tx.now,
    })
    .onConflict(row => row.columns(['venueId', 'key']).doUpdateSet({venueId}))
    .returning('id')
    .executeTakeFirstOrThrow();
  if ((await listBans(tx.db, venueId)).length > MAX_BANS) {
    throw new Refusal(
      'limit',
      `The do-not-play list holds at most ${MAX_BANS} entries.`,
    );
  }
  return id;
}

export const doNotPlayRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/venues/:id/do-not-play',
    summary: "A venue's do-not-play list",
    allow: atVenue(['dj']),
    answer: object({bans: list(banRecord)}),
    handle: async ({db}, {venue}) => ({bans: await listBans(db, venue.id)}),
  }),
  route({
    method: 'POST',
    url: '/venues/:id/do-not-play',
    summary: 'Bans a song, or without a title its artist',
    status: 201,
    allow: atVenue(['dj']),
    body: banInput,
    answer: object({ban: banRecord}),
    handle: async ({body, db, write}, {venue}) => {
      const id = await write(tx => addBan(tx, venue.id, body));
      return {
        ban: found((await listBans(db, venue.id)).find(ban => ban.id === id)),
      };
    },
  }),
  route({
    method: 'DELETE',
    url: '/do-not-play/:id',
    summary: 'Lifts a ban',
    allow: atVenue(
      ['dj'],
      async ({db, param}) =>
        found(
          await db
            .selectFrom('do_not_play')
            .select('venueId')
            .where('id', '=', param('id'))
            .executeTakeFirst(),
        ).venueId,
    ),
    handle: ({param, write}) =>
      write(async tx => {
        await tx.db
          .deleteFrom('do_not_play')
          .where('id', '=', param('id'))
          .execute();
      }),
  }),
];
