import type { ApiClient } from './client';

const TRANSFER_TIMEOUT_MS = 55_000;

const getPhotoUrl = (attachmentId: string) => `/attachments/${attachmentId}/content`;

export async function uploadPhoto(api: ApiClient, attachmentId: string, jpeg: ArrayBuffer) {
  await api.request({
    method: 'PUT',
    url: getPhotoUrl(attachmentId),
    headers: { 'Content-Type': 'image/jpeg' },
    data: jpeg,
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export function downloadPhoto(api: ApiClient, attachmentId: string) {
  return api.request<ArrayBuffer>({
    url: getPhotoUrl(attachmentId),
    responseType: 'arraybuffer',
    // The body of an error is JSON, and holds its code.
    transformResponse: (body: ArrayBuffer, headers): unknown =>
      String(headers['content-type']).startsWith('application/json')
        ? JSON.parse(new TextDecoder().decode(body))
        : body,
    timeout: TRANSFER_TIMEOUT_MS,
  });
}
