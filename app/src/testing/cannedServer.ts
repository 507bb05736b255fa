import {
  messageOf,
  statusOf,
  type Problem,
  type Reason,
} from '@live-requests/domain/reasons';
import {AxiosError, type AxiosResponse} from 'axios';
import {http} from '../api/http';
import {anEvent, aUser, aVenue, CANNED_TOKEN} from './records';

export interface SeenCall {
  /** As in `POST /auth/login`. */
  route: string;
  body: Record<string, unknown>;
  params: Record<string, unknown>;
  key?: string;
  authorization?: string;
}

type Answer = object | ((call: SeenCall) => unknown);
export type Answers = Record<string, Answer>;

export interface CannedServer {
  /** Change these to change what later calls get. */
  answers: Answers;
  callsTo(route: string): SeenCall[];
}

export const refuse =
  (reason: Reason, details: Partial<Problem> = {}) =>
  (): never => {
    const data = {reason, message: messageOf(reason), ...details};
    const response = {status: statusOf(reason), data} as AxiosResponse;
    throw new AxiosError(reason, undefined, undefined, undefined, response);
  };

export const timeOut = (): never => {
  throw new AxiosError('timeout', 'ETIMEDOUT');
};

export const unreachable = (): never => {
  throw new AxiosError('Network Error', 'ERR_NETWORK');
};

/** A guest who has joined the one live event. */
const usualAnswers = (): Answers => {
  const [user, venue, event] = [aUser(), aVenue(), anEvent()];
  return {
    'GET /server': {linkBase: 'https://club.test', billing: 'local'},
    'POST /auth/signup': {token: CANNED_TOKEN, user},
    'POST /auth/login': {token: CANNED_TOKEN, user},
    'POST /auth/logout': {},
    'GET /me': {user, roles: [], venues: []},
    'GET /me/events': {events: [event]},
    'GET /events': {events: [event]},
    'GET /venues': {venues: [venue]},
    'POST /events/join': {event},
    [`GET /events/${event.id}`]: {event, venue, role: null, joined: true},
    [`GET /venues/${venue.id}`]: {venue, liveEvent: event, role: null},
  };
};

/** Answers the app's axios instance from a table. A route that is not in it gets `not_found`. */
export const serveCanned = (extra: Answers = {}): CannedServer => {
  const answers = {...usualAnswers(), ...extra};
  const calls: SeenCall[] = [];
  http.defaults.adapter = async config => {
    const call: SeenCall = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
      params: config.params ?? {},
      key: config.headers['Idempotency-Key'],
      authorization: config.headers.toJSON().Authorization as string,
    };
    calls.push(call);
    const answer = answers[call.route] ?? refuse('not_found');
    try {
      const data = typeof answer === 'function' ? await answer(call) : answer;
      const body = JSON.stringify(data ?? null);
      return {data: body, status: 200, statusText: 'OK', headers: {}, config};
    } catch (failure) {
      throw Object.assign(failure as AxiosError, {config});
    }
  };
  return {
    answers,
    callsTo: route => calls.filter(call => call.route === route),
  };
};
