import {formatAgo, formatDuration, formatSpan, formatTime} from './time';

test("times follow the venue's clock, across a clock change", () => {
  expect(formatTime('2027-01-09T00:05:00Z', 'Asia/Kolkata')).toBe('05:35');
  expect(
    formatSpan('2027-03-27T22:00:00Z', '2027-03-28T03:00:00Z', 'Europe/London'),
  ).toBe('Sat 27 Mar, 22:00 – 04:00');
  expect(
    formatSpan('2027-01-08T22:00:00Z', '2027-01-10T04:00:00Z', 'UTC'),
  ).toBe('Fri 8 Jan, 22:00 – Sun 10 Jan, 04:00');
});

test('durations read naturally and are never negative', () => {
  expect([-5, 59, 60, 125].map(n => formatDuration(n * 60_000))).toEqual([
    '0 min',
    '59 min',
    '1 h',
    '2 h 5 min',
  ]);
  expect([-9, 12, 4320].map(n => formatAgo(0, n * 60_000))).toEqual([
    'just now',
    '12 min ago',
    '3 days ago',
  ]);
});
