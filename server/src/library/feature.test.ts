import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import type {SongSuggestions} from '@live-requests/domain/library/types';
import {MINUTE} from '@live-requests/domain/time';
import {
  requestSong,
  signUp,
  startNight,
  type Account,
  type Night,
} from '../../../harness/scene';
import {startTestServer, type TestServer} from '../testing/testServer';

let server: TestServer;
let night: Night;
let guest: Account;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  night = await startNight(server.url);
  guest = await night.guest();
});

const libraryPath = () => `/venues/${night.venue.id}/library`;
const upload = (text: string, as = night.manager) =>
  as.put(`${libraryPath()}?name=crate.csv`, Buffer.from(text));
const importSongs = (rows: string[], as?: Account) =>
  upload(['Title,Artist,BPM,Key', ...rows].join('\n'), as);
const suggest = async (text: string, as = guest) =>
  (
    await as.get<SongSuggestions>(
      `/events/${night.event.id}/songs?q=${encodeURIComponent(text)}`,
    )
  ).songs;
const titles = async (text: string) =>
  (await suggest(text)).map(song => song.title).sort();
const ask = (title: string, artist = 'Mara') =>
  requestSong(guest, night.event, {title, artist});

test('only DJs and managers import, and only the event’s people search', async () => {
  const forbidden = {status: 403};
  const stranger = await signUp(server.url);
  for (const caller of [guest, stranger, await night.hire('staff')]) {
    await expect(importSongs(['Tides,Mara'], caller)).rejects.toMatchObject(
      forbidden,
    );
    await expect(caller.delete(libraryPath())).rejects.toMatchObject(forbidden);
  }
  await expect(suggest('tides', stranger)).rejects.toMatchObject(forbidden);
  const dj = await night.hire('dj');
  expect(await importSongs(['Tides,Mara', 'Air Horn,'], dj)).toMatchObject({
    imported: 1,
    skipped: 1,
  });
  expect(await suggest('tidez', dj)).toMatchObject([
    {title: 'Tides', inLibrary: true},
  ]);
});

test('an import replaces only the caller’s library, and a bad file nothing', async () => {
  await importSongs(['Dawn,Mara'], await night.hire('dj'));
  await importSongs(['Tides,Mara']);
  await importSongs(['Embers,Mara']);
  await expect(upload('Foo,Bar\n1,2')).rejects.toMatchObject({status: 422});
  await server.advance(0);
  expect(await titles('mara')).toEqual(['Dawn', 'Embers']);

  await night.manager.delete(libraryPath());
  expect(await titles('mara')).toEqual(['Dawn']);
  expect(await night.manager.get(libraryPath())).toEqual({library: null});
});

test('queued rows gain and lose their library details', async () => {
  const boothQueue = () =>
    night.manager.get(`/events/${night.event.id}/requests`);
  await ask('deja vu');
  await importSongs(['Déjà Vu,Mara,124,8A']);
  expect(await boothQueue()).toMatchObject({
    queue: [{inLibrary: true, bpm: 124, musicalKey: '8A'}],
  });
  expect(await titles('deja')).toEqual(['Déjà Vu']);
  await night.manager.delete(libraryPath());
  expect(await boothQueue()).toMatchObject({
    queue: [{inLibrary: false, bpm: null}],
  });
});

test('a suggestion follows its song through the night', async () => {
  const id = await ask('Tides');
  expect(await suggest('tid')).toMatchObject([
    {state: 'queued', requestId: id, inLibrary: false},
  ]);
  await night.manager.post(`/requests/${id}/play`);
  expect(await suggest('tid')).toMatchObject([
    {state: 'playing', requestId: id},
  ]);
  await night.manager.post(`/requests/${id}/finish`);
  const playedAt = expect.any(String);
  expect(await suggest('tid')).toMatchObject([
    {state: 'recently_played', requestId: null, playedAt},
  ]);
  await server.advance(night.venue.cooldownMinutes * MINUTE);
  expect(await suggest('tid')).toMatchObject([{state: 'available', playedAt}]);
  await night.manager.post(`/venues/${night.venue.id}/do-not-play`, {
    artist: 'mara',
  });
  expect(await suggest('tid')).toMatchObject([{state: 'do_not_play'}]);
});

test('masked, rejected and since-banned guest text is never suggested', async () => {
  await ask('Fuck the bouncer');
  await night.manager.post(`/requests/${await ask('Tides')}/reject`, {});
  await night.manager.post(`/requests/${await ask('Rivalclub Anthem')}/finish`);
  expect(await titles('mara')).toEqual(['Rivalclub Anthem']);
  await server.services.write(({db}) =>
    db
      .updateTable('venues')
      .set({terms: JSON.stringify({banned: ['rivalclub'], allowed: []})})
      .where('id', '=', night.venue.id)
      .execute(),
  );
  expect(await titles('mara')).toEqual([]);
});

test('another venue’s songs stay out', async () => {
  await importSongs(['Tides,Mara']);
  await night.manager.post(`/requests/${await ask('Dawn')}/finish`);
  night = await startNight(server.url);
  guest = await night.guest();
  expect(await titles('mara')).toEqual([]);
});
