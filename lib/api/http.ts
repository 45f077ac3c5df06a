import { AxiosError, create, isAxiosError } from 'axios';

import { setOffline } from '@/lib/stores/connectivity';
import { expireSession, useSessionStore } from '@/lib/stores/session';

import { ApiError } from './errors';
import type { Error as ErrorBody } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;
/** A proxy sends these, without an error code, when the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The value of `performance.now()` at which `timeout` elapses. */
    deadlineMs?: number;
  }
}

/** Rejects with `ApiError`. Startup sets its `baseURL`; requests go through `apiClient`. */
export const http = create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { Accept: 'application/json' },
  transitional: { clarifyTimeoutError: true },
});

function getAuthorization(): string | undefined {
  const { session } = useSessionStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

/** React Native on Android reports an elapsed `timeout` as an ordinary network error. */
function isTimeout({ code, config }: AxiosError): boolean {
  return code === AxiosError.ETIMEDOUT || performance.now() >= (config?.deadlineMs ?? Infinity);
}

function toApiError(error: AxiosError<Partial<ErrorBody> | null>): ApiError {
  const { message, response } = error;
  if (!response) return new ApiError(isTimeout(error) ? 'timeout' : 'offline', message);
  const { data, status } = response;
  if (data?.code) return new ApiError(data.code, data.message ?? message, data);
  return new ApiError(GATEWAY_STATUSES.includes(status) ? 'offline' : 'internal', message);
}

http.interceptors.request.use(
  (config) => {
    config.deadlineMs = performance.now() + (config.timeout ?? REQUEST_TIMEOUT_MS);
    if (!config.headers.get('Authorization')) {
      config.headers.set('Authorization', getAuthorization());
      config.headers.set('X-On-Behalf-Of', useSessionStore.getState().actingAgent?.id);
    }
    return config;
  },
  null,
  // An asynchronous interceptor could read the credentials of an account that signed in later.
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    setOffline(false);
    return response;
  },
  (error: unknown) => {
    if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
    const apiError = toApiError(error);
    if (apiError.code !== 'timeout') setOffline(apiError.code === 'offline');
    // A late 401 for an earlier session must not end the current one.
    const authorization = error.config?.headers.get('Authorization');
    if (
      apiError.code === 'unauthenticated' &&
      authorization &&
      authorization === getAuthorization()
    )
      expireSession();
    throw apiError;
  },
);
