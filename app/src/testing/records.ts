import type {User} from '@live-requests/domain/accounts/schemas';
import type {VenueEvent} from '@live-requests/domain/events/schemas';
import type {Payment} from '@live-requests/domain/payments/schemas';
import type {Venue} from '@live-requests/domain/venues/schemas';

export const CANNED_TOKEN = 'canned-token';

export const aUser = (changes: Partial<User> = {}): User => ({
  id: 'user-1',
  displayName: 'Guest One',
  email: 'guest@example.com',
  platformRole: 'patron',
  suspended: false,
  createdAt: '2027-01-01T12:00:00.000Z',
  ...changes,
});

export const aVenue = (changes: Partial<Venue> = {}): Venue => ({
  id: 'venue-1',
  name: 'The Cellar',
  city: 'Leeds',
  geo: {lat: 53.8, lng: -1.55},
  currency: 'USD',
  timeZone: 'Europe/London',
  ownerId: null,
  partner: true,
  boostTiers: [200, 500, 1000, 2000],
  shoutoutTiers: [0, 500, 1500],
  cooldownMinutes: 60,
  liveEventId: 'event-1',
  ...changes,
});

export const anEvent = (changes: Partial<VenueEvent> = {}): VenueEvent => ({
  id: 'event-1',
  venueId: 'venue-1',
  venueName: 'The Cellar',
  city: 'Leeds',
  timeZone: 'Europe/London',
  title: 'Friday Night',
  startsAt: '2027-01-08T22:00:00.000Z',
  endsAt: '2027-01-09T04:00:00.000Z',
  status: 'live',
  requestsOpen: true,
  ...changes,
});

export const aPayment = (changes: Partial<Payment> = {}): Payment => ({
  id: 'payment-1',
  venueId: 'venue-1',
  providerId: null,
  kind: 'boost',
  refId: 'request-1',
  amountCents: 500,
  refundedCents: 0,
  refundReason: null,
  currency: 'USD',
  status: 'open',
  test: true,
  createdAt: '2027-01-08T23:00:00.000Z',
  expiresAt: '2027-01-08T23:15:00.000Z',
  ...changes,
});
