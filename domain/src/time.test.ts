import {expect, it} from 'vitest';
import {instantAt, toIso, venueDay} from './time';

it('counts the small hours as the night before', () => {
  expect(venueDay(Date.parse('2027-01-10T05:59:00Z'), 'Europe/London')).toBe(
    '2027-01-09',
  );
  expect(venueDay(Date.parse('2027-01-10T06:00:00Z'), 'Europe/London')).toBe(
    '2027-01-10',
  );
});

it('finds a wall-clock time across a clock change', () => {
  expect(toIso(instantAt('2027-03-28T06:00', 'Europe/Berlin'))).toBe(
    '2027-03-28T04:00:00.000Z',
  );
  expect(toIso(instantAt('2027-03-28T02:30', 'Europe/Berlin'))).toBe(
    '2027-03-28T01:30:00.000Z',
  );
});
