import type {
  SessionAnswer,
  SignInInput,
  SignUpInput,
} from '@live-requests/domain/accounts/schemas';
import type {ServerInfo} from '@live-requests/domain/serverInfo';
import type {MeAnswer} from '@live-requests/domain/venues/schemas';
import {api} from './base';
import {refetchOn} from './frames';
import {call, post, type Call} from './http';

// A wrong password's 401 says nothing about the session in use, so none is sent.
const unsigned = (request: Call): Call => ({
  ...request,
  headers: {Authorization: false},
});

// Plain calls, so that no password, birth date or token passes through the store.
export const signIn = (input: SignInInput): Promise<SessionAnswer> =>
  call(unsigned(post('/auth/login', input)));

export const signUp = (input: SignUpInput): Promise<SessionAnswer> =>
  call(unsigned(post('/auth/signup', input)));

export const revokeToken = (token: string): Promise<void> =>
  call({...post('/auth/logout'), headers: {Authorization: `Bearer ${token}`}});

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    me: build.query<MeAnswer, void>({query: () => '/me', providesTags: ['Me']}),
    serverInfo: build.query<ServerInfo, void>({query: () => '/server'}),
  }),
});

export const {useMeQuery, useServerInfoQuery} = accountApi;

refetchOn('account:update', () => ['Me', 'Venue', 'Event']);
refetchOn('venue:update', ({venueId}) => ['Me', {type: 'Venue', id: venueId}]);
