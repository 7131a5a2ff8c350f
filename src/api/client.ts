import { type AxiosAdapter, type AxiosRequestConfig, create } from 'axios';

import { ApiError, convertAxiosError } from './apiError';

const REQUEST_TIMEOUT_MS = 30_000;

export interface ApiClient {
  /** Resolves with the response body, or rejects with an ApiError. */
  request<Body>(config: AxiosRequestConfig): Promise<Body>;
}

/** A client that is bound to one session, so it never sends another account's token. */
export interface AuthorizedApiClient extends ApiClient {
  getToken(): string;
}

export function createApiClient(baseUrl: string, adapter?: AxiosAdapter): ApiClient {
  const instance = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  return {
    async request<Body>(config: AxiosRequestConfig) {
      try {
        return (await instance.request<Body>(config)).data;
      } catch (error) {
        throw convertAxiosError(error);
      }
    },
  };
}

export function authorizeApiClient(
  client: ApiClient,
  session: { getToken: () => string; onUnauthorized: (error: ApiError) => void },
): AuthorizedApiClient {
  return {
    getToken: session.getToken,
    async request<Body>(config: AxiosRequestConfig) {
      const headers = Object.assign({}, config.headers, {
        Authorization: `Bearer ${session.getToken()}`,
      });
      try {
        return await client.request<Body>({ ...config, headers });
      } catch (error) {
        if (error instanceof ApiError && error.status === 401) session.onUnauthorized(error);
        throw error;
      }
    },
  };
}
