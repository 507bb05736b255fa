import {HOUR, MINUTE} from '@live-requests/domain/time';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {pay, requestSong} from '../../../harness/scene';
import {localProvider} from '../payments/provider';
import {outcome, useNight} from '../testing/useNight';

const provider = {...localProvider};
const night = useNight({provider});
const ask = (guest, title) =>
  requestSong(guest, night.event, {title, artist: 'Artist'});
const queue = async () =>
  (await night.manager.get(`/events/${night.event.id}/requests`)).queue;
const payment = async id =>
  (await night.manager.get(`/payments/${id}`)).payment;
const open = async (guest, refId, amountCents = 500) =>
  (await guest.post('/payments', {kind: 'boost', refId, amountCents})).payment
    .id;
const confirm = (guest, id, receipt = 'local:paid') =>
  guest.post(`/payments/${id}/confirm`, {receipt});

it('counts a boost once, only when paid and at a tier', async () => {
  const guest = await night.guest();
  const [id, newer] = [await ask(guest, 'One'), await ask(guest, 'Two')];
  expect(await outcome(open(guest, id, 499))).toBe('price');
  expect(await outcome(open(await night.guest(), id))).toBe('forbidden');
  expect(
    (await confirm(guest, await open(guest, id), 'local:failed')).payment
      .status,
  ).toBe('failed');
  expect((await queue())[0].id).toBe(newer);
  const paymentId = await open(guest, id);
  await Promise.all([confirm(guest, paymentId), confirm(guest, paymentId)]);
  expect((await queue())[0]).toMatchObject({id, boostCents: 500});
});

it('expires a payment after 15 minutes and refunds money that comes later', async () => {
  const guest = await night.guest();
  const id = await open(guest, await ask(guest, 'One'));
  await night.server.advance(16 * MINUTE);
  expect((await payment(id)).status).toBe('expired');
  expect((await confirm(guest, id)).payment).toMatchObject({
    status: 'refunded',
    refundedCents: 500,
  });
  expect((await queue())[0].boostCents).toBe(0);
});

it('refunds in parts up to the amount, and retries a refund the provider failed', async () => {
  const guest = await night.guest();
  const id = await pay(guest, 'boost', await ask(guest, 'One'), 500);
  const giveBack = amountCents =>
    outcome(night.manager.post(`/payments/${id}/refunds`, {amountCents}));
  expect([
    await giveBack(200),
    await giveBack(301),
    await giveBack(300),
  ]).toEqual(['ok', 'invalid', 'ok']);
  expect((await payment(id)).status).toBe('refunded');
  let sent = 0;
  provider.refund = () => Promise.reject(new Error('the provider is down'));
  await night.server.advance(0);
  provider.refund = async ({amountCents}) => {
    sent += amountCents;
  };
  await night.server.advance(MINUTE);
  await night.server.advance(MINUTE);
  expect(sent).toBe(500);
});

it('accounts for every request and cent over a 12-hour night', async () => {
  await night.manager.patch(`/events/${night.event.id}`, {
    endsAt: new Date(Date.now() + 12 * HOUR).toISOString(),
  });
  const guests = await Promise.all([1, 2, 3, 4, 5].map(() => night.guest()));
  const step = fc.record({
    move: fc.constantFrom(
      'ask',
      'ask',
      'ask',
      'boost',
      'boost',
      'boost',
      'support',
      'withdraw',
      'play',
      'skip',
      'reject',
      'requeue',
    ),
    who: fc.nat(4),
    pick: fc.nat(1000),
  });
  const ids = new Set<string>();
  // Concurrent steps land in any order, so one kept boost is made certain.
  const opener = await ask(guests[0], 'Opener');
  await pay(guests[0], 'boost', opener, 500);
  await night.manager.post(`/requests/${opener}/finish`);
  ids.add(opener);
  const take = async ({move, who, pick}) => {
    const id = [...ids].slice(-4)[pick % 4] ?? 'none';
    if (move === 'ask') ids.add(await ask(guests[who], `Song ${pick % 80}`));
    else if (move === 'boost') await pay(guests[who], 'boost', id, 500);
    else
      await (
        ['support', 'withdraw'].includes(move) ? guests[who] : night.manager
      ).post(`/requests/${id}/${move}`);
  };
  for (const steps of fc.sample(fc.array(step, {minLength: 4, maxLength: 4}), {
    seed: 12,
    numRuns: 144,
  })) {
    expect(
      await Promise.all(steps.map(each => outcome(take(each)))),
    ).not.toContain('internal');
    await night.server.advance(5 * MINUTE);
  }
  const {db} = night.server.services;
  const requests = await db.selectFrom('song_requests').selectAll().execute();
  expect(requests.map(row => row.id).sort()).toEqual([...ids].sort());
  expect(
    requests.filter(row => ['queued', 'playing'].includes(row.status)),
  ).toEqual([]);
  const captured = await db
    .selectFrom('payments')
    .selectAll()
    .where('capturedAt', 'is not', null)
    .execute();
  expect(new Set(captured.map(row => row.status))).toEqual(
    new Set(['paid', 'refunded']),
  );
  for (const row of requests) {
    const kept = captured
      .filter(each => each.refId === row.id)
      .reduce((sum, each) => sum + each.amountCents - each.refundedCents, 0);
    expect(kept).toBe(row.status === 'played' ? row.boostCents : 0);
  }
}, 60_000);
