import type {ReactElement, ReactNode} from 'react';
import type {QueryResult} from '../../api/base';
import {isRetryable, toApiError} from '../../api/errors';
import {EmptyState} from '../feedback/EmptyState';
import {ErrorState} from '../feedback/ErrorState';
import {LoadingState} from '../feedback/LoadingState';

type Props<Data> = {
  query: QueryResult<Data>;
  /** Shown in place of the children when `isEmpty` says so. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children?: (data: Data) => ReactNode;
};

/** Cached data outlasts a lost connection, but not the server's refusal to show it. */
export const usableData = <Data,>({
  data,
  error,
}: QueryResult<Data>): Data | undefined =>
  error && ['forbidden', 'not_found'].includes(toApiError(error).reason)
    ? undefined
    : data;

/** Loading, error, empty or the data. Without children it serves as a list's `empty`. */
export const QueryState = <Data,>({
  query,
  empty,
  isEmpty,
  children,
}: Props<Data>): ReactElement => {
  const data = usableData(query);
  if (data !== undefined) {
    return <>{!children || isEmpty?.(data) ? empty : children(data)}</>;
  }
  if (!query.error) {
    return <LoadingState />;
  }
  const error = toApiError(query.error);
  return isRetryable(error) || error.reason === 'rate_limited' ? (
    <ErrorState
      offline={error.reason === 'offline'}
      message={error.message}
      retrying={query.isFetching}
      onRetry={query.refetch}
    />
  ) : (
    <EmptyState
      picture={error.reason === 'not_found' ? 'search' : 'shield'}
      title={error.message}
    />
  );
};
