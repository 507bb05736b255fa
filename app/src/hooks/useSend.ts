import {useRef, useState} from 'react';
import {isRetryable, toApiError, type ApiError} from '../api/errors';
import {randomKey} from '../services/device/randomKey';
import {useOnline} from './useOnline';

/** A promise, or what a mutation's trigger returns. */
export type Sending<Result> =
  {unwrap(): Promise<Result>} | (Promise<Result> & {unwrap?: undefined});

export interface SendOptions<Draft, Result> {
  onSuccess?(result: Result, draft: Draft): void;
  /** Return true when the error has been shown some other way. */
  onError?(error: ApiError, draft: Draft): boolean | void;
}

export interface SendState {
  sending: boolean;
  offline: boolean;
  error: ApiError | null;
  /** No answer came, so sending the same draft again is safe and may work. */
  canRetry: boolean;
}

export interface Send<Draft> extends SendState {
  send(draft: Draft): Promise<void>;
  clearError(): void;
}

export const outcomeOf = <Result>(sending: Sending<Result>): Promise<Result> =>
  sending.unwrap ? sending.unwrap() : sending;

/**
 * One send at a time. An unchanged draft keeps its idempotency key until it
 * succeeds, so a Retry after a lost reply doubles nothing.
 */
export const useSend = <Draft = void, Result = unknown>(
  action: (draft: Draft, key: string) => Sending<Result>,
  {onSuccess, onError}: SendOptions<Draft, Result> = {},
): Send<Draft> => {
  const offline = !useOnline();
  const [sending, setSending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  // State would lag behind the second tap of a double tap.
  const busy = useRef(false);
  const attempt = useRef<{text: string; key: string} | null>(null);

  const send = async (draft: Draft): Promise<void> => {
    if (busy.current) {
      return;
    }
    const text = JSON.stringify([draft]);
    if (attempt.current?.text !== text) {
      attempt.current = {text, key: randomKey()};
    }
    busy.current = true;
    setSending(true);
    setError(null);
    try {
      const result = await outcomeOf(action(draft, attempt.current.key));
      attempt.current = null;
      onSuccess?.(result, draft);
    } catch (failure) {
      const refusal = toApiError(failure);
      setError(onError?.(refusal, draft) ? null : refusal);
    } finally {
      busy.current = false;
      setSending(false);
    }
  };

  return {
    send,
    sending,
    offline,
    error,
    canRetry: error !== null && isRetryable(error),
    clearError: () => setError(null),
  };
};
