import {DAY, SECOND} from '@live-requests/domain/time';
import type {UnknownAction} from '@reduxjs/toolkit';
import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {REHYDRATE} from 'redux-persist';
import {toApiError, type ApiError} from './errors';
import {call, type Call} from './http';

const baseQuery: BaseQueryFn<string | Call, unknown, ApiError> = (
  request,
  {signal},
) =>
  call({
    ...(typeof request === 'string' ? {url: request} : request),
    signal,
  }).then(
    data => ({data: data ?? null}),
    (failure: unknown) => ({error: toApiError(failure)}),
  );

/** Features add their endpoints with `injectEndpoints`, and tags with `enhanceEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Me', 'Venue', 'Event', 'Events', 'LiveList', 'Unsaved'],
  keepUnusedDataFor: DAY / SECOND,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // One slow call must not hold up the refetch of a live list.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action: UnknownAction, {reducerPath}) =>
    action.type === REHYDRATE
      ? (action.payload as Record<string, never> | undefined)?.[reducerPath]
      : undefined,
  endpoints: () => ({}),
});

/** Spread into an endpoint whose answers are never written to the device: searches, positions, secrets. */
export const UNSAVED = {
  providesTags: ['Unsaved'],
  keepUnusedDataFor: 30,
} as const;

/** What `QueryState` and `useRefresh` need of a query hook's result. */
export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}
