import type {BoothRequest} from '@live-requests/domain/queue/schemas';
import {
  arrange,
  keepPositions,
  rankQueue,
  staleIds,
  type Slot,
} from './arrange';

const NOW = Date.parse('2027-01-09T23:00:00.000Z');
const row = (
  title: string,
  minutes: number,
  more: Partial<BoothRequest> = {},
): BoothRequest => ({
  id: title,
  title,
  artist: 'Beyoncé',
  userId: null,
  eventId: 'event-1',
  boostCents: 0,
  supporters: 1,
  status: 'queued',
  createdAt: new Date(NOW - minutes * 60_000).toISOString(),
  note: '',
  notes: [],
  walkUp: false,
  inLibrary: false,
  bpm: null,
  musicalKey: null,
  ...more,
});
const old = row('Halo', 50);
const paid = row('Formation', 40, {boostCents: 500});
const wanted = row('Crazy in Love', 1, {supporters: 3});
const ranked = rankQueue([old, wanted, paid], NOW);
const places = (slots: Slot[]) =>
  slots.map(({rank, request}) => `${rank} ${request.title}`);

test('each view reorders the rows and keeps their ranks', () => {
  expect(places(arrange(ranked, 'wanted', ''))).toEqual([
    '2 Crazy in Love',
    '1 Formation',
    '3 Halo',
  ]);
  expect(places(arrange(ranked, 'waiting', ''))).toEqual([
    '3 Halo',
    '1 Formation',
    '2 Crazy in Love',
  ]);
});

test('search ignores case, accents and word order', () => {
  expect(places(arrange(ranked, 'priority', ' BEYONCE halo'))).toEqual([
    '3 Halo',
  ]);
});

test('held rows keep their positions when one leaves and another arrives', () => {
  const live = rankQueue(
    [old, wanted, row('Cuff It', 0, {boostCents: 900})],
    NOW,
  );
  expect(places(keepPositions(ranked, live))).toEqual([
    'null Formation',
    '2 Crazy in Love',
    '3 Halo',
    '1 Cuff It',
  ]);
});

test('only old rows with no boost and no promise are stale', () => {
  const cued = row('Sorry', 60, {upNext: true});
  expect(staleIds(rankQueue([old, paid, wanted, cued], NOW), NOW)).toEqual([
    'Halo',
  ]);
});
