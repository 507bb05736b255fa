import {MINUTE} from '@live-requests/domain/time';
import {expect, it} from 'vitest';
import {createClient} from '../../../harness/client';
import {listen} from '../testing/listen';
import {outcome, useNight} from '../testing/useNight';

const night = useNight();
const post = (path, body) => createClient(night.server.url).post(path, body);
const details = {
  email: 'new@example.com',
  password: 'long enough',
  displayName: 'New',
  birthDate: '1990-01-01',
};

it('refuses someone under 18 and makes no account', async () => {
  const birthDate = `${new Date().getUTCFullYear() - 17}-01-01`;
  expect(await outcome(post('/auth/signup', {...details, birthDate}))).toBe(
    'underage',
  );
  expect(await outcome(post('/auth/login', details))).toBe('unauthorized');
});

it('ignores the case and outer spaces of an address, and stores no secret or birth date', async () => {
  const {token} = await post('/auth/signup', details);
  const shouted = {...details, email: ' NEW@Example.com '};
  expect(await outcome(post('/auth/signup', shouted))).toBe('email_taken');
  expect(await outcome(post('/auth/login', shouted))).toBe('ok');
  const {db} = night.server.services;
  const stored = JSON.stringify([
    await db.selectFrom('users').selectAll().execute(),
    await db.selectFrom('sessions').selectAll().execute(),
  ]);
  expect(stored).toContain('$argon2id$');
  for (const secret of [token, details.password, details.birthDate]) {
    expect(stored).not.toContain(secret);
  }
});

it('ends the session and closes its socket on sign-out', async () => {
  const guest = await night.guest();
  const live = await listen(night.server.url, guest.token, night.event.id);
  await live.next('joined');
  await guest.post('/auth/logout');
  expect(await live.closed).toBe(4401);
  expect(await outcome(guest.get('/me'))).toBe('unauthorized');
});

it('locks sign-in for 15 minutes after ten wrong passwords, but not open sessions', async () => {
  const {email, password} = night.manager;
  const tries = await Promise.all(
    Array.from({length: 13}, () =>
      outcome(post('/auth/login', {email, password: 'not this one'})),
    ),
  );
  expect(tries.filter(reason => reason === 'unauthorized')).toHaveLength(10);
  expect(await outcome(post('/auth/login', {email, password}))).toBe(
    'rate_limited',
  );
  expect(await outcome(night.manager.get('/me'))).toBe('ok');
  await night.server.advance(15 * MINUTE);
  expect(await outcome(post('/auth/login', {email, password}))).toBe('ok');
});

it.each([
  ['{"email":', 400],
  ['[]', 422],
  ['null', 422],
  ['"text"', 422],
  [JSON.stringify({...details, birthDate: '1990-02-30'}), 422],
  [JSON.stringify({...details, displayName: 'a\0b'}), 422],
  [JSON.stringify({...details, displayName: '🎉'.repeat(30)}), 201],
  [JSON.stringify({...details, displayName: '🎉'.repeat(31)}), 422],
  [JSON.stringify({padding: 'x'.repeat(70_000)}), 413],
])('answers sign-up body %# with its status', async (payload, status) => {
  const answer = await night.server.app.inject({
    method: 'POST',
    url: '/auth/signup',
    payload,
    headers: {'content-type': 'application/json'},
  });
  expect(answer.statusCode).toBe(status);
});

it('describes every route in the OpenAPI document', async () => {
  const {paths} = await createClient(night.server.url).get('/openapi.json');
  for (const {method, url, summary} of night.server.services.features.flatMap(
    feature => feature.routes,
  )) {
    expect(
      paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary,
    ).toBe(summary);
  }
});
