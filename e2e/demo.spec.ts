import type {SessionAnswer} from '@live-requests/domain/accounts/schemas';
import {createClient} from '../harness/client';
import {startDaemon} from '../harness/daemon';
import {expect, test} from './support';

test('npm run demo prints sign-ins that work, and stops cleanly', async () => {
  const {PATH, HOME} = process.env;
  const demo = await startDaemon(
    'npm',
    ['run', 'demo'],
    /Join link +(\S+)\/j\/(\w+)[^]*Ctrl\+C/,
    {env: {PATH, HOME}},
  );
  const [, url = '', code] = demo.ready;

  const signIns = [...demo.output().matchAll(/(\S+@example\.com) +(\S+)/g)];
  expect(signIns).toHaveLength(5);
  const sessions = await Promise.all(
    signIns.map(([, email, password]) =>
      createClient(url).post<SessionAnswer>('/auth/login', {email, password}),
    ),
  );
  const guest = createClient(url, sessions.at(-1)?.token);
  expect(await guest.post('/events/join', {code})).toMatchObject({
    event: {status: 'live'},
  });

  expect(await demo.end('SIGINT')).toBe(0);
  await expect(fetch(`${url}/health`)).rejects.toThrow();
});
