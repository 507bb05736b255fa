import {
  messageOf,
  REASONS,
  type Problem,
  type Reason,
} from '@live-requests/domain/reasons';
import {isAxiosError} from 'axios';

/** Every failure a screen sees: the server's refusals, plus the two it never hears of. */
export interface ApiError extends Omit<Problem, 'reason'> {
  reason: Reason | 'offline' | 'timeout';
}

export const OFFLINE: ApiError = {
  reason: 'offline',
  message: "Can't reach the server. Check your connection.",
};

export const TIMEOUT: ApiError = {
  reason: 'timeout',
  message: 'The server is taking too long to answer.',
};

const KNOWN = new Set<unknown>([...Object.keys(REASONS), 'offline', 'timeout']);

const isApiError = (value: unknown): value is ApiError =>
  KNOWN.has((value as Partial<ApiError> | null | undefined)?.reason);

const plain = (reason: Reason): ApiError => ({
  reason,
  message: messageOf(reason),
});

export const toApiError = (failure: unknown): ApiError => {
  if (!isAxiosError(failure)) {
    return isApiError(failure) ? failure : plain('internal');
  }
  if (!failure.response) {
    return failure.code === 'ETIMEDOUT' ? TIMEOUT : OFFLINE;
  }
  // Anything but a refusal of ours comes from a proxy or a Wi-Fi sign-in page.
  const body: unknown = failure.response.data;
  return isApiError(body) ? body : plain('unavailable');
};

/** The server may never have decided, so the same send is worth trying again. */
export const isRetryable = ({reason}: ApiError): boolean =>
  ['offline', 'timeout', 'internal', 'unavailable'].includes(reason);
