import { isAxiosError } from 'axios';

import type { components } from './schema.gen';

type ErrorBody = components['schemas']['ErrorBody'];

/** `NETWORK` means that no response arrived. */
export type ApiErrorCode = ErrorBody['code'] | 'NETWORK';

interface ApiErrorDetails {
  status?: number;
  retryAfterSeconds?: number;
  serverTime?: string;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly retryAfterSeconds?: number;
  readonly serverTime?: string;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = details.status;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.serverTime = details.serverTime;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Converts an axios failure to an ApiError, and returns any other error unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  if (!error.response) return new ApiError('NETWORK', error.message);

  // A proxy's error page has no coded body.
  const { status, data, headers } = error.response;
  return new ApiError(data?.code ?? 'INTERNAL', data?.message ?? error.message, {
    status,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
    serverTime: data?.serverTime,
  });
}
