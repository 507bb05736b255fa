import {MINUTE, SECOND} from '@live-requests/domain/time';
import {expect, it} from 'vitest';
import {goLive, requestSong, signUp} from '../../../harness/scene';
import {listen} from '../testing/listen';
import {outcome, useNight} from '../testing/useNight';

const night = useNight();
const ask = (guest, title, note?) =>
  requestSong(guest, night.event, {title, artist: 'Artist', note});
const read = (who = night.manager) =>
  who.get(`/events/${night.event.id}/requests`);
const act = (id, action, body?) =>
  night.manager.post(`/requests/${id}/${action}`, body);

it('holds the limit of 3 under concurrent calls, and frees a slot on withdrawal', async () => {
  const guest = await night.guest();
  const tries = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7, 8].map(n => outcome(ask(guest, `Song ${n}`))),
  );
  expect(tries.filter(reason => reason === 'ok')).toHaveLength(3);
  expect(tries.filter(reason => reason === 'limit')).toHaveLength(5);
  const {request} = await guest.post(
    `/requests/${(await read()).queue[0].id}/withdraw`,
  );
  expect(request).toMatchObject({status: 'cancelled', withdrawn: true});
  expect(await outcome(ask(guest, 'Another'))).toBe('ok');
});

it('merges one song however it is typed, and counts each person once', async () => {
  const guests = await Promise.all([
    night.guest(),
    night.guest(),
    night.guest(),
  ]);
  const [id] = await Promise.all(
    ['Hey Ya!', 'hey ya', 'HEY YA (Radio Edit)'].map((title, n) =>
      ask(guests[n], title),
    ),
  );
  await Promise.all(
    Array.from({length: 10}, () => guests[0].post(`/requests/${id}/support`)),
  );
  expect(await outcome(ask(guests[0], 'Hey Ya'))).toBe('duplicate');
  const {queue} = await read();
  expect(queue).toMatchObject([{id, supporters: 3}]);
  expect(queue[0].priority).toBeCloseTo(2, 1);
});

it('makes one request from a repeated Idempotency-Key', async () => {
  const guest = await night.guest();
  const send = () =>
    night.server.app.inject({
      method: 'POST',
      url: `/events/${night.event.id}/requests`,
      headers: {authorization: `Bearer ${guest.token}`, 'idempotency-key': 'k'},
      payload: {title: 'One', artist: 'Artist'},
    });
  const answers = await Promise.all([send(), send(), send()]);
  expect(answers.map(answer => answer.statusCode)).toEqual([201, 201, 201]);
  expect(new Set(answers.map(answer => answer.json().request.id)).size).toBe(1);
});

it('skips one song on a double tap, and calls a late action stale', async () => {
  const guest = await night.guest();
  const [first, second] = [await ask(guest, 'One'), await ask(guest, 'Two')];
  await Promise.all([act(first, 'skip'), act(first, 'skip')]);
  expect((await read()).queue).toMatchObject([{id: second}]);
  expect(await outcome(act(first, 'play'))).toBe('stale');
});

it('plays one song at a time, and keeps a played one out for the cooldown', async () => {
  const guest = await night.guest();
  const ids = [await ask(guest, 'One'), await ask(guest, 'Two')];
  await Promise.all(ids.map(id => act(id, 'play')));
  expect((await read(guest)).mine.map(row => row.status).sort()).toEqual([
    'played',
    'playing',
  ]);
  await night.server.advance(30 * SECOND);
  const {playing} = await read();
  await act(playing.id, 'skip');
  expect((await act(playing.id, 'skip')).request.status).toBe('played');
  expect(await outcome(ask(guest, 'One'))).toBe('recently_played');
  await night.server.advance(60 * MINUTE);
  expect(await outcome(ask(guest, 'One'))).toBe('ok');
});

it('uses no slot for a song put back, and refuses withdrawing one that is up next', async () => {
  const guest = await night.guest();
  const id = await ask(guest, 'One');
  await act(id, 'play');
  await act(id, 'requeue');
  for (const title of ['Two', 'Three', 'Four']) await ask(guest, title);
  await act(id, 'cue');
  expect(await outcome(guest.post(`/requests/${id}/withdraw`))).toBe('stale');
});

it('refuses banned artists, strangers, guests at the controls and paused intake', async () => {
  const guest = await night.guest();
  const id = await ask(guest, 'One');
  expect(await outcome(guest.post(`/requests/${id}/play`))).toBe('forbidden');
  expect(await outcome(ask(await signUp(night.server.url), 'Two'))).toBe(
    'forbidden',
  );
  await act(id, 'reject', {reason: 'wrong_vibe', ban: 'artist'});
  expect((await read(guest)).mine[0].rejectReason).toBe('wrong_vibe');
  expect(await outcome(ask(guest, 'Two'))).toBe('do_not_play');
  await night.manager.patch(`/events/${night.event.id}`, {requestsOpen: false});
  expect(await outcome(ask(guest, 'Two'))).toBe('paused');
});

it('sends changed rows only, with notes and unmasked titles for the booth alone', async () => {
  const [asker, other] = [await night.guest(), await night.guest()];
  await ask(asker, 'Earlier');
  const [crowd, booth] = await Promise.all(
    [other, night.manager].map(who =>
      listen(night.server.url, who.token, night.event.id),
    ),
  );
  const {version} = await crowd.next('joined');
  await booth.next('joined');
  const id = await ask(asker, 'Fuck You', 'for table nine');
  const update = await crowd.next('queue:update');
  expect(update).toMatchObject({since: version, requests: [{id}]});
  expect(JSON.stringify([update, await read(other)])).not.toMatch(
    /fuck|table nine/i,
  );
  expect((await booth.next('queue:update')).requests).toMatchObject([
    {title: 'Fuck You', note: 'for table nine'},
  ]);
});

it("starts tonight without last night's queue", async () => {
  const guest = await night.guest();
  await ask(guest, 'One');
  await night.manager.patch(`/events/${night.event.id}`, {status: 'ended'});
  expect(await outcome(ask(guest, 'Two'))).toBe('closed');
  const tonight = await goLive(night.manager, night.venue);
  expect(
    (await night.manager.get(`/events/${tonight.id}/requests`)).queue,
  ).toEqual([]);
});
