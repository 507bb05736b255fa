import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import type {QueryResult} from '../api/base';

/** Refetches when the screen is returned to, and gives the `onRefresh` for pulling down. */
export const useRefresh = (
  ...queries: QueryResult<unknown>[]
): (() => Promise<unknown>) => {
  const latest = useRef(queries);
  latest.current = queries;
  const wasLeft = useRef(false);

  const refetch = useCallback(
    () =>
      Promise.all(
        latest.current.map(query => query.isUninitialized || query.refetch()),
      ),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (wasLeft.current) {
        void refetch();
      }
      return () => {
        wasLeft.current = true;
      };
    }, [refetch]),
  );

  return refetch;
};
