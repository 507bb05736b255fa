import type {
  MyRequest,
  QueueAnswer,
  RequestStatus,
} from '@live-requests/domain/queue/schemas';
import {withMine, withRows} from './queueState';

const row = (id: string, status: RequestStatus, version = 1): MyRequest => ({
  id,
  status,
  version,
  eventId: 'event-1',
  userId: null,
  title: id,
  artist: 'Robyn',
  note: '',
  boostCents: 0,
  supporters: 1,
  createdAt: '2027-01-01T22:00:00.000Z',
  asked: true,
  usesSlot: true,
  withdrawn: false,
  paidCents: 0,
  refundedCents: 0,
});

const list: QueueAnswer = {
  version: 1,
  now: '2027-01-01T22:05:00.000Z',
  queue: [row('a', 'queued'), row('b', 'queued')],
  playing: row('c', 'playing'),
  mine: [row('a', 'playing', 3)],
};

test('a row that starts playing leaves the line, and the others are untouched', () => {
  const next = withRows(list, [row('a', 'playing'), row('c', 'played')]);
  expect(next.playing?.id).toBe('a');
  expect(next.queue).toHaveLength(1);
  expect(next.queue[0]).toBe(list.queue[1]);
});

test('a song that is put back stops playing and joins the line', () => {
  const next = withRows(list, [row('c', 'queued')]);
  expect(next.playing).toBeNull();
  expect(next.queue.map(({id}) => id)).toEqual(['a', 'b', 'c']);
});

test('a late answer does not undo a newer frame', () => {
  expect(withMine(list, row('a', 'queued', 2))).toBe(list);
  expect(withMine(list, row('a', 'played', 4)).mine).toEqual([
    row('a', 'played', 4),
  ]);
});
