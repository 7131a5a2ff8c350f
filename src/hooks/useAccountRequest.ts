import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, type ApiErrorCode } from '../api/apiError';

export interface RequestFailure {
  /** Undefined when the device failed, not the request. */
  code: ApiErrorCode | undefined;
  message: string;
}

/** Runs one account request at a time, and keeps the last failure as a message for the user. */
export function useAccountRequest() {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<RequestFailure>();
  // Two taps can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setFailure(undefined);
    try {
      await request();
    } catch (error) {
      setFailure(
        error instanceof ApiError
          ? { code: error.code, message: describeApiError(t, error) }
          : { code: undefined, message: t('common.saveFailed') },
      );
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { runRequest, isPending, failure, clearFailure: () => setFailure(undefined) };
}

function describeApiError(t: TFunction, { code, retryAfterSeconds = 60 }: ApiError): string {
  switch (code) {
    case 'NETWORK':
      return t('auth.errors.noConnection');
    case 'INVALID_CREDENTIALS':
      return t('auth.errors.wrongPassword');
    case 'EMAIL_TAKEN':
      return t('auth.errors.emailTaken');
    case 'VALIDATION_FAILED':
      return t('auth.errors.invalidEmail');
    case 'GOOGLE_TOKEN_INVALID':
      return t('auth.errors.google.failed');
    case 'RATE_LIMITED':
      return t('auth.errors.rateLimited', { count: Math.ceil(retryAfterSeconds / 60) });
    default:
      return t('auth.errors.server');
  }
}
