import AsyncStorage from '@react-native-async-storage/async-storage';
import {QueryStatus} from '@reduxjs/toolkit/query';
import {createTransform} from 'redux-persist';
import {api} from '../api/base';

type Cache = ReturnType<typeof api.reducer>;
type SavedCache = Pick<Cache, 'queries' | 'mutations' | 'provided'>;

/** Every answer that may be shown offline, also when its latest refetch failed or is under way. */
export const savedPart = ({queries, provided}: Cache): SavedCache => {
  const isUnsaved = (key: string): boolean =>
    Object.values(provided.tags.Unsaved ?? {}).some(keys =>
      (keys as string[]).includes(key),
    );
  const kept = Object.entries(queries).filter(
    ([key, entry]) => entry?.data !== undefined && !isUnsaved(key),
  );
  return {
    queries: Object.fromEntries(
      kept.map(([key, entry]) => [
        key,
        {...entry, status: QueryStatus.fulfilled, error: undefined},
      ]),
    ) as Cache['queries'],
    mutations: {},
    // A cache key spells out its arguments, so the index is rebuilt from kept keys only.
    provided: {
      tags: {} as Cache['provided']['tags'],
      keys: Object.fromEntries(
        Object.entries(provided.keys).filter(([key]) =>
          kept.some(([keptKey]) => keptKey === key),
        ),
      ),
    },
  };
};

export const persistence = {
  key: 'live-requests',
  storage: AsyncStorage,
  whitelist: [api.reducerPath],
  // A busy queue changes many times a second, and saving it blocks the screen.
  throttle: 1000,
  // The default gives up on a slow read, and then saves over what was there.
  timeout: 0,
  transforms: [
    createTransform(savedPart, null, {whitelist: [api.reducerPath]}),
  ],
};
