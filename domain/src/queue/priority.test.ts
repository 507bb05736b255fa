import fc from 'fast-check';
import {expect, it} from 'vitest';
import {HOUR, MINUTE, toIso} from '../time';
import {inQueueOrder, placeInQueue, priorityAt} from './priority';

const now = Date.parse('2027-01-09T23:00:00Z');

it('decays to a floor that supporters stand on', () => {
  const request = {
    id: 'a',
    boostCents: 500,
    supporters: 3,
    createdAt: toIso(now),
  };
  expect(priorityAt(request, now + 10 * MINUTE)).toBe(6.5);
  expect(priorityAt(request, now + 5 * HOUR)).toBe(1);
});

it('orders by priority then age whatever order it is given, and agrees with each place', () => {
  const row = fc.record({
    id: fc.uuid(),
    boostCents: fc.constantFrom(0, 200, 500),
    supporters: fc.integer({min: 1, max: 3}),
    createdAt: fc.nat(60).map(minutes => toIso(now - minutes * MINUTE)),
  });
  fc.assert(
    fc.property(fc.uniqueArray(row, {selector: each => each.id}), rows => {
      const queue = inQueueOrder(rows, now);
      expect(inQueueOrder([...rows].reverse(), now)).toEqual(queue);
      queue.forEach((request, at) => {
        const next = queue[at + 1] ?? request;
        const lead = priorityAt(request, now) - priorityAt(next, now);
        expect(
          lead > 0 || (lead === 0 && request.createdAt <= next.createdAt),
        ).toBe(true);
        expect(placeInQueue(rows, request, now)).toBe(at + 1);
      });
    }),
    {seed: 1},
  );
});
