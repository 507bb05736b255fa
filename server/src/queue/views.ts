import type {
  BoothRequest,
  MyRequest,
  SongRequest,
} from '@live-requests/domain/queue/schemas';
import {toIso} from '@live-requests/domain/time';
import type {Db} from '../platform/database/tables';
import type {RequestRow, SupportRow} from './tables';

const MAX_NOTES = 10;

export const toCrowd = (row: RequestRow): SongRequest => ({
  id: row.id,
  userId: row.userId,
  title: row.crowdTitle,
  artist: row.crowdArtist,
  boostCents: row.boostCents,
  supporters: row.supporters,
  status: row.status,
  createdAt: toIso(row.createdAt),
  ...(row.startedAt !== null && {startedAt: toIso(row.startedAt)}),
  ...(row.upNext === 1 && {upNext: true}),
});

const toDetail = (row: RequestRow) => ({
  ...toCrowd(row),
  eventId: row.eventId,
  ...(row.endedAt !== null && {endedAt: toIso(row.endedAt)}),
  ...(row.rejectReason && {rejectReason: row.rejectReason}),
});

export async function toBooth(
  db: Db,
  rows: RequestRow[],
): Promise<BoothRequest[]> {
  if (rows.length === 0) {
    return [];
  }
  const notes = new Map(
    rows.map(row => [
      row.id,
      row.walkUpNote ? [{from: 'Walk-up', text: row.walkUpNote}] : [],
    ]),
  );
  const written = await db
    .selectFrom('request_supports')
    .innerJoin('users', 'users.id', 'userId')
    .select(['requestId', 'displayName', 'note'])
    .where('requestId', 'in', [...notes.keys()])
    .where('note', '!=', '')
    .where('withdrawn', '=', 0)
    .orderBy('request_supports.createdAt')
    .execute();
  written.forEach(({requestId, displayName, note}) =>
    notes.get(requestId)?.push({from: displayName, text: note}),
  );
  return rows.map(row => {
    const own = notes.get(row.id)?.slice(0, MAX_NOTES) ?? [];
    return {
      ...toDetail(row),
      title: row.title,
      artist: row.artist,
      note: own[0]?.text ?? '',
      notes: own,
      walkUp: row.walkUps > 0,
      inLibrary: row.inLibrary === 1,
      bpm: row.bpm,
      musicalKey: row.musicalKey,
    };
  });
}

/** The requests behind the matching supports, each as that supporter sees it. */
export async function readMine(
  db: Db,
  match: Partial<Pick<SupportRow, 'requestId' | 'userId' | 'eventId'>>,
): Promise<{supporterId: string; request: MyRequest}[]> {
  let query = db
    .selectFrom('request_supports as support')
    .innerJoin('song_requests', 'song_requests.id', 'support.requestId')
    .selectAll('song_requests')
    .select([
      'support.userId as supporterId',
      'support.note',
      'support.asked',
      'support.withdrawn',
    ])
    .select(eb => {
      const captured = eb
        .selectFrom('payments')
        .whereRef('payments.refId', '=', 'support.requestId')
        .whereRef('payments.userId', '=', 'support.userId')
        .where('capturedAt', 'is not', null);
      return [
        captured
          .select(({fn}) => fn.sum<number>('amountCents').as('sum'))
          .as('paidCents'),
        captured
          .select(({fn}) => fn.sum<number>('refundedCents').as('sum'))
          .as('refundedCents'),
      ];
    })
    .orderBy('support.createdAt');
  for (const [column, value] of Object.entries(match)) {
    query = query.where(`support.${column as keyof typeof match}`, '=', value);
  }
  return (await query.execute()).map(row => ({
    supporterId: row.supporterId,
    request: {
      ...toDetail(row),
      ...(row.userId === row.supporterId && {
        title: row.title,
        artist: row.artist,
      }),
      note: row.note,
      version: row.version,
      asked: row.asked === 1,
      usesSlot: row.status === 'queued' && !row.putBack && !row.withdrawn,
      withdrawn: row.withdrawn === 1,
      paidCents: row.paidCents ?? 0,
      refundedCents: row.refundedCents ?? 0,
    },
  }));
}
