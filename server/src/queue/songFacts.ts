import {lockEvent} from '../events/lock';
import {maskText} from '../filter/filter';
import {findInLibrary, type LibraryMatch} from '../library/lookup';
import {flag} from '../platform/database/tables';
import type {Tx} from '../platform/services';
import {loadVenue, loadVenueRow} from '../venues/queries';
import type {VenueRow} from '../venues/tables';
import {termsOf} from '../venues/terms';
import {requestsIn, saveRequest} from './rows';
import type {RequestRow} from './tables';

type SongFacts = Pick<
  RequestRow,
  'crowdTitle' | 'crowdArtist' | 'inLibrary' | 'bpm' | 'musicalKey'
>;

/** Worked out when a row is written, so that reading the queue costs nothing more. */
export function songFacts(
  venue: VenueRow,
  {title, artist}: Pick<RequestRow, 'title' | 'artist'>,
  match: LibraryMatch | undefined,
): SongFacts {
  const terms = termsOf(venue);
  // A song key ignores credits, so anything could ride in behind "feat." on a library song.
  const show = (text: string): string =>
    match && !/\b(feat|ft)/i.test(text) ? text : maskText(text, terms);
  return {
    crowdTitle: show(title),
    crowdArtist: show(artist),
    inLibrary: flag(match !== undefined),
    bpm: match?.bpm ?? null,
    musicalKey: match?.musicalKey ?? null,
  };
}

/** Brings tonight's rows up to date after the venue's library has changed. */
export async function refreshQueuedRows(
  tx: Tx,
  venueId: string,
): Promise<void> {
  const {liveEventId} = await loadVenue(tx.db, venueId);
  if (!liveEventId) {
    return;
  }
  await lockEvent(tx, liveEventId);
  const venue = await loadVenueRow(tx.db, venueId);
  const rows = await requestsIn(tx.db, liveEventId, ['queued', 'playing']);
  const matches = await findInLibrary(
    tx.db,
    venueId,
    rows.map(row => row.songKey),
  );
  for (const row of rows) {
    const facts = songFacts(venue, row, matches.get(row.songKey));
    if (
      Object.entries(facts).some(
        ([name, value]) => row[name as keyof SongFacts] !== value,
      )
    ) {
      await saveRequest(tx, row, facts);
    }
  }
}
