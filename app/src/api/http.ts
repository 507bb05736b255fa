import axios, {type AxiosError, type AxiosRequestConfig} from 'axios';
import {serverAddress} from '../services/device/serverAddress';
import {toApiError, type ApiError} from './errors';

export const SEND_TIMEOUT_MS = 15_000;

export interface Call extends AxiosRequestConfig {
  /** Sent as `Idempotency-Key`; `useSend` supplies it. */
  key?: string;
}

interface Credentials {
  token: string;
  onRefused(error: ApiError): void;
}

let credentials: Credentials | null = null;

/** Signs every later call, and hears of the ones that are refused. */
export const setCredentials = (next: Credentials | null): void => {
  credentials = next;
};

export const currentToken = (): string | null => credentials?.token ?? null;

export const http = axios.create({
  timeout: SEND_TIMEOUT_MS,
  transitional: {clarifyTimeoutError: true},
});

http.interceptors.request.use(config => {
  config.baseURL = serverAddress();
  if (credentials) {
    config.headers.set('Authorization', `Bearer ${credentials.token}`, false);
  }
  return config;
});

http.interceptors.response.use(undefined, (failure: AxiosError) => {
  const error = toApiError(failure);
  // A late 401 for an earlier session must not end this one.
  if (failure.config?.headers.Authorization === `Bearer ${currentToken()}`) {
    credentials?.onRefused(error);
  }
  return Promise.reject(error);
});

/** Resolves to the answer's body, or rejects with an `ApiError`. */
export const call = async <Answer>({key, ...config}: Call): Promise<Answer> => {
  const headers = {...config.headers, ...(key && {'Idempotency-Key': key})};
  return (await http.request<Answer>({...config, headers})).data;
};

/** The body is `{}` by default, since some clients give an empty POST a form's content type. */
export const post = (url: string, data: unknown = {}, key?: string): Call => ({
  method: 'POST',
  url,
  data,
  key,
});
