import {HOUR} from '@live-requests/domain/time';
import {expect, it} from 'vitest';
import {goLive, openVenue, signUp, startNight} from '../../../harness/scene';
import {listen} from '../testing/listen';
import {outcome, useNight} from '../testing/useNight';

const night = useNight();

it('joins by a code however it is typed, and never shows guests the code', async () => {
  const guest = await signUp(night.server.url);
  const joined = await guest.post('/events/join', {
    code: ` ${[...night.event.joinCode.toLowerCase()].join(' ')}`,
  });
  expect(joined.attendance).toMatchObject({
    eventId: night.event.id,
    userId: guest.id,
  });
  const seen = [
    joined,
    ...(await Promise.all(
      [
        '/events',
        '/me/events',
        `/events/${night.event.id}`,
        `/venues/${night.venue.id}`,
      ].map(path => guest.get(path)),
    )),
  ];
  expect(JSON.stringify(seen)).not.toContain(night.event.joinCode);
});

it('lists live events nearest first, and finds them by words', async () => {
  await startNight(night.server.url, {
    venue: {name: 'Café Nuit', city: 'Paris', geo: {lat: 48.86, lng: 2.35}},
  });
  const {events} = await night.manager.get('/events?lat=51.5&lng=-0.13');
  expect(events.map(event => event.city)).toEqual(['Paris', 'Chicago']);
  expect(events[0].distanceKm).toBeCloseTo(342, -1);
  expect(
    (await night.manager.get('/events?q=PARIS%20cafe')).events,
  ).toHaveLength(1);
  expect((await night.manager.get('/events?q=%25')).events).toHaveLength(0);
});

it('takes one event live at a time, also under concurrent calls', async () => {
  const venue = await openVenue(night.manager);
  const tries = await Promise.all(
    [1, 2, 3, 4].map(() => outcome(goLive(night.manager, venue))),
  );
  expect(tries.sort()).toEqual(['invalid', 'invalid', 'invalid', 'ok']);
});

it('ends an event at its end time and tells the room', async () => {
  const guest = await night.guest();
  const live = await listen(night.server.url, guest.token, night.event.id);
  await live.next('joined');
  await night.server.advance(6 * HOUR);
  expect(await live.next('event:ended')).toEqual({eventId: night.event.id});
  expect(await outcome(night.guest())).toBe('closed');
});

it('lets a DJ pause but not end, and closes their socket with the role', async () => {
  const dj = await night.hire('dj');
  const path = `/events/${night.event.id}`;
  expect((await dj.patch(path, {requestsOpen: false})).event.requestsOpen).toBe(
    false,
  );
  expect(await outcome(dj.patch(path, {status: 'ended'}))).toBe('forbidden');
  for (const other of [
    await night.hire('staff'),
    await night.guest(),
    (await startNight(night.server.url)).manager,
  ]) {
    expect(await outcome(other.patch(path, {requestsOpen: true}))).toBe(
      'forbidden',
    );
  }
  const live = await listen(night.server.url, dj.token, night.event.id);
  await live.next('joined');
  await night.manager.delete(`/venues/${night.venue.id}/staff/${dj.id}`);
  expect(await live.closed).toBe(4403);
});

it('keeps the last manager, and gives a role once per invite link', async () => {
  const staff = `/venues/${night.venue.id}/staff`;
  expect(
    await outcome(night.manager.delete(`${staff}/${night.manager.id}`)),
  ).toBe('invalid');
  const {invite} = await night.manager.post(staff, {
    email: 'later@example.com',
    role: 'dj',
  });
  const later = await signUp(night.server.url, 'Later', 'later@example.com');
  expect((await later.get('/me')).roles).toEqual([]);
  const token = invite.url.split('/').at(-1);
  expect(await outcome(night.manager.post('/invites/accept', {token}))).toBe(
    'invalid',
  );
  expect((await later.post('/invites/accept', {token})).member.role).toBe('dj');
  expect(await outcome(later.post('/invites/accept', {token}))).toBe(
    'not_found',
  );
});

it('treats a request through a proxy as public', async () => {
  const {name, city, geo, currency, timeZone} = night.venue;
  const headers = {
    authorization: `Bearer ${night.manager.token}`,
    'x-forwarded-for': '203.0.113.9',
  };
  const opened = await night.server.app.inject({
    method: 'POST',
    url: '/venues',
    headers,
    payload: {name, city, geo, currency, timeZone},
  });
  expect(opened.json().venue.partner).toBe(false);
  expect(
    (await night.server.app.inject({url: '/server', headers})).json().billing,
  ).toBe('off');
});
