// Sets a scene through the real API, for browser tests, benchmarks and the demo.
import {randomBytes} from 'node:crypto';
import type {SessionAnswer} from '@live-requests/domain/accounts/schemas';
import type {
  EventInput,
  VenueEvent,
} from '@live-requests/domain/events/schemas';
import type {PaymentKind} from '@live-requests/domain/payments/schemas';
import type {Role} from '@live-requests/domain/venues/roles';
import type {Venue, VenueInput} from '@live-requests/domain/venues/schemas';
import {createClient, type Client} from './client';

const hourMs = 3_600_000;

export interface Account extends Client {
  id: string;
  displayName: string;
  email: string;
  password: string;
  token: string;
}

/** An event as its manager sees it. */
export type ClubEvent = VenueEvent & {joinCode: string};

export interface Night {
  manager: Account;
  venue: Venue;
  event: ClubEvent;
  /** A new account that has joined the event. */
  guest(displayName?: string): Promise<Account>;
  /** A new account with that role at the venue. */
  hire(role: Role, displayName?: string): Promise<Account>;
}

export async function signUp(
  serverUrl: string,
  displayName = 'Guest',
  email = `${randomBytes(6).toString('hex')}@example.com`,
): Promise<Account> {
  const password = randomBytes(9).toString('base64url');
  const {token, user} = await createClient(serverUrl).post<SessionAnswer>(
    '/auth/signup',
    {email, password, displayName, birthDate: '1995-06-15'},
  );
  const client = createClient(serverUrl, token);
  return {...client, id: user.id, displayName, email, password, token};
}

export async function openVenue(
  manager: Account,
  details: Partial<VenueInput> = {},
): Promise<Venue> {
  const {venue} = await manager.post<{venue: Venue}>('/venues', {
    name: 'The Basement',
    city: 'Chicago',
    geo: {lat: 41.88, lng: -87.63},
    currency: 'USD',
    timeZone: 'America/Chicago',
    ...details,
  });
  return venue;
}

/** Makes an event that starts now and runs for six hours, and takes it live. */
export async function goLive(
  manager: Account,
  venue: Venue,
  details: Partial<EventInput> = {},
): Promise<ClubEvent> {
  const draft = await manager.post<{event: ClubEvent}>(
    `/venues/${venue.id}/events`,
    {
      title: 'Friday Night',
      startsAt: new Date().toISOString(),
      endsAt: new Date(Date.now() + 6 * hourMs).toISOString(),
      ...details,
    },
  );
  const live = await manager.patch<{event: ClubEvent}>(
    `/events/${draft.event.id}`,
    {status: 'live'},
  );
  return live.event;
}

/** A new manager's new venue, with a live event. */
export async function startNight(
  serverUrl: string,
  details: {venue?: Partial<VenueInput>; event?: Partial<EventInput>} = {},
): Promise<Night> {
  const manager = await signUp(serverUrl, 'Manager');
  const venue = await openVenue(manager, details.venue);
  const event = await goLive(manager, venue, details.event);
  return {
    manager,
    venue,
    event,
    async guest(displayName) {
      const guest = await signUp(serverUrl, displayName);
      await guest.post('/events/join', {code: event.joinCode});
      return guest;
    },
    async hire(role, displayName = `The ${role}`) {
      const member = await signUp(serverUrl, displayName);
      const {email} = member;
      await manager.post(`/venues/${venue.id}/staff`, {email, role});
      return member;
    },
  };
}

/** Requests a song, and gives the request's id. */
export async function requestSong(
  guest: Account,
  event: ClubEvent,
  song: {title: string; artist: string; note?: string},
): Promise<string> {
  const {request} = await guest.post<{request: {id: string}}>(
    `/events/${event.id}/requests`,
    song,
  );
  return request.id;
}

/** Pays with the local billing provider, and gives the payment's id. */
export async function pay(
  guest: Account,
  kind: PaymentKind,
  refId: string,
  amountCents: number,
): Promise<string> {
  const {payment} = await guest.post<{payment: {id: string}}>('/payments', {
    kind,
    refId,
    amountCents,
  });
  await guest.post(`/payments/${payment.id}/confirm`, {receipt: 'local:paid'});
  return payment.id;
}
