import type { AxiosRequestConfig } from 'axios';

import type { Operation } from '../domain/operations';
import type { TableName } from '../domain/records';
import { ApiError } from './apiError';
import type { ApiClient } from './client';
import type { components } from './schema.gen';

type Schemas = components['schemas'];

export type OperationResult = Schemas['OperationResult'];
export type SyncStatus = Schemas['SyncStatus'];
export type PullPage = Schemas['PullResponse'];

export const MAX_PUSH_OPERATIONS = 1000;

/** A captive portal or a proxy can answer 200 with a page of its own, which counts as no response. */
async function requestWithField<Body>(
  api: ApiClient,
  field: keyof Body & string,
  config: AxiosRequestConfig,
) {
  const body = await api.request<Body | null>(config);
  if (body?.[field] === undefined)
    throw new ApiError('NETWORK', `response of ${config.url} lacks ${field}`);
  return body;
}

export async function pushOperations(
  api: ApiClient,
  operations: readonly Operation[],
  signal?: AbortSignal,
): Promise<OperationResult[]> {
  const { results } = await requestWithField<Schemas['PushResponse']>(api, 'results', {
    method: 'POST',
    url: '/sync/push',
    data: { operations },
    signal,
  });
  return results;
}

export function fetchSyncStatus(api: ApiClient, signal?: AbortSignal): Promise<SyncStatus> {
  return requestWithField<SyncStatus>(api, 'cursors', { url: '/sync/status', signal });
}

export function pullPage(
  api: ApiClient,
  params: { table: TableName; since: string | undefined },
  signal?: AbortSignal,
): Promise<PullPage> {
  return requestWithField<PullPage>(api, 'records', { url: '/sync', params, signal });
}

export function getLiveUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/sync/live`;
}

export function formatLiveAuthentication(token: string): string {
  return JSON.stringify({ token } satisfies Schemas['LiveAuthentication']);
}
