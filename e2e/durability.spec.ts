import type {QueueAnswer} from '@live-requests/domain/queue/schemas';
import {expect, pay, requestSong, test} from './support';

test('acknowledged requests and a paid boost survive kill -9', async ({
  night,
  server,
}) => {
  const [first, second] = await Promise.all([night.guest(), night.guest()]);
  const ask = (guest: typeof first, title: string) =>
    requestSong(guest, night.event, {title, artist: 'Daft Punk'});
  const boosted = await ask(first, 'One More Time');
  await pay(first, 'boost', boosted, 500);
  // Sent together, so that they may share a commit.
  const latest = await Promise.all([
    ask(first, 'Get Lucky'),
    ask(second, 'Around the World'),
    ask(second, 'Digital Love'),
  ]);

  await server.crash();
  await server.restart();

  const {queue} = await first.get<QueueAnswer>(
    `/events/${night.event.id}/requests`,
  );
  expect(queue.map(row => row.id).sort()).toEqual([boosted, ...latest].sort());
  expect(queue[0]).toMatchObject({id: boosted, boostCents: 500});
});
