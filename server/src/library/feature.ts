import {
  LIBRARY_TOO_LARGE,
  MAX_LIBRARY_BYTES,
} from '@live-requests/domain/library/limits';
import {
  importQuery,
  importResult,
  libraryRecord,
  songQuery,
  songSuggestion,
} from '@live-requests/domain/library/schemas';
import {list, nullable, object} from '@live-requests/domain/schema';
import {SECOND} from '@live-requests/domain/time';
import {atEvent} from '../events/access';
import type {Feature} from '../platform/feature';
import {route, type Guard} from '../platform/http/route';
import {Refusal} from '../platform/refusal';
import type {Tx} from '../platform/services';
import {refreshQueuedRows} from '../queue/songFacts';
import {atVenue} from '../venues/guards';
import {sweepImports} from './imports';
import {
  importLibrary,
  readOwnLibrary,
  removeLibraries,
  type Owner,
} from './libraries';
import {prepareSearch} from './searchLibraries';
import {suggestSongs} from './suggestions';

const LIBRARY_URL = '/venues/:id/library';
/** Each import has a thread and its tracks in memory. */
const MAX_IMPORTS_AT_ONCE = 4;

let importsRunning = 0;

const allowOwner: Guard<Owner> = async arrival => {
  const {user, venue} = await atVenue(['dj'])(arrival);
  return {userId: user.id, venueId: venue.id};
};

const remove = async (
  tx: Tx,
  userId: string,
  venueId?: string,
): Promise<void> => {
  for (const changed of await removeLibraries(tx, userId, venueId)) {
    await refreshQueuedRows(tx, changed);
  }
};

const routes = [
  route({
    method: 'PUT',
    url: LIBRARY_URL,
    summary: "Import a DJ program's export, replacing the caller's earlier one",
    upload: true,
    allow: allowOwner,
    query: importQuery,
    answer: importResult,
    async handle({services, db, request, query}, owner) {
      if (Number(request.headers['content-length']) > MAX_LIBRARY_BYTES) {
        throw new Refusal('too_large', LIBRARY_TOO_LARGE);
      }
      if (importsRunning >= MAX_IMPORTS_AT_ONCE) {
        throw new Refusal(
          'rate_limited',
          'Other libraries are being imported. Try again in a moment.',
          {retryAfterMs: 10 * SECOND},
        );
      }
      importsRunning += 1;
      try {
        const file = {name: query.name, bytes: request.raw};
        const summary = await importLibrary(services, owner, file, tx =>
          refreshQueuedRows(tx, owner.venueId),
        );
        await prepareSearch(db, owner.venueId);
        return {...summary, library: await readOwnLibrary(db, owner)};
      } finally {
        importsRunning -= 1;
        // A browser reads no answer until all of its upload has been taken.
        request.raw.resume();
      }
    },
  }),
  route({
    method: 'GET',
    url: LIBRARY_URL,
    summary: "The caller's library at this venue",
    allow: allowOwner,
    answer: object({library: nullable(libraryRecord)}),
    handle: async ({db}, owner) => ({
      library: await readOwnLibrary(db, owner),
    }),
  }),
  route({
    method: 'DELETE',
    url: LIBRARY_URL,
    summary: "Remove the caller's library from this venue",
    allow: allowOwner,
    handle: ({services}, {userId, venueId}) =>
      services.write(tx => remove(tx, userId, venueId)),
  }),
  route({
    method: 'GET',
    url: '/events/:id/songs',
    summary: 'Songs that match what a guest has typed, best first',
    allow: atEvent(['guest', 'dj']),
    query: songQuery,
    answer: object({songs: list(songSuggestion)}),
    handle: async ({db, now, query}, {event}) => ({
      songs: await suggestSongs(db, event, query.q, now),
    }),
  }),
];

export const library: Feature = {
  routes,
  deadlines: sweepImports,
  onAccountDelete: (tx, user) => remove(tx, user.id),
  async onVenueClose(tx, venueId) {
    await tx.db
      .deleteFrom('libraries')
      .where('venueId', '=', venueId)
      .execute();
  },
};
