import type {MeAnswer} from '@live-requests/domain/venues/schemas';
import {accountApi} from '../api/account';

/** The signed-in user with their roles and venues. It reads the cache, so any row may call it. */
export const useMe = (): MeAnswer | undefined =>
  accountApi.endpoints.me.useQueryState(undefined, {
    selectFromResult: ({data}) => ({data}),
  }).data;
