import type { Operation } from '../domain/operations';
import type { TableName } from '../domain/records';
import type { ApiClient } from './client';
import type { components } from './schema.gen';

type Schemas = components['schemas'];

export type OperationResult = Schemas['OperationResult'];
export type SyncStatus = Schemas['SyncStatus'];
export type PullPage = Schemas['PullResponse'];

export const MAX_PUSH_OPERATIONS = 1000;

export async function pushOperations(
  api: ApiClient,
  operations: readonly Operation[],
  signal?: AbortSignal,
): Promise<OperationResult[]> {
  const { results } = await api.request<Schemas['PushResponse']>({
    method: 'POST',
    url: '/sync/push',
    data: { operations },
    signal,
  });
  return results;
}

export function fetchSyncStatus(api: ApiClient, signal?: AbortSignal): Promise<SyncStatus> {
  return api.request({ url: '/sync/status', signal });
}

export function pullPage(
  api: ApiClient,
  params: { table: TableName; since: string | undefined },
  signal?: AbortSignal,
): Promise<PullPage> {
  return api.request({ url: '/sync', params, signal });
}

export function getLiveUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/sync/live`;
}

export function formatLiveAuthentication(token: string): string {
  return JSON.stringify({ token } satisfies Schemas['LiveAuthentication']);
}
