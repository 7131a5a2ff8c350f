import type { Entitlement } from '../domain/records';
import type { ApiClient } from './client';
import type { components } from './schema.gen';

export function verifyReceipt(
  api: ApiClient,
  request: components['schemas']['VerifyReceiptRequest'],
  signal?: AbortSignal,
): Promise<Entitlement> {
  return api.request({ method: 'POST', url: '/entitlement/verify', data: request, signal });
}
