import type {Venue} from '@live-requests/domain/venues/schemas';
import type {Expression, ExpressionBuilder, SqlBool} from 'kysely';
import type {Db, Tables} from '../platform/database/tables';
import {found} from '../platform/refusal';
import type {Tx} from '../platform/services';
import type {VenueRow} from './tables';

export const loadVenueRow = async (db: Db, id: string): Promise<VenueRow> =>
  found(
    await db
      .selectFrom('venues')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );

/** Makes changes to a venue's staff and settings, and going live, take turns. */
export const lockVenue = async (tx: Tx, id: string): Promise<VenueRow> =>
  found(
    await tx.db
      .updateTable('venues')
      .set(eb => ({partner: eb.ref('partner')}))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );

export async function findVenues(
  db: Db,
  where: (eb: ExpressionBuilder<Tables, 'venues'>) => Expression<SqlBool>,
  limit = 50,
): Promise<Venue[]> {
  const rows = await db
    .selectFrom('venues')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('events')
        .select('events.id')
        .whereRef('events.venueId', '=', 'venues.id')
        .where('status', '=', 'live')
        .as('liveEventId'),
    )
    .where(where)
    .orderBy('searchText')
    .limit(limit)
    .execute();
  return rows.map(row => ({
    id: row.id,
    name: row.name,
    city: row.city,
    geo: {lat: row.lat, lng: row.lng},
    currency: row.currency,
    timeZone: row.timeZone,
    ownerId: row.ownerId,
    partner: row.partner === 1,
    boostTiers: JSON.parse(row.boostTiers) as number[],
    shoutoutTiers: JSON.parse(row.shoutoutTiers) as number[],
    cooldownMinutes: row.cooldownMinutes,
    liveEventId: row.liveEventId,
  }));
}

export const loadVenue = async (db: Db, id: string): Promise<Venue> =>
  found((await findVenues(db, eb => eb('id', '=', id)))[0]);
